import './fakes/onAndroid';
import {Buffer} from 'buffer';
import {BleManager} from 'react-native-ble-plx';
import {createCentral} from '../../src/native/central';
import {EDDYSTONE_UUID, SERVICE_UUID} from '../../src/radio/uuids';
import {createFakeLog} from './fakes/log';
import {emit, native, settle} from './fakes/nativeModules';

const {BlePlx} = native;
const bleError = errorCode => new Error(JSON.stringify({errorCode}));

let central;
beforeEach(() => {
  central = createCentral({companyId: 0x0a0b, log: createFakeLog()});
});
afterEach(() => new BleManager().destroy());

it('leaves Bluetooth alone when asked only to stop', async () => {
  await central.stopScan();
  await central.disconnect('peer');

  expect(BlePlx.createClient).not.toHaveBeenCalled();
});

describe('watchState', () => {
  const statesAfter = async (first, ...changes) => {
    const states = [];
    BlePlx.state.mockResolvedValue(first);
    central.watchState(state => states.push(state));
    await settle();
    changes.forEach(state => emit('StateChangeEvent', state));
    return states;
  };

  it('reports the present state, then each change once', async () => {
    const states = await statesAfter('PoweredOn', 'Resetting', 'PoweredOff');

    expect(states).toEqual(['on', 'off']);
  });

  it('says nothing until the state is known', async () => {
    expect(await statesAfter('Unknown', 'Unauthorized')).toEqual([
      'unauthorized',
    ]);
  });
});

describe('a scan', () => {
  const scan = async (mode = 'balanced') => {
    const listeners = {onAdvert: jest.fn(), onError: jest.fn()};
    await central.startScan({mode, ...listeners});
    return listeners;
  };

  const hear = fields =>
    emit('ScanEvent', [
      null,
      {
        id: 'peer',
        rssi: -70,
        name: "Ana's phone",
        localName: null,
        serviceData: null,
        serviceUUIDs: null,
        overflowServiceUUIDs: null,
        ...fields,
      },
    ]);

  it.each([
    ['lowLatency', 2],
    ['balanced', 1],
    ['lowPower', 0],
  ])(
    'in %s mode is filtered, and runs in Android mode %i',
    async (mode, scanMode) => {
      await scan(mode);

      expect(BlePlx.startDeviceScan).toHaveBeenCalledWith(
        [SERVICE_UUID, EDDYSTONE_UUID],
        {allowDuplicates: true, scanMode},
      );
    },
  );

  it("gives service data as bytes, and never the device's name", async () => {
    const {onAdvert} = await scan();

    hear({serviceUUIDs: [SERVICE_UUID], serviceData: {[SERVICE_UUID]: 'AQID'}});

    expect(onAdvert).toHaveBeenCalledWith({
      deviceId: 'peer',
      rssi: -70,
      serviceUuids: [SERVICE_UUID],
      serviceData: {[SERVICE_UUID]: Buffer.from([1, 2, 3])},
      localName: null,
      manufacturerData: null,
      isOverflow: false,
    });
  });

  it.each([
    ['ours', '0b0a010203040506', Buffer.from([1, 2, 3, 4, 5, 6])],
    ["another company's", '4c00010203040506', null],
    ['cut short', '0b', null],
  ])(
    'gives manufacturer data only under our company ID: %s',
    async (_, hex, expected) => {
      const {onAdvert} = await scan();

      hear({manufacturerData: Buffer.from(hex, 'hex').toString('base64')});

      expect(onAdvert.mock.lastCall[0].manufacturerData).toEqual(expected);
    },
  );

  it("marks a backgrounded iPhone's advert as overflow", async () => {
    const {onAdvert} = await scan();

    hear({overflowServiceUUIDs: [SERVICE_UUID]});

    expect(onAdvert.mock.lastCall[0].isOverflow).toBe(true);
  });

  it("does not take another app's local name for that iPhone's id", async () => {
    const {onAdvert} = await scan();

    hear({overflowServiceUUIDs: [SERVICE_UUID], localName: 'Fitness1'});

    expect(onAdvert.mock.lastCall[0].localName).toBeNull();
  });

  it.each([
    [601, 'locationOff'],
    [101, 'unauthorized'],
    [600, 'failed'],
  ])('reports error %i as %s, with its cause', async (code, cause) => {
    const {onError} = await scan();

    emit('ScanEvent', [bleError(code).message, null]);

    expect(onError.mock.calls).toMatchObject([[cause, {errorCode: code}]]);
  });

  it('ends at an error', async () => {
    const {onAdvert} = await scan();
    emit('ScanEvent', [bleError(600).message, null]);

    hear();

    expect(onAdvert).not.toHaveBeenCalled();
  });

  it('replaces the scan before it', async () => {
    const first = await scan();
    const second = await scan();

    hear();

    expect(first.onAdvert).not.toHaveBeenCalled();
    expect(second.onAdvert).toHaveBeenCalledTimes(1);
  });
});
