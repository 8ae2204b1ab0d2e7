import {isPaired} from '../../matching/matchState';
import {FOLLOW} from '../constants';
import {
  isNewIphoneAddress,
  reasonToDialMatch,
  reasonToDialOther,
  searchStartedAt,
} from './dialReasons';

// Gives a function that takes the sightings heard now, and lists those worth
// dialling as `{sighting, reason}`.
const createCandidateFinder = ({
  clock,
  wallClock,
  matches,
  ownIds,
  pool,
  presence,
  reachability,
  sightings,
  ownCard,
  isIos,
  isIosBackground,
}) => {
  const hasTags = () => ownCard().tags.length > 0;

  const isMatch = ({peerKey}) => isPaired(matches.get(peerKey));

  const isLatestAddress = sighting =>
    sightings.ofPeer(sighting.peerKey) === sighting;

  // How long ago something was last queued for a match that we cannot place, or null.
  const findSearchAge = heard => {
    const now = wallClock.now();
    const isPlaced = ({peerKey}) =>
      pool.sessionWith(peerKey) || heard.includes(sightings.ofPeer(peerKey));
    const starts = matches
      .all()
      .filter(match => match.outbox.length > 0 && !isPlaced(match))
      .map(match => searchStartedAt(match, now))
      .filter(time => time !== null);
    return starts.length > 0 ? Math.abs(now - Math.max(...starts)) : null;
  };

  // The sightings of the iPhone matches whose next address we would look for.
  const findFollowed = heard => {
    const now = clock.now();
    const countGuesses = () =>
      heard.filter(each => isNewIphoneAddress(each, now)).length;
    if (!hasTags() && countGuesses() > FOLLOW.maxGuessesWithoutTags) {
      return [];
    }
    return presence
      .inRange()
      .map(sightings.ofPeer)
      .filter(sighting => sighting?.isIphone);
  };

  // Only an iPhone learns our address from being dialled, and only another
  // iPhone cannot hear it.
  const needsUpdate = (match, {isIphone}) =>
    ownIds.isRunningShort(match) ||
    reachability.isPollDue(match.peerKey) ||
    (isIos && isIphone && reachability.hasOurOldAddress(match.peerKey));

  const reasonToDial = (sighting, situation) => {
    if (!isMatch(sighting)) {
      return reasonToDialOther(sighting, situation);
    }
    const match = matches.get(sighting.peerKey);
    return isLatestAddress(sighting)
      ? reasonToDialMatch(sighting, {
          hasQueued: match.outbox.length > 0,
          needsUpdate: needsUpdate(match, sighting),
        })
      : null;
  };

  return heard => {
    const sessions = pool.sessions();
    const situation = {
      now: clock.now(),
      hasTags: hasTags(),
      isIos,
      isIosBackground: isIosBackground(),
      searchAge: findSearchAge(heard),
      followed: findFollowed(heard),
    };

    const isConnected = ({deviceId, peerKey}) =>
      sessions.some(
        session =>
          session.deviceId === deviceId ||
          (peerKey !== null && session.peerKey === peerKey),
      );

    const candidates = [];
    for (const sighting of heard) {
      const isFree = !sighting.isGivenUp && situation.now >= sighting.retryAt;
      const reason = isFree ? reasonToDial(sighting, situation) : null;
      if (reason && !isConnected(sighting)) {
        candidates.push({sighting, reason});
      }
    }
    return candidates;
  };
};

export {createCandidateFinder};
