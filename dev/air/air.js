import {OTHER_APP_ADVERT, eddystoneAdvert} from './adverts';
import {createChance} from './chance';
import {conditions} from './conditions';
import {addDevice} from './device';
import {createHandset} from './handset';

// The simulated air of the preview, the tests and the benchmarks. It stands in
// below `src/radio/` and moves only bytes. `record` is given every one of them.
// Clocks agree unless `doClocksDiffer`, so that a test can name exact times.
const createAir = ({
  clock,
  seed,
  doClocksDiffer = false,
  record = () => {},
}) => {
  const chance = createChance(seed);
  let addressCount = 0;
  let phoneCount = 0;
  // Each comes and goes with a phone, so that their share stays the same.
  const otherAppWith = new Map();
  const air = {
    clock,
    chance,
    record,
    devices: [],
    newAddress: () => `address-${(addressCount += 1)}`,
  };

  // A locked iPhone without Earshot, on which some service hashes to our bit.
  const addOtherApp = options =>
    addDevice(air, {
      ...options,
      platform: 'ios',
      isOnScreen: false,
      advert: OTHER_APP_ADVERT,
    });

  return {
    addHandset: options => {
      const clockOffset = doClocksDiffer
        ? chance.wholeNumber(0, conditions.clocksDifferBy)
        : 0;
      const device = addDevice(air, {clockOffset, ...options});
      phoneCount += 1;
      if (phoneCount % conditions.phonesPerOtherApp === 0) {
        otherAppWith.set(device, addOtherApp({room: device.room}));
      }
      return createHandset(air, device);
    },

    // Switch it with its `isOn`.
    addBeacon: ({namespace, beaconId, ...options}) =>
      addDevice(air, {
        ...options,
        platform: 'beacon',
        advert: eddystoneAdvert({namespace, beaconId}),
      }),

    addOtherApp,

    remove: device => {
      const leaving = [device, otherAppWith.get(device)];
      otherAppWith.delete(device);
      air.devices = air.devices.filter(other => !leaving.includes(other));
    },
  };
};

export {createAir};
