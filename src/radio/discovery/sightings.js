import {addReading, createTrace} from '../../matching/dwell';
import {IDS, RANGE} from '../constants';

const newSighting = (id, lot, now) => ({
  id,
  // Its place in this phone's own random order of the room.
  lot,
  deviceId: null,
  firstSeen: now,
  lastSeen: now,
  trace: createTrace(),
  // What links to this id have shown.
  isStranger: false,
  hasMet: false,
  // Never to be dialled again, as after a goodbye.
  isGivenUp: false,
  traits: null,
  isReferred: false,
  // How dialling it has gone.
  dialledAt: 0,
  failures: 0,
  retryAt: 0,
});

// Every id heard lately. All of it is in memory only, and goes when the id lapses.
const createSightings = ({clock, crypto}) => {
  const sightings = new Map();

  const unkept = id =>
    newSighting(id, crypto.randomBytes(2).readUInt16BE(0), clock.now());

  // Past the limit, a new id gets a sighting that is not kept.
  const of = id => {
    let sighting = sightings.get(id);
    if (!sighting) {
      sighting = unkept(id);
      if (sightings.size < RANGE.maxSightings) {
        sightings.set(id, sighting);
      }
    }
    return sighting;
  };

  return {
    of,
    unkept,
    find: id => sightings.get(id),

    // The id last known at this address. Until a call tells one, the address is the id.
    idAt: deviceId =>
      [...sightings.values()]
        .filter(
          sighting =>
            sighting.deviceId === deviceId && sighting.id !== deviceId,
        )
        .at(-1)?.id ?? deviceId,

    hear: (id, {deviceId, rssi}) => {
      const sighting = of(id);
      sighting.deviceId = deviceId;
      sighting.lastSeen = clock.now();
      addReading(sighting.trace, rssi, sighting.lastSeen);
    },

    heardSince: time =>
      [...sightings.values()].filter(
        ({deviceId, lastSeen}) => deviceId && lastSeen >= time,
      ),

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
