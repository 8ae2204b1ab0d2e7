import {Buffer} from 'buffer';
import {SERVICE_UUID} from '../../src/radio/uuids';
import {dial, hasRoom} from './connection';
import {startScan} from './scan';

const dialledBy = device =>
  [...device.connections].filter(({dialler}) => dialler === device);

const createCentral = (air, device) => {
  const stopScan = () => {
    device.stopScan?.();
    device.stopScan = null;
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

    startScan: options => {
      stopScan();
      const error = scanError();
      if (error) {
        device.timers.setTimeout(() => options.onError(error), 0);
      } else {
        device.stopScan = startScan(air, device, options);
      }
    },

    connect: async (address, listeners) => {
      device.dials += 1;
      const isBusy = dialledBy(device).some(connection =>
        connection.isAttempt(),
      );
      if (!device.isOn || isBusy || !hasRoom(device)) {
        throw new Error('The phone cannot dial now');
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

const advertOf = (platform, id) => ({
  serviceUuids: [SERVICE_UUID],
  serviceData: platform === 'android' ? {[SERVICE_UUID]: Buffer.from(id)} : {},
  localName: platform === 'ios' ? id : null,
});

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
    device.address = air.newAddress();
    device.advert = {...advertOf(device.platform, id), id};
    air.record(Buffer.from(id));
  },

  notify: async (centralId, bytes) => {
    const connection = [...device.connections].find(
      open => open.centralId === centralId,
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
