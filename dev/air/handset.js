import {createCentral, createPeripheral, dialledBy} from './bluetooth';
import {conditions} from './conditions';

const ignore = () => {};

// A phone's radio hardware: the two Bluetooth services, and the switches that a
// person, a test or the system can flip.
const createHandset = (air, device) => {
  const central = createCentral(air, device);
  const peripheral = createPeripheral(air, device);
  let relaunchTimer = null;

  const cutLinks = () =>
    device.connections.forEach(connection => connection.cut());

  // Phones that had dialled the app are not told.
  const endProcess = () => {
    dialledBy(device).forEach(connection => connection.hangUp());
    device.stateListeners.clear();
    device.isServiceRunning = false;
    device.timers.clearAll();
    device.timers.wakeLock.release();
    air.clock.clearTimeout(relaunchTimer);
    relaunchTimer = null;
  };

  return {
    device,
    central,
    peripheral,
    wakeLock: device.timers.wakeLock,

    setInRoom: isInRoom => {
      device.isInRoom = isInRoom;
      if (!isInRoom) {
        cutLinks();
      }
    },

    // No signal passes from one room to another.
    walkTo: room => {
      device.room = room;
      cutLinks();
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

    // What the system does when the app crashes or the user ends it.
    releaseApp: () => {
      central.stopScan();
      peripheral.close();
      endProcess();
    },

    // iOS ends a background app to free memory, but carries on its scan and its
    // advert. The next discovery or subscription starts the app again.
    evictApp: relaunch => {
      endProcess();
      const onEvent = () => {
        relaunchTimer ??= air.clock.setTimeout(
          relaunch,
          conditions.iosRelaunchTime,
        );
      };
      device.onAdvert = onEvent;
      device.service &&= {
        onSubscribe: onEvent,
        onBytes: onEvent,
        onUnsubscribe: ignore,
        onLost: ignore,
      };
    },
  };
};

export {createHandset};
