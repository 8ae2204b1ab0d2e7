import {Buffer} from 'buffer';
import {NOTIFY_UUID, SERVICE_UUID, WRITE_UUID} from '../radio/uuids';
import {ConnectionError, toConnectionError} from './bleErrors';
import {capPayload} from './payload';

const LARGEST_MTU = 517;
const ATT_HEADER_BYTES = 3;

// ble-plx rejects a call to end a connection that has ended already.
const ALREADY_ENDED = ['cancelled', 'disconnected', 'bluetoothOff'];

// Another app's service can share our bit in an iPhone's overflow advert.
const assertHasOurService = async device => {
  const services = await device.services();
  if (!services.some(({uuid}) => uuid === SERVICE_UUID)) {
    throw new ConnectionError('serviceMissing', 'That phone has no Earshot.');
  }
};

// The links that this phone dials.
const createConnections = ({getManager, log}) => {
  const links = new Map();

  const cancelConnection = async deviceId => {
    try {
      await getManager().cancelDeviceConnection(deviceId);
    } catch (cause) {
      const error = toConnectionError(cause);
      if (!ALREADY_ENDED.includes(error.code)) {
        log.error('Hanging up failed', error);
      }
    }
  };

  const disconnect = async deviceId => {
    const link = links.get(deviceId);
    if (link) {
      links.delete(deviceId);
      // Unsubscribing tells the peer, since the connection itself may linger.
      link.subscriptions.forEach(subscription => subscription.remove());
      await cancelConnection(deviceId);
    }
  };

  const connect = async (deviceId, {onBytes, onClose}) => {
    const link = {subscriptions: []};
    links.set(deviceId, link);

    // ble-plx knows only devices, so an old link must not act on a newer one.
    const isCurrent = () => links.get(deviceId) === link;
    const assertCurrent = () => {
      if (!isCurrent()) {
        throw new ConnectionError('cancelled', 'The link has closed.');
      }
    };
    const lose = () => {
      if (isCurrent()) {
        disconnect(deviceId);
        onClose();
      }
    };
    const receive = (error, characteristic) => {
      if (!isCurrent()) {
        return;
      }
      if (error) {
        log.error('A subscription failed', toConnectionError(error));
        lose();
      } else if (characteristic.value) {
        onBytes(Buffer.from(characteristic.value, 'base64'));
      }
    };

    try {
      const device = await getManager().connectToDevice(deviceId, {
        requestMTU: LARGEST_MTU,
      });
      assertCurrent();
      // iOS picks its own MTU, and knows it only by the end of discovery.
      const {mtu} = await device.discoverAllServicesAndCharacteristics();
      await assertHasOurService(device);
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
      if (isCurrent()) {
        disconnect(deviceId);
      } else if (!links.has(deviceId)) {
        // Our cancel may have reached Android before the dial that it was for.
        cancelConnection(deviceId);
      }
      throw toConnectionError(error);
    }
  };

  // A connection that iOS kept for an evicted app is of no use, since its keys
  // went with the old process.
  const endRestored = deviceIds =>
    deviceIds.filter(id => !links.has(id)).forEach(cancelConnection);

  return {connect, disconnect, endRestored};
};

export {createConnections};
