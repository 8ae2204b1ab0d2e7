import {hasDwelt} from '../../matching/dwell';
import {DIAL} from '../constants';

const reasonToDialMatch = (
  sighting,
  match,
  {isUndiscoverable, knowsOurNextId, now},
) => {
  if (match.outbox.length > 0) {
    return 'deliver';
  }
  // The rest between dials keeps a peer that tells us no new ids from being
  // dialled without end.
  const hasRested =
    sighting.failures > 0 || now - sighting.dialledAt >= DIAL.pollEvery;
  const isLastId = sighting.id === match.peerIds.at(-1);
  if (!knowsOurNextId(match.peerKey) || (isLastId && hasRested)) {
    return 'swapIds';
  }
  if (isUndiscoverable && hasRested) {
    return 'poll';
  }
  return sighting.hasMet ? null : 'meet';
};

const reasonToDialUnknown = (
  sighting,
  {hasTags, isIosBackground, isSearching, now},
) => {
  if (
    hasTags &&
    !sighting.hasMet &&
    (isIosBackground || hasDwelt(sighting.trace, now))
  ) {
    return 'meet';
  }
  return isSearching && !sighting.isStranger ? 'search' : null;
};

// Gives a function that lists everyone worth dialling now, as `{sighting, reason}`.
const createCandidateFinder = ({
  clock,
  matches,
  ownIds,
  pool,
  presence,
  heardNow,
  ownCard,
  isIosBackground,
  isUndiscoverable,
}) => {
  // Something is queued for a peer that we hear under none of its told ids.
  const isSearching = heard =>
    matches
      .all()
      .filter(({outbox}) => outbox.some(item => !item.isGivenUp))
      .some(
        ({peerKey}) =>
          !pool.sessionWith(peerKey) &&
          !heard.some(({id}) => presence.ownerOf(id) === peerKey),
      );

  return () => {
    const heard = heardNow();
    const sessions = pool.sessions();
    const situation = {
      now: clock.now(),
      hasTags: ownCard().tags.length > 0,
      isIosBackground: isIosBackground(),
      isUndiscoverable: isUndiscoverable(),
      isSearching: isSearching(heard),
      knowsOurNextId: ownIds.knowsNext,
    };

    const isConnected = (sighting, match) =>
      sessions.some(
        session =>
          session.sighting === sighting ||
          session.deviceId === sighting.deviceId ||
          session.peerKey === match?.peerKey,
      );

    const candidates = [];
    for (const sighting of heard) {
      if (sighting.isGivenUp || situation.now < sighting.retryAt) {
        continue;
      }
      const match = matches.get(presence.ownerOf(sighting.id));
      const reason = match
        ? reasonToDialMatch(sighting, match, situation)
        : reasonToDialUnknown(sighting, situation);
      if (reason && !isConnected(sighting, match)) {
        candidates.push({sighting, reason});
      }
    }
    return candidates;
  };
};

export {createCandidateFinder};
