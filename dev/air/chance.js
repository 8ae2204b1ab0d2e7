import {Buffer} from 'buffer';
import seedrandom from 'seedrandom';

const createChance = seed => {
  const random = seedrandom.alea(String(seed));
  const between = (from, to) => from + random() * (to - from);

  const weighted = (items, weightOf) => {
    const weights = items.map(weightOf);
    let left = between(
      0,
      weights.reduce((sum, weight) => sum + weight),
    );
    return items.find((item, index) => (left -= weights[index]) < 0);
  };

  return {
    between,
    weighted,
    happens: probability => random() < probability,
    wholeNumber: (from, to) => Math.floor(between(from, to + 1)),
    bytes: length =>
      Buffer.from(Array.from({length}, () => Math.floor(between(0, 256)))),
    oneOf: items => items[Math.floor(between(0, items.length))],
  };
};

export {createChance};
