import {addReading, createTrace} from '../../matching/dwell';
import {backoffDelay} from '../../utils/backoff';
import {DIAL, IDS, RANGE} from '../constants';

// Every id heard lately. All of it is in memory only, and goes when the id
// lapses. Others read a sighting, but only this module changes one.
const createSightings = ({clock, crypto, log}) => {
  const sightings = new Map();

  const newSighting = id => ({
    id,
    // Its place in this phone's own random order of the room.
    tieBreaker: crypto.randomBytes(2).readUInt16BE(0),
    deviceId: null,
    firstSeen: clock.now(),
    lastSeen: clock.now(),
    trace: createTrace(),
    // What links to this id have shown.
    isStranger: false,
    hasMet: false,
    peerKey: null,
    traits: null,
    isReferred: false,
    // How dialling it has gone.
    isGivenUp: false,
    dialledAt: 0,
    failures: 0,
    retryAt: 0,
  });

  // Past the limit, a new id gets a sighting that is not kept.
  const findOrAdd = id => {
    if (sightings.has(id)) {
      return sightings.get(id);
    }
    log.count('Phones heard');
    const sighting = newSighting(id);
    if (sightings.size < RANGE.maxSightings) {
      sightings.set(id, sighting);
    }
    return sighting;
  };

  return {
    // The id last known at this address. Until a link tells one, the address is the id.
    idAt: deviceId =>
      [...sightings.values()]
        .filter(
          sighting =>
            sighting.deviceId === deviceId && sighting.id !== deviceId,
        )
        .at(-1)?.id ?? deviceId,

    hear: (id, {deviceId, rssi}) => {
      const sighting = findOrAdd(id);
      sighting.deviceId = deviceId;
      sighting.lastSeen = clock.now();
      addReading(sighting.trace, rssi, sighting.lastSeen);
    },

    heardSince: time =>
      [...sightings.values()].filter(
        ({deviceId, lastSeen}) => deviceId && lastSeen >= time,
      ),

    // Gives the sighting of the id in a hello. An id that belongs to another
    // key gets one that is not kept, so that nothing counts against its owner.
    identify: ({id, isDisputed, dialled}) => {
      const claimed = isDisputed ? newSighting(id) : findOrAdd(id);
      // We dialled an address whose id we had not heard.
      if (dialled && dialled.id === dialled.deviceId) {
        claimed.deviceId = dialled.deviceId;
        claimed.lastSeen = dialled.lastSeen;
      }
      // The id that we dialled has gone out of use, or led to the wrong phone.
      if (dialled && dialled !== claimed) {
        dialled.isGivenUp = true;
      }
      return claimed;
    },

    setIsStranger: (sighting, isStranger) => {
      sighting.isStranger = isStranger;
    },

    setTraits: (sighting, peerKey, traits) => {
      sighting.peerKey = peerKey;
      sighting.traits = traits;
    },

    setHasMet: (sighting, hasMet) => {
      sighting.hasMet = hasMet;
    },

    markReferred: id => {
      if (sightings.has(id)) {
        sightings.get(id).isReferred = true;
      }
    },

    markDialled: sighting => {
      sighting.dialledAt = clock.now();
    },

    backOff: sighting => {
      sighting.failures += 1;
      sighting.retryAt =
        clock.now() + backoffDelay(crypto, sighting.failures, DIAL.retry);
    },

    resetBackOff: sighting => {
      sighting.failures = 0;
    },

    giveUp: sighting => {
      sighting.isGivenUp = true;
    },

    forgetMeetings: () =>
      sightings.forEach(sighting => {
        sighting.hasMet = false;
        sighting.isGivenUp = false;
        sighting.isReferred = false;
      }),

    dropLapsed: () => {
      const lapsedBefore = clock.now() - IDS.lifetime;
      sightings.forEach(({id, lastSeen}) => {
        if (lastSeen < lapsedBefore) {
          sightings.delete(id);
        }
      });
    },

    clear: () => sightings.clear(),
  };
};

export {createSightings};
