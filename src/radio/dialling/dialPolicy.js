import {DWELL_TIME} from '../../matching/dwell';
import {DIAL} from '../constants';

// Picks one dialler for a pair. Both phones get the same answer, and each has
// the turn with half the room. "The lower id dials" would leave the lowest id
// to dial everyone.
const isOurTurn = (ownId, peerId) => {
  const isEven = (ownId.charCodeAt(1) + peerId.charCodeAt(1)) % 2 === 0;
  return isEven ? ownId < peerId : ownId > peerId;
};

// Lower goes first. Null waits.
const placeInLine = ({sighting, reason}, {ownId, now}) => {
  if (reason === 'deliver') {
    return 0;
  }
  if (reason === 'keepInTouch') {
    return 1;
  }
  if (sighting.isReferred) {
    return isOurTurn(ownId, sighting.id) ? 2 : 3;
  }
  if (reason === 'search' || isOurTurn(ownId, sighting.id)) {
    return 4;
  }
  return now - sighting.firstSeen >= DWELL_TIME + DIAL.stepInAfter ? 5 : null;
};

const strength = ({trace}) => trace.levels.at(-1);

// Who to dial next: one of the candidates' sightings, or null for no one.
const chooseDial = ({candidates, calls, ownId, now}) => {
  if (calls.length >= DIAL.maxLinks) {
    return null;
  }
  let best = {place: Infinity, sighting: null};
  for (const candidate of candidates) {
    const place = placeInLine(candidate, {ownId, now});
    const {sighting} = candidate;
    if (
      place !== null &&
      (place < best.place ||
        (place === best.place && strength(sighting) > strength(best.sighting)))
    ) {
      best = {place, sighting};
    }
  }
  return best.sighting;
};

export {chooseDial};
