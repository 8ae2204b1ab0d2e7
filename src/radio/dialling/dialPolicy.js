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
const surelyEarshot = ({isOnlyOverflow}) => !isOnlyOverflow;
// A lost match on Android is nearly always known by an id that it told us.
const iphones = ({isIphone}) => isIphone;

// `extraLinks` is how far a reason may go past DIAL.maxLinks. Sightings that
// pass `prefer` go before the rest.
const PRESSING = [
  {reason: 'deliver', rank: inTurn, extraLinks: 2},
  {reason: 'referred', rank: newestFirst, extraLinks: 1},
  {reason: 'follow', rank: byArrival, extraLinks: 1},
  {reason: 'keepInTouch', rank: inTurn, extraLinks: 1},
  {reason: 'search', rank: newestFirst, prefer: iphones},
  {reason: 'refreshCard', rank: inTurn},
];
const UNNAMED = {
  reason: 'unnamedIphone',
  rank: oldestFirst,
  prefer: surelyEarshot,
};
const STRANGERS = {
  reason: 'stranger',
  rank: newestFirst,
  prefer: surelyEarshot,
};
const FAR = {reason: 'probablyFar', rank: inTurn, isAlwaysPaced: true};

// While our id is on air, locked iPhones can hear us and will dial us themselves.
const orderOfReasons = ({isOwnIdOnAir}) =>
  isOwnIdOnAir
    ? [...PRESSING, STRANGERS, UNNAMED, FAR]
    : [...PRESSING, UNNAMED, STRANGERS, FAR];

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

const pickFirst = (candidates, {rank, prefer = () => true}) => {
  const preferred = candidates.filter(({sighting}) => prefer(sighting));
  return (preferred.length > 0 ? preferred : candidates).reduce((best, next) =>
    rank(next.sighting) < rank(best.sighting) ? next : best,
  );
};

// Who to dial next: one of the candidates, or null for no one.
const chooseDial = ({candidates, sessions, isCrowded, pace, ...situation}) => {
  const isAllowed = ({reason, extraLinks = 0, isAlwaysPaced = false}) => {
    const isPaced = isCrowded || isAlwaysPaced;
    const mustWait = isPaced && !isWithinPace(pace, reason, situation.now);
    return sessions.length < DIAL.maxLinks + extraLinks && !mustWait;
  };
  for (const rule of orderOfReasons(situation).filter(isAllowed)) {
    const due = candidates.filter(
      each => each.reason === rule.reason && !isLeftToPeer(each, situation),
    );
    if (due.length > 0) {
      return pickFirst(due, rule);
    }
  }
  return null;
};

export {chooseDial};
