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

const isNewIphoneAddress = ({isIphone, firstSeen}, now) =>
  isIphone && now - firstSeen < FOLLOW.giveUpAfter;

// A locked iPhone changes its address without a word. One that turned up just
// as a match's fell silent is likely to be the same phone.
const mayBeMovedMatch = (sighting, {followed, now}) =>
  sighting.id === null &&
  isNewIphoneAddress(sighting, now) &&
  sighting.trace.count >= FOLLOW.readings &&
  followed.some(({lastSeen}) => {
    const gap = sighting.firstSeen - lastSeen;
    return gap >= 0 && gap <= FOLLOW.longestGap;
  });

// A backgrounded iPhone hears each phone once, so it goes by the time alone.
// The dwell rule is then applied on the link.
const mayHaveDwelt = ({trace, firstSeen}, {isIosBackground, now}) =>
  isIosBackground ? now - firstSeen >= DWELL_TIME : hasDwelt(trace, now);

const seemsFar = ({trace, lastRssi, dwellRefusals}) =>
  dwellRefusals >= DIAL.maxDwellRefusals ||
  (!hadDwelt(trace) && lastRssi !== null && lastRssi < DIAL.faintestGuess);

const reasonToDialOther = (sighting, situation) => {
  const {hasTags, isIos, searchAge} = situation;
  const isToMeet =
    hasTags && !sighting.hasMet && mayHaveDwelt(sighting, situation);
  const isToSearch = sighting.peerKey === null && searchAge !== null;
  if (mayBeMovedMatch(sighting, situation)) {
    return 'follow';
  }
  if (!isToMeet && !isToSearch) {
    return null;
  }
  if (!isToSearch && seemsFar(sighting)) {
    return 'probablyFar';
  }
  if (isToMeet && sighting.isReferred) {
    return 'referred';
  }
  if (isToSearch && searchAge < DIAL.quickSearchFor) {
    return 'search';
  }
  // Neither iPhone can hear the other's id, so no referral will ever join them.
  return isIos && sighting.id === null ? 'unnamedIphone' : 'stranger';
};

export {
  isNewIphoneAddress,
  reasonToDialMatch,
  reasonToDialOther,
  searchStartedAt,
};
