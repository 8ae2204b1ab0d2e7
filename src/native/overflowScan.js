import {Buffer} from 'buffer';
import {NativeEventEmitter, NativeModules} from 'react-native';
import {overflowAdvert} from './adverts';

// A backgrounded iPhone lists its services in the "overflow area": Apple's
// manufacturer data of type 1, then 128 bits, with one set for each service.
const APPLE = 0x004c;
const OVERFLOW_TYPE = 0x01;

// SERVICE_UUID's bit, counted from the top bit of the first byte. Apple does not
// document the hash: docs/services.md says how this number was worked out.
const OUR_BIT = 57;

// Apple's own "nearby info" may come first, under the same company ID. Android
// 15 and later join the two, which moves the overflow area along.
const NEARBY_INFO_TYPE = 0x10;
const NEARBY_INFO_LENGTHS = [5, 6, 7];

// A pattern is a list of bytes. Android compares only the bits in each mask.
const exactly = value => ({value, mask: 0xff});
const withBit = bit => ({value: bit, mask: bit});
const anyBytes = count => Array(count).fill({value: 0, mask: 0});

const OUR_OVERFLOW_AREA = [
  exactly(OVERFLOW_TYPE),
  ...anyBytes(Math.floor(OUR_BIT / 8)),
  withBit(2 ** (7 - (OUR_BIT % 8))),
];

const afterNearbyInfo = length => [
  exactly(NEARBY_INFO_TYPE),
  exactly(length),
  ...anyBytes(length),
  ...OUR_OVERFLOW_AREA,
];

const toFilter = pattern => ({
  companyId: APPLE,
  data: Buffer.from(pattern.map(({value}) => value)).toString('base64'),
  mask: Buffer.from(pattern.map(({mask}) => mask)).toString('base64'),
});

const FILTERS = [
  OUR_OVERFLOW_AREA,
  ...NEARBY_INFO_LENGTHS.map(afterNearbyInfo),
].map(toFilter);

// Android's second scan, for locked iPhones. ble-plx filters only by service
// UUID, and a scan with no filter hears nothing once the screen is off.
// A failure here is only logged, since the main scan still hears everyone else.
const createOverflowScan = ({log}) => {
  const {EarshotScanner} = NativeModules;
  let listener = null;

  const logFailure = error => log.error('The overflow scan failed', error);

  const events = new NativeEventEmitter(EarshotScanner);
  events.addListener('scannerResult', ({deviceId, rssi}) =>
    listener?.(overflowAdvert({deviceId, rssi})),
  );
  events.addListener('scannerFailure', ({errorCode}) =>
    logFailure(new Error(`Android gave scan error ${errorCode}.`)),
  );

  return {
    start: (scanMode, onAdvert) => {
      listener = onAdvert;
      EarshotScanner.startScan(FILTERS, scanMode).catch(logFailure);
    },

    stop: () => {
      listener = null;
      EarshotScanner.stopScan();
    },
  };
};

export {createOverflowScan};
