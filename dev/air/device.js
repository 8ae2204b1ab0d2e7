import {conditions} from './conditions';
import {placeInRoom} from './signal';
import {createTimers} from './timers';

// An iPhone changes its address on a timer of its own, and tells no app.
const keepChangingAddress = (air, device) => {
  const {iosAddressLife} = conditions;
  const change = () => {
    device.address = air.newAddress();
    air.clock.setTimeout(change, iosAddressLife);
  };
  air.clock.setTimeout(change, air.chance.wholeNumber(1, iosAddressLife));
};

// Anything with a Bluetooth chip: a phone or a beacon.
const addDevice = (air, options) => {
  const {x, y} = placeInRoom(air.chance);
  const device = {
    platform: 'android',
    room: 'hall',
    isInRoom: true,
    x,
    y,
    fixedRssi: null,
    fixedMtu: null,
    canAdvertise: true,
    clockOffset: 0,
    isOn: true,
    isLocationOn: true,
    isOnScreen: true,
    isServiceRunning: false,
    scanError: null,
    scanStarts: [],
    scanMode: null,
    onAdvert: null,
    stopScan: null,
    address: air.newAddress(),
    advert: null,
    service: null,
    dials: 0,
    connections: new Set(),
    stateListeners: new Set(),
    timers: null,
  };
  Object.assign(device, options, {timers: createTimers(air.clock, device)});
  if (device.platform === 'ios') {
    keepChangingAddress(air, device);
  }
  air.devices.push(device);
  return device;
};

export {addDevice};
