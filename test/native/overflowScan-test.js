import './fakes/onAndroid';
import {BleManager} from 'react-native-ble-plx';
import {createCentral} from '../../src/native/central';
import {SERVICE_UUID} from '../../src/radio/uuids';
import {createFakeLog} from './fakes/log';
import {emit, native, settle} from './fakes/nativeModules';

const {EarshotScanner} = native;
const OTHER_APP_UUID = 'e20a39f4-73f5-4bc4-a12f-17d1ad07a961';

// The low 7 bits of a CRC-8 of the UUID. docs/services.md gives its basis.
const overflowBit = uuid => {
  /* eslint-disable no-bitwise */
  let crc = 0x15;
  for (const byte of Buffer.from(uuid.replaceAll('-', ''), 'hex')) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = ((crc << 1) ^ (crc & 0x80 ? 0x09 : 0)) & 0xff;
    }
  }
  return crc & 0x7f;
};

const overflowArea = (...uuids) => {
  const bits = Buffer.alloc(16);
  for (const bit of uuids.map(overflowBit)) {
    bits[bit >> 3] |= 0x80 >> (bit % 8);
  }
  return `01${bits.toString('hex')}`;
};

// Android's rule: one filter must match the start of the data, under its mask.
const passesFilters = hex => {
  const heard = Buffer.from(hex, 'hex');
  const [filters] = EarshotScanner.startScan.mock.lastCall;
  return filters.some(filter => {
    const mask = Buffer.from(filter.mask, 'base64');
    return Buffer.from(filter.data, 'base64').every(
      (byte, at) => (heard[at] & mask[at]) === (byte & mask[at]),
    );
  });
};

let log;
let central;
let listeners;
const startScan = (mode = 'balanced') =>
  central.startScan({mode, ...listeners});

beforeEach(() => {
  log = createFakeLog();
  central = createCentral({companyId: 0xffff, log});
  listeners = {onAdvert: jest.fn(), onError: jest.fn()};
});
afterEach(() => new BleManager().destroy());

it("works out the overflow area of David Young's published capture", () => {
  expect(overflowArea('2f234454-cf6d-4a0f-adf2-f4911ba9ffa6')).toBe(
    '0100000000000000000000080000000000',
  );
});

it.each([
  ['our bit', overflowArea(SERVICE_UUID)],
  ["our bit and another app's", overflowArea(SERVICE_UUID, OTHER_APP_UUID)],
  [
    "our bit after Apple's nearby info",
    `1006a1b2c3d4e5f6${overflowArea(SERVICE_UUID)}`,
  ],
])('hears an iPhone that sends %s', async (_, appleData) => {
  await startScan();

  expect(passesFilters(appleData)).toBe(true);
});

it.each([
  ["only another app's bit", overflowArea(OTHER_APP_UUID)],
  ['data of another type', `02${'ff'.repeat(22)}`],
])('does not hear an iPhone that sends %s', async (_, appleData) => {
  await startScan();

  expect(passesFilters(appleData)).toBe(false);
});

it('runs at the power of the main scan', async () => {
  await startScan('lowPower');

  const [, {scanMode}] = native.BlePlx.startDeviceScan.mock.lastCall;
  expect(EarshotScanner.startScan.mock.lastCall[1]).toBe(scanMode);
});

it('reports what it hears as an overflow advert', async () => {
  await startScan();

  emit('scannerResult', {deviceId: 'iphone', rssi: -64});

  expect(listeners.onAdvert.mock.calls).toMatchObject([
    [{deviceId: 'iphone', rssi: -64, isOverflow: true}],
  ]);
});

it('ends with the main scan', async () => {
  await startScan();

  await central.stopScan();
  emit('scannerResult', {deviceId: 'iphone', rssi: -64});

  expect(EarshotScanner.stopScan).toHaveBeenCalled();
  expect(listeners.onAdvert).not.toHaveBeenCalled();
});

it('leaves the main scan running when it cannot start', async () => {
  EarshotScanner.startScan.mockRejectedValue(new Error('Bluetooth is off.'));

  await startScan();
  await settle();

  expect(listeners.onError).not.toHaveBeenCalled();
});

it("logs Android's reason for a failure", async () => {
  await startScan();

  emit('scannerFailure', {errorCode: 6});

  expect(log.errors).toEqual([new Error('Android gave scan error 6.')]);
});
