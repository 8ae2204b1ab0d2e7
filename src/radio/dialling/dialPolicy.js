import {HOUR} from '@earshot/contract/time';
import {DWELL_TIME} from '../../matching/dwell';
import {DIAL} from '../constants';
import {isWithinPace} from './pace';

// Ways to rank sightings, lowest first. None goes by signal: phones that dial
// their nearest first all meet the same few neighbours, who then have no one
// new to refer them to.
const inTurn = ({dialledAt}) => dialledAt;
const byArrival = ({firstSeen}) => firstSeen;
// The jitter keeps a whole room from dialling the same phone at once.
const oldestFirst = ({firstSeen, jitter}) => firstSeen + jitter;
const newestFirst = sighting => -oldestFirst(sighting);
// An address heard only in the overflow area may belong to another app.
const overflowLast = rank => sighting =>
  rank(sighting) + (sighting.isOnlyOverflow ? HOUR : 0);
// A lost match on Android is nearly always known by an id that it told us.
const androidLast = rank => sighting =>
  rank(sighting) + (sighting.isIphone ? 0 : HOUR);

// The most pressing reason first. `extraLinks` is how far it may go past DIAL.maxLinks.
const ORDER = [
  {reason: 'deliver', extraLinks: 2, rank: inTurn},
  {reason: 'referred', extraLinks: 1, rank: newestFirst},
  {reason: 'follow', extraLinks: 1, rank: byArrival},
  {reason: 'keepInTouch', extraLinks: 1, rank: inTurn},
  {reason: 'search', extraLinks: 0, rank: androidLast(newestFirst)},
  {reason: 'refreshCard', extraLinks: 0, rank: inTurn},
  {reason: 'unnamedIphone', extraLinks: 0, rank: overflowLast(oldestFirst)},
  {reason: 'stranger', extraLinks: 0, rank: overflowLast(newestFirst)},
];

// Picks one dialler for a pair. Both phones get the same answer, and each has
// the turn with half the room. "The lower id dials" would leave the lowest id
// to dial everyone.
const isOurTurn = (ownId, peerId) => {
  const isEven = (ownId.charCodeAt(1) + peerId.charCodeAt(1)) % 2 === 0;
  return isEven ? ownId < peerId : ownId > peerId;
};

// Two phones that have just heard each other would otherwise both dial.
const isLeftToPeer = ({sighting, reason}, {ownId, isOwnIdOnAir, now}) =>
  ['stranger', 'refreshCard'].includes(reason) &&
  now - sighting.firstSeen < DWELL_TIME + DIAL.stepInAfter &&
  isOwnIdOnAir &&
  sighting.id !== null &&
  !isOurTurn(ownId, sighting.id);

// Who to dial next: one of the candidates, or null for no one.
const chooseDial = ({candidates, sessions, isCrowded, pace, ...situation}) => {
  const allowed = ORDER.filter(
    ({reason, extraLinks}) =>
      sessions.length < DIAL.maxLinks + extraLinks &&
      (!isCrowded || isWithinPace(pace, reason, situation.now)),
  );
  for (const {reason, rank} of allowed) {
    const due = candidates.filter(
      each => each.reason === reason && !isLeftToPeer(each, situation),
    );
    if (due.length > 0) {
      return due.reduce((best, next) =>
        rank(next.sighting) < rank(best.sighting) ? next : best,
      );
    }
  }
  return null;
};

export {chooseDial};
