import {hasDwelt} from '../../matching/dwell';
import {DIAL} from '../constants';

const reasonToDialMatch = (
  sighting,
  match,
  {isUnseen, knowsOurNextId, now},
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
  if (isUnseen && hasRested) {
    return 'poll';
  }
  return sighting.hasMet ? null : 'meet';
};

const reasonToDialUnknown = (
  sighting,
  {hasTags, isDozing, isSearching, now},
) => {
  if (
    hasTags &&
    !sighting.hasMet &&
    (isDozing || hasDwelt(sighting.trace, now))
  ) {
    return 'meet';
  }
  return isSearching && !sighting.isStranger ? 'search' : null;
};

// Something is queued for a peer that we hear under none of its told ids.
const isSearching = ({matches, presence, switchboard}, heard) =>
  matches
    .all()
    .filter(({outbox}) => outbox.some(item => !item.isGivenUp))
    .some(
      ({peerKey}) =>
        !switchboard.callWith(peerKey) &&
        !heard.some(({id}) => presence.ownerOf(id) === peerKey),
    );

// Everyone worth dialling now, as `{sighting, reason}`.
const findCandidates = radio => {
  const {matches, presence, switchboard} = radio;
  const heard = radio.heardNow();
  const calls = switchboard.calls();
  const situation = {
    now: radio.steadyClock.now(),
    hasTags: radio.card().tags.length > 0,
    isDozing: radio.isDozing(),
    isUnseen: radio.isUnseen(),
    isSearching: isSearching(radio, heard),
    knowsOurNextId: radio.ownIds.knowsNext,
  };

  const isOnACall = (sighting, match) =>
    calls.some(
      call =>
        call.sighting === sighting ||
        call.deviceId === sighting.deviceId ||
        call.peerKey === match?.peerKey,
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
    if (reason && !isOnACall(sighting, match)) {
      candidates.push({sighting, reason});
    }
  }
  return candidates;
};

export {findCandidates};
