import {conditions} from './conditions';

const placeInRoom = chance => {
  const radius = conditions.roomRadiusMetres * Math.sqrt(chance.between(0, 1));
  const angle = chance.between(0, 2 * Math.PI);
  return {x: radius * Math.cos(angle), y: radius * Math.sin(angle)};
};

const canReach = (one, other) =>
  one.room === other.room &&
  one.isInRoom &&
  other.isInRoom &&
  one.isOn &&
  other.isOn;

const meanRssi = (one, other) => {
  const squareMetres = (one.x - other.x) ** 2 + (one.y - other.y) ** 2;
  return conditions.rssiAtOneMetre - 10 * Math.log10(Math.max(1, squareMetres));
};

// A test can fix how strongly a device hears and is heard.
const readSignal = (chance, one, other) => {
  const mean = one.fixedRssi ?? other.fixedRssi ?? meanRssi(one, other);
  const noise =
    chance.between(0, conditions.noiseDb) -
    chance.between(0, conditions.noiseDb);
  return Math.round(mean + noise);
};

export {canReach, placeInRoom, readSignal};
