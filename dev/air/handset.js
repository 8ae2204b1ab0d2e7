import {createCentral, createPeripheral, dialledBy} from './bluetooth';
import {createTimers} from './dozing';
import {placeInRoom} from './signal';

// A phone's radio hardware: the two Bluetooth services, its timers, and the
// switches that a person or a test can flip.
const createHandset = (air, options) => {
  const device = {
    platform: 'android',
    canAdvertise: true,
    isInRoom: true,
    fixedRssi: null,
    fixedMtu: null,
    ...options,
    ...placeInRoom(air.chance),
    isOn: true,
    isLocationOn: true,
    isOnScreen: true,
    scanError: null,
    scanStarts: [],
    stopScan: null,
    address: null,
    advert: null,
    service: null,
    dials: 0,
    connections: new Set(),
    stateListeners: new Set(),
  };
  device.timers = createTimers(air.clock, device);
  air.devices.push(device);

  const central = createCentral(air, device);
  const peripheral = createPeripheral(air, device);
  const cutLinks = () =>
    device.connections.forEach(connection => connection.cut());

  return {
    device,
    central,
    peripheral,

    setInRoom: isInRoom => {
      device.isInRoom = isInRoom;
      if (!isInRoom) {
        cutLinks();
      }
    },

    setBluetooth: isOn => {
      device.isOn = isOn;
      device.timers.wake();
      if (!isOn) {
        cutLinks();
        central.stopScan();
        device.service?.onLost();
        peripheral.close();
      }
      device.stateListeners.forEach(report => report());
    },

    setOnScreen: isOnScreen => {
      device.isOnScreen = isOnScreen;
      device.timers.wake();
    },

    // What the system does when the app dies. Phones that had dialled it are not told.
    releaseApp: () => {
      central.stopScan();
      peripheral.close();
      dialledBy(device).forEach(connection => connection.hangUp());
      device.stateListeners.clear();
      device.timers.clearAll();
    },
  };
};

export {createHandset};
