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
// looked up by its beacon ID. The few unlocked ones do not list their anchors,
// so each of their keys is tried.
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
  // else has it.
  const publicKeys = new Set(publicEvents.map(event => event.eventKey));
  const unlocked = unlockedEvents.map(event => ({
    ...event,
    isPublic: publicKeys.has(event.eventKey),
  }));

  return ({namespace, beaconId}) =>
    [...(publicByBeaconId.get(beaconId) ?? []), ...unlocked].find(
      ({eventKey}) => anchorNamespace(hmac, eventKey, beaconId) === namespace,
    ) ?? null;
};

const isOnNow = (event, now) =>
  Date.parse(event.startsAt) <= now && now <= Date.parse(event.endsAt);

export {createEventFinder, isOnNow, readBeacon};
