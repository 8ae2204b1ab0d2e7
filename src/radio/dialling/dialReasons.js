import {DWELL_TIME, hadDwelt, hasDwelt} from '../../matching/dwell';
import {LIFETIME} from '../../matching/matchState';
import {DIAL, FOLLOW} from '../constants';

// The rules that say why a sighting is worth a dial, or null if it is not.

const reasonToDialMatch = (sighting, {hasQueued, needsUpdate}) => {
  if (hasQueued) {
    return 'deliver';
  }
  if (needsUpdate) {
    return 'keepInTouch';
  }
  return sighting.hasMet ? null : 'refreshCard';
};

// When the newest item that is worth a search was queued, or null. A search
// shows our key to strangers, which a decline or a day-old item does not justify.
const searchStartedAt = ({outbox}, now) =>
  outbox
    .filter(({kind, isGivenUp}) => kind !== 'decline' && !isGivenUp)
    .filter(({queuedAt}) => Math.abs(now - queuedAt) < LIFETIME)
    .at(-1)?.queuedAt ?? null;

// A locked iPhone changes its address without a word. One that turned up just
// as another fell silent is likely to be the same phone.
const mayBeMovedMatch = ({id, firstSeen, trace}, {iphoneMatches, now}) =>
  id === null &&
  now - firstSeen < FOLLOW.giveUpAfter &&
  trace.count >= FOLLOW.readings &&
  iphoneMatches.some(
    ({lastSeen}) =>
      lastSeen <= firstSeen && firstSeen - lastSeen <= FOLLOW.longestGap,
  );

// A backgrounded iPhone hears each phone once, so it can only guess. The dwell
// rule is then applied on the link.
const seemsNear = ({trace, firstSeen, lastRssi}, {isIosBackground, now}) =>
  isIosBackground
    ? hadDwelt(trace) ||
      (now - firstSeen >= DWELL_TIME &&
        (lastRssi === null || lastRssi >= DIAL.faintestGuess))
    : hasDwelt(trace, now);

const reasonToDialOther = (sighting, situation) => {
  const {hasTags, isIos, searchAge} = situation;
  if (mayBeMovedMatch(sighting, situation)) {
    return 'follow';
  }
  const isToMeet =
    hasTags && !sighting.hasMet && seemsNear(sighting, situation);
  if (isToMeet && sighting.isReferred) {
    return 'referred';
  }
  const isToSearch = sighting.peerKey === null && searchAge !== null;
  if (isToSearch && searchAge < DIAL.quickSearchFor) {
    return 'search';
  }
  // Neither iPhone can hear the other's id, so no referral will ever join them.
  if (isToMeet && isIos && sighting.id === null) {
    return 'unnamedIphone';
  }
  return isToMeet || isToSearch ? 'stranger' : null;
};

export {reasonToDialMatch, reasonToDialOther, searchStartedAt};
