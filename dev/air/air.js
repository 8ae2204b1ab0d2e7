import {SECOND} from '@earshot/contract/time';
import {Buffer} from 'buffer';
import {EDDYSTONE_UUID} from '../../src/radio/uuids';
import {createChance} from './chance';
import {createHandset} from './handset';
import {placeInRoom} from './signal';

const eddystoneUid = ({namespace, beaconId}) => ({
  serviceUuids: [EDDYSTONE_UUID],
  serviceData: {
    [EDDYSTONE_UUID]: Buffer.from(`00e7${namespace}${beaconId}`, 'hex'),
  },
  localName: null,
});

// The simulated air of the preview, the tests and the benchmarks. It stands in
// below `src/radio/` and moves only bytes. `record` is given every one of them.
const createAir = ({clock, seed, reportEvery = SECOND, record = () => {}}) => {
  let addressCount = 0;
  const air = {
    clock,
    reportEvery,
    record,
    chance: createChance(seed),
    devices: [],
    newAddress: () => `address-${(addressCount += 1)}`,
  };

  return {
    addHandset: options => createHandset(air, options),

    // Switch it with its `isOn`.
    addBeacon: identity => {
      const beacon = {
        ...placeInRoom(air.chance),
        isOn: true,
        isInRoom: true,
        address: air.newAddress(),
        advert: eddystoneUid(identity),
      };
      air.devices.push(beacon);
      return beacon;
    },

    remove: device => {
      air.devices = air.devices.filter(other => other !== device);
    },
  };
};

export {createAir};
