import {DWELL_TIME} from '../../matching/dwell';
import {DIAL} from '../constants';

// The most pressing first, each with the number of open links that stops it.
const ORDER = [
  {priority: 'deliver', maxLinks: DIAL.maxLinks + 2},
  {priority: 'keepInTouch', maxLinks: DIAL.maxLinks + 1},
  {priority: 'referred', maxLinks: DIAL.maxLinks + 1},
  {priority: 'ourTurn', maxLinks: DIAL.maxLinks},
  {priority: 'steppingIn', maxLinks: DIAL.maxLinks},
  {priority: 'pollAgain', maxLinks: DIAL.maxLinks + 1},
];

// Picks one dialler for a pair. Both phones get the same answer, and each has
// the turn with half the room. "The lower id dials" would leave the lowest id
// to dial everyone.
const isOurTurn = (ownId, peerId) => {
  const isEven = (ownId.charCodeAt(1) + peerId.charCodeAt(1)) % 2 === 0;
  return isEven ? ownId < peerId : ownId > peerId;
};

// A priority in ORDER, or null to leave the dial to the peer for now.
const priorityOf = (
  {sighting, reason},
  {ownId, isUndiscoverable, lastReason, now},
) => {
  if (reason === 'deliver') {
    return 'deliver';
  }
  // Polls take every other dial at most, or many matches would leave none for strangers.
  if (reason === 'poll' && lastReason === 'poll') {
    return 'pollAgain';
  }
  if (reason === 'poll' || reason === 'swapIds') {
    return 'keepInTouch';
  }
  if (sighting.isReferred) {
    return 'referred';
  }
  if (
    reason === 'search' ||
    isUndiscoverable ||
    isOurTurn(ownId, sighting.id)
  ) {
    return 'ourTurn';
  }
  const waited = now - sighting.firstSeen - DWELL_TIME;
  return waited >= DIAL.stepInAfter ? 'steppingIn' : null;
};

// Whoever was dialled longest ago, and then by chance. Not by signal: phones that
// dial their nearest first all meet the same few neighbours, who then have no
// one new to refer them to.
const sooner = (one, other) => {
  const lead =
    one.sighting.dialledAt - other.sighting.dialledAt ||
    one.sighting.tieBreaker - other.sighting.tieBreaker;
  return lead <= 0 ? one : other;
};

// Who to dial next: one of the candidates, or null for no one.
const chooseDial = ({candidates, sessions, ...situation}) => {
  const withRoom = ORDER.filter(({maxLinks}) => sessions.length < maxLinks);
  for (const {priority} of withRoom) {
    const equals = candidates.filter(
      each => priorityOf(each, situation) === priority,
    );
    if (equals.length > 0) {
      return equals.reduce(sooner);
    }
  }
  return null;
};

export {chooseDial};
