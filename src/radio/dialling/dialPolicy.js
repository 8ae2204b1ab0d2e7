import {DWELL_TIME} from '../../matching/dwell';
import {DIAL} from '../constants';

// The most pressing first, each with the number of open links that stops it.
const ORDER = [
  {standing: 'deliver', maxLinks: DIAL.maxLinks + 2},
  {standing: 'keepInTouch', maxLinks: DIAL.maxLinks + 1},
  {standing: 'referred', maxLinks: DIAL.maxLinks + 1},
  {standing: 'ourTurn', maxLinks: DIAL.maxLinks},
  {standing: 'steppingIn', maxLinks: DIAL.maxLinks},
  {standing: 'pollAgain', maxLinks: DIAL.maxLinks + 1},
];

// Picks one dialler for a pair. Both phones get the same answer, and each has
// the turn with half the room. "The lower id dials" would leave the lowest id
// to dial everyone.
const isOurTurn = (ownId, peerId) => {
  const isEven = (ownId.charCodeAt(1) + peerId.charCodeAt(1)) % 2 === 0;
  return isEven ? ownId < peerId : ownId > peerId;
};

// A standing in ORDER, or null to leave the dial to the peer for now.
const standingOf = ({sighting, reason}, {ownId, isUnseen, lastReason, now}) => {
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
  if (reason === 'search' || isUnseen || isOurTurn(ownId, sighting.id)) {
    return 'ourTurn';
  }
  const waited = now - sighting.firstSeen - DWELL_TIME;
  return waited >= DIAL.stepInAfter ? 'steppingIn' : null;
};

// Whoever was dialled longest ago, and then by lot. Not by signal: phones that
// dial their nearest first all meet the same few neighbours, who then have no
// one new to refer them to.
const sooner = (one, other) => {
  const lead =
    one.sighting.dialledAt - other.sighting.dialledAt ||
    one.sighting.lot - other.sighting.lot;
  return lead <= 0 ? one : other;
};

// Who to dial next: one of the candidates, or null for no one.
const chooseDial = ({candidates, calls, ...situation}) => {
  const withRoom = ORDER.filter(({maxLinks}) => calls.length < maxLinks);
  for (const {standing} of withRoom) {
    const equals = candidates.filter(
      each => standingOf(each, situation) === standing,
    );
    if (equals.length > 0) {
      return equals.reduce(sooner);
    }
  }
  return null;
};

export {chooseDial};
