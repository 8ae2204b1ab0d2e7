import {addReading, createTrace} from '../../matching/dwell';
import {backoffDelay} from '../../utils/backoff';
import {DIAL, RANGE} from '../constants';

// What we know of a phone for as long as it keeps one id. A new id can mean a
// new card, so all of this starts again.
const underId = id => ({
  id,
  peerKey: null,
  traits: null,
  hasMet: false,
  isReferred: false,
  isGivenUp: false,
  isOtherApp: false,
  dwellRefusals: 0,
  failures: 0,
  retryAt: 0,
});

// A sighting is one Bluetooth address that was heard lately. It goes by address
// because a locked iPhone shows no id. All of it is in memory only. Others read
// a sighting, but only this module changes one.
const createSightings = ({clock, crypto, log}) => {
  const byDeviceId = new Map();
  // Where each key was last found.
  const byPeerKey = new Map();

  const newSighting = deviceId => ({
    deviceId,
    advertisedId: null,
    // Until an advert says otherwise: a phone known only by its link is a locked iPhone.
    isIphone: true,
    // If so, it may be some other app on a locked iPhone.
    isOnlyOverflow: true,
    jitter: (crypto.randomBytes(1)[0] / 256) * DIAL.orderJitter,
    firstSeen: clock.now(),
    lastSeen: clock.now(),
    lastRssi: null,
    trace: createTrace(),
    dialledAt: 0,
    // A dial timed out, and it has not been heard since.
    isGone: false,
    ...underId(null),
  });

  // Past the limit, a new address gets a sighting that is not kept.
  const markSeen = deviceId => {
    let sighting = byDeviceId.get(deviceId);
    if (!sighting) {
      log.count('Phones heard');
      sighting = newSighting(deviceId);
      if (byDeviceId.size < RANGE.maxSightings) {
        byDeviceId.set(deviceId, sighting);
      }
    }
    sighting.lastSeen = clock.now();
    sighting.isGone = false;
    return sighting;
  };

  const forgetPeerKey = sighting => {
    if (byPeerKey.get(sighting.peerKey) === sighting) {
      byPeerKey.delete(sighting.peerKey);
    }
    sighting.peerKey = null;
  };

  const setPeerKey = (sighting, peerKey) => {
    if (sighting.peerKey !== peerKey) {
      forgetPeerKey(sighting);
      sighting.peerKey = peerKey;
    }
    if (byDeviceId.has(sighting.deviceId)) {
      byPeerKey.set(peerKey, sighting);
    }
  };

  const setId = (sighting, id) => {
    if (sighting.id !== id) {
      forgetPeerKey(sighting);
      Object.assign(sighting, underId(id));
    }
  };

  return {
    setPeerKey,
    all: () => [...byDeviceId.values()],
    ofPeer: peerKey => byPeerKey.get(peerKey),

    hear: ({deviceId, id, isIphone, isOverflow, rssi}) => {
      const sighting = markSeen(deviceId);
      sighting.isIphone = isIphone;
      sighting.isOnlyOverflow &&= isOverflow;
      sighting.lastRssi = rssi;
      if (id && id !== sighting.advertisedId) {
        sighting.advertisedId = id;
        setId(sighting, id);
      }
      return sighting;
    },

    addReading: (sighting, rssi) =>
      addReading(sighting.trace, rssi, sighting.lastSeen),

    // Notes who a link has shown to be at an address, and gives its sighting.
    // With no address, the sighting is not kept.
    identify: ({deviceId, id, peerKey}) => {
      const sighting = deviceId ? markSeen(deviceId) : newSighting(null);
      setId(sighting, id);
      setPeerKey(sighting, peerKey);
      return sighting;
    },

    setTraits: (sighting, traits) => {
      sighting.traits = traits;
    },

    setHasMet: (sighting, hasMet) => {
      sighting.hasMet = hasMet;
    },

    markReferred: sighting => {
      sighting.isReferred = true;
    },

    markDialled: sighting => {
      sighting.dialledAt = clock.now();
    },

    countDwellRefusal: sighting => {
      sighting.dwellRefusals += 1;
    },

    markGone: sighting => {
      sighting.isGone = true;
    },

    markOtherApp: sighting => {
      sighting.isOtherApp = true;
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
      byDeviceId.forEach(sighting => {
        sighting.hasMet = false;
        sighting.isGivenUp = false;
        sighting.isReferred = false;
      }),

    dropLapsed: () => {
      const lapsedBefore = clock.now() - RANGE.addressLifetime;
      byDeviceId.forEach(sighting => {
        if (sighting.lastSeen < lapsedBefore) {
          byDeviceId.delete(sighting.deviceId);
          forgetPeerKey(sighting);
        }
      });
    },

    clear: () => {
      byDeviceId.clear();
      byPeerKey.clear();
    },
  };
};

export {createSightings};
