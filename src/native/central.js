import {Buffer} from 'buffer';
import {BleErrorCode, BleManager, ScanMode, State} from 'react-native-ble-plx';
import {
  EDDYSTONE_UUID,
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../radio/uuids';
import {changesOnly} from './changesOnly';
import {capPayload} from './payload';

const LARGEST_MTU = 517;
const ATT_HEADER_BYTES = 3;

// Android reports Resetting while the adapter turns on or off.
const STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const SCAN_ERRORS = {
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
};

// ble-plx rejects a call to end something that has ended already.
const ignoreAlreadyEnded = () => {};

// Runs up to a thousand times a second in a crowd.
const toAdvert = device => {
  const serviceData = {};
  for (const uuid in device.serviceData) {
    serviceData[uuid] = Buffer.from(device.serviceData[uuid], 'base64');
  }
  const listed = device.serviceUUIDs ?? [];
  // A backgrounded iPhone moves its UUIDs here, where only iPhones see them.
  const overflow = device.overflowServiceUUIDs;
  return {
    deviceId: device.id,
    rssi: device.rssi,
    serviceUuids: overflow ? listed.concat(overflow) : listed,
    serviceData,
    localName: device.localName,
  };
};

const createCentral = () => {
  const links = new Map();
  let manager;

  // Creating the manager raises the permission prompt on iOS.
  const ble = () => (manager ??= new BleManager());

  const watchState = listener => {
    const report = changesOnly(listener);
    const subscription = ble().onStateChange(state => {
      if (state !== State.Unknown) {
        report(STATES[state]);
      }
    }, true);
    return () => subscription.remove();
  };

  const stopScan = async () => {
    await manager?.stopDeviceScan().catch(ignoreAlreadyEnded);
  };

  const startScan = ({lowLatency, onAdvert, onError}) => {
    const fail = error => {
      stopScan();
      onError(SCAN_ERRORS[error.errorCode] ?? 'failed');
    };
    // ble-plx would leave an earlier scan running, with no way to stop it.
    stopScan();
    return ble()
      .startDeviceScan(
        [SERVICE_UUID, EDDYSTONE_UUID],
        {
          allowDuplicates: true,
          scanMode: lowLatency ? ScanMode.LowLatency : ScanMode.Balanced,
        },
        (error, device) => (error ? fail(error) : onAdvert(toAdvert(device))),
      )
      .catch(fail);
  };

  const disconnect = async deviceId => {
    const link = links.get(deviceId);
    links.delete(deviceId);
    // Unsubscribing tells the peer, since the connection itself may linger.
    link?.subscriptions.forEach(subscription => subscription.remove());
    await manager?.cancelDeviceConnection(deviceId).catch(ignoreAlreadyEnded);
  };

  const connect = async (deviceId, {onBytes, onClose}) => {
    const link = {subscriptions: []};
    links.set(deviceId, link);

    // ble-plx knows only devices, so an old link must not act on a newer one.
    const isCurrent = () => links.get(deviceId) === link;
    const assertCurrent = () => {
      if (!isCurrent()) {
        throw new Error('The link has closed.');
      }
    };
    const lose = () => {
      if (isCurrent()) {
        disconnect(deviceId);
        onClose();
      }
    };
    const receive = (error, characteristic) => {
      if (error) {
        lose();
      } else if (isCurrent() && characteristic.value) {
        onBytes(Buffer.from(characteristic.value, 'base64'));
      }
    };

    try {
      const device = await ble().connectToDevice(deviceId, {
        requestMTU: LARGEST_MTU,
      });
      assertCurrent();
      // iOS picks its own MTU, and knows it only by the end of discovery.
      const {mtu} = await device.discoverAllServicesAndCharacteristics();
      assertCurrent();
      link.subscriptions = [
        device.onDisconnected(lose),
        device.monitorCharacteristicForService(
          SERVICE_UUID,
          NOTIFY_UUID,
          receive,
        ),
      ];
      return {
        maxPayload: capPayload(mtu - ATT_HEADER_BYTES),
        write: async bytes => {
          assertCurrent();
          await device.writeCharacteristicWithResponseForService(
            SERVICE_UUID,
            WRITE_UUID,
            bytes.toString('base64'),
          );
        },
        readRssi: async () => (await device.readRSSI()).rssi,
      };
    } catch (error) {
      // A cancel can reach Android before the dial that it was meant for, so
      // hang up again, unless a newer dial has taken the device over.
      if (isCurrent() || !links.has(deviceId)) {
        disconnect(deviceId);
      }
      throw error;
    }
  };

  return {watchState, startScan, stopScan, connect, disconnect};
};

export {createCentral};
