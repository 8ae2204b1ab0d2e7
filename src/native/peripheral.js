import {Buffer} from 'buffer';
import {NativeEventEmitter, NativeModules} from 'react-native';
import {NOTIFY_UUID, SERVICE_UUID, WRITE_UUID} from '../radio/uuids';
import {capPayload} from './payload';

const createPeripheral = ({companyId}) => {
  const {EarshotPeripheral} = NativeModules;
  // The listeners of the latest `open`, and those of the service that is up.
  // Events that arrive while a service opens are the old one's, and are dropped.
  let wanted = null;
  let running = null;

  const events = new NativeEventEmitter(EarshotPeripheral);
  events.addListener('peripheralSubscribe', ({centralId, maxPayload}) =>
    running?.onSubscribe(centralId, capPayload(maxPayload)),
  );
  events.addListener('peripheralWrite', ({centralId, value}) =>
    running?.onBytes(centralId, Buffer.from(value, 'base64')),
  );
  events.addListener('peripheralUnsubscribe', ({centralId}) =>
    running?.onUnsubscribe(centralId),
  );
  events.addListener('peripheralLost', () => running?.onLost());

  return {
    open: async listeners => {
      const opening = {...listeners};
      wanted = opening;
      running = null;
      await EarshotPeripheral.openService(
        SERVICE_UUID,
        WRITE_UUID,
        NOTIFY_UUID,
      );
      if (wanted === opening) {
        running = opening;
      }
    },

    // Android puts the id's text in the scan response, which a backgrounded
    // iPhone does not hear. So its 6 bytes go in the first packet too.
    advertise: id =>
      EarshotPeripheral.advertise({
        serviceUuid: SERVICE_UUID,
        id,
        companyId,
        manufacturerData: Buffer.from(id, 'base64').toString('base64'),
      }),

    notify: (centralId, bytes) =>
      EarshotPeripheral.notifyCentral(centralId, bytes.toString('base64')),

    close: () => {
      wanted = null;
      running = null;
      return EarshotPeripheral.closeService();
    },
  };
};

export {createPeripheral};
