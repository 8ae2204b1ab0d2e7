import {Buffer} from 'buffer';
import {earshotAdvert} from './adverts';
import {bluetoothError, dial, hasRoom} from './connection';
import {startScan} from './scan';

const dialledBy = device =>
  [...device.connections].filter(({dialler}) => dialler === device);

const createCentral = (air, device) => {
  const stopScan = () => {
    device.stopScan?.();
    device.stopScan = null;
    device.scanMode = null;
  };

  const scanError = () =>
    device.platform === 'android' && !device.isLocationOn
      ? 'locationOff'
      : device.scanError;

  return {
    stopScan,

    watchState: listener => {
      const report = () => listener(device.isOn ? 'on' : 'off');
      device.stateListeners.add(report);
      const first = device.timers.setTimeout(report, 0);
      return () => {
        device.timers.clearTimeout(first);
        device.stateListeners.delete(report);
      };
    },

    startScan: ({mode, onAdvert, onError}) => {
      stopScan();
      const error = scanError();
      if (error) {
        device.timers.setTimeout(() => onError(error), 0);
      } else {
        device.scanMode = mode;
        device.onAdvert = onAdvert;
        device.stopScan = startScan(air, device, mode);
      }
    },

    connect: async (address, listeners) => {
      device.dials += 1;
      const isBusy = dialledBy(device).some(connection =>
        connection.isAttempt(),
      );
      if (!device.isOn) {
        throw bluetoothError('bluetoothOff');
      }
      if (isBusy || !hasRoom(device)) {
        throw bluetoothError('failed');
      }
      const connection = dial(air, device, address, listeners);
      device.connections.add(connection);
      return connection.connect();
    },

    disconnect: address =>
      dialledBy(device)
        .filter(connection => connection.address === address)
        .forEach(connection => connection.hangUp()),
  };
};

const createPeripheral = (air, device) => ({
  open: async listeners => {
    if (!device.isOn) {
      throw new Error('Bluetooth is off');
    }
    device.service = {...listeners};
  },

  advertise: async id => {
    if (!device.service || !device.canAdvertise) {
      throw new Error('The phone cannot advertise');
    }
    // Android takes a new address for each advert.
    if (device.platform === 'android') {
      device.address = air.newAddress();
    }
    device.advert = earshotAdvert(device.platform, id);
    air.record(Buffer.from(id));
  },

  notify: async (centralId, bytes) => {
    const connection = [...device.connections].find(
      open => open.dialler !== device && open.centralId === centralId,
    );
    if (!connection) {
      throw new Error('That central is not subscribed');
    }
    await connection.notify(bytes);
  },

  close: async () => {
    device.service = null;
    device.advert = null;
  },
});

export {createCentral, createPeripheral, dialledBy};
