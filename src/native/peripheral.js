import {Buffer} from 'buffer';
import {NativeEventEmitter, NativeModules} from 'react-native';
import {NOTIFY_UUID, SERVICE_UUID, WRITE_UUID} from '../radio/uuids';
import {capPayload} from './payload';

const createPeripheral = () => {
  const {EarshotPeripheral} = NativeModules;
  // The run that was asked for last, and the run whose service is up. Events
  // that arrive between two runs belong to the old service, and are dropped.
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
      const run = {...listeners};
      wanted = run;
      running = null;
      await EarshotPeripheral.openService(
        SERVICE_UUID,
        WRITE_UUID,
        NOTIFY_UUID,
      );
      if (wanted === run) {
        running = run;
      }
    },

    advertise: id => EarshotPeripheral.advertise(SERVICE_UUID, id),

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
