import {
  BEACON_ID_BYTES,
  NAMESPACE_BYTES,
  anchorNamespace,
} from '@earshot/contract/anchor';

// An Eddystone-UID frame is its type, a power byte, the namespace and the
// instance, with or without two spare bytes.
const UID_FRAME_TYPE = 0x00;
const NAMESPACE_START = 2;
const BEACON_ID_START = NAMESPACE_START + NAMESPACE_BYTES;
const FRAME_END = BEACON_ID_START + BEACON_ID_BYTES;
const FRAME_LENGTHS = [FRAME_END, FRAME_END + 2];

const readBeacon = frame => {
  if (frame[0] !== UID_FRAME_TYPE || !FRAME_LENGTHS.includes(frame.length)) {
    return null;
  }
  return {
    namespace: frame.toString('hex', NAMESPACE_START, BEACON_ID_START),
    beaconId: frame.toString('hex', BEACON_ID_START, FRAME_END),
  };
};

// Gives a function from a beacon to its event, or to null. A public event is
// looked up by its beacon ID. An unlocked one lists its beacons only on its
// organiser's phone, so elsewhere its key is tried on every beacon.
const createEventFinder = (hmac, {publicEvents, unlockedEvents}) => {
  const publicByBeaconId = new Map();
  for (const {beaconIds, ...event} of publicEvents) {
    for (const beaconId of beaconIds) {
      const events = publicByBeaconId.get(beaconId) ?? [];
      events.push({...event, isPublic: true});
      publicByBeaconId.set(beaconId, events);
    }
  }

  // A public event can be unlocked too, and must go on the card as everyone
  // else has it. One that version 1.0 unlocked does not say which it is.
  const publicKeys = new Set(publicEvents.map(event => event.eventKey));
  const unlocked = unlockedEvents.map(event => ({
    ...event,
    isPublic: event.isPrivate === false || publicKeys.has(event.eventKey),
  }));

  return ({namespace, beaconId}) =>
    [
      ...unlocked.filter(event => event.beaconIds?.includes(beaconId) ?? true),
      ...(publicByBeaconId.get(beaconId) ?? []),
    ].find(
      ({eventKey}) => anchorNamespace(hmac, eventKey, beaconId) === namespace,
    ) ?? null;
};

const hasEnded = (event, now) => now > Date.parse(event.endsAt);

const isOnNow = (event, now) =>
  Date.parse(event.startsAt) <= now && !hasEnded(event, now);

const latestFirst = events =>
  [...events].sort((a, b) => b.startsAt.localeCompare(a.startsAt));

export {createEventFinder, hasEnded, isOnNow, latestFirst, readBeacon};
