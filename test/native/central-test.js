import './fakes/onAndroid';
import {Buffer} from 'buffer';
import {BleManager} from 'react-native-ble-plx';
import {createCentral} from '../../src/native/central';
import {
  EDDYSTONE_UUID,
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../src/radio/uuids';
import {emit, holdNextCall, native, settle} from './fakes/nativeModules';

const {BlePlx} = native;
const discover = BlePlx.discoverAllServicesAndCharacteristicsForDevice;
const bleError = errorCode => new Error(JSON.stringify({errorCode}));

let central;
beforeEach(() => {
  central = createCentral();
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
  const scan = async (lowLatency = true) => {
    const listeners = {onAdvert: jest.fn(), onError: jest.fn()};
    await central.startScan({lowLatency, ...listeners});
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
    [true, 2],
    [false, 1],
  ])(
    'with lowLatency %s is filtered and runs in mode %i',
    async (lowLatency, scanMode) => {
      await scan(lowLatency);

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
    });
  });

  it("counts a backgrounded iPhone's overflow UUIDs", async () => {
    const {onAdvert} = await scan();

    hear({overflowServiceUUIDs: [SERVICE_UUID]});

    expect(onAdvert.mock.lastCall[0].serviceUuids).toEqual([SERVICE_UUID]);
  });

  it.each([
    [601, 'locationOff'],
    [101, 'unauthorized'],
    [600, 'failed'],
  ])('reports error %i as %s', async (code, cause) => {
    const {onError} = await scan();

    emit('ScanEvent', [bleError(code).message, null]);

    expect(onError.mock.calls).toEqual([[cause]]);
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

describe('a link', () => {
  let listeners;
  beforeEach(() => {
    listeners = {onBytes: jest.fn(), onClose: jest.fn()};
  });

  const dial = () => central.connect('peer', listeners);
  const drop = () => emit('DisconnectionEvent', [null, {id: 'peer'}]);
  const notify = (error, characteristic) => {
    const [, , uuid, transaction] =
      BlePlx.monitorCharacteristicForDevice.mock.lastCall;
    if (uuid === NOTIFY_UUID) {
      emit('ReadEvent', [error?.message, characteristic, transaction]);
    }
  };

  it('asks for the largest MTU', async () => {
    await dial();

    expect(BlePlx.connectToDevice).toHaveBeenCalledWith('peer', {
      requestMTU: 517,
    });
  });

  it.each([
    [23, 20],
    [185, 182],
    [517, 512],
  ])(
    'with an MTU of %i after discovery carries %i bytes',
    async (mtu, bytes) => {
      discover.mockResolvedValue({id: 'peer', mtu});

      expect((await dial()).maxPayload).toBe(bytes);
    },
  );

  it('writes with a response', async () => {
    const link = await dial();

    await link.write(Buffer.from([1, 2, 3]));

    expect(BlePlx.writeCharacteristicForDevice).toHaveBeenCalledWith(
      'peer',
      SERVICE_UUID,
      WRITE_UUID,
      'AQID',
      true,
      expect.any(String),
    );
  });

  it('hands on what the peer notifies', async () => {
    await dial();

    notify(null, {value: 'AQID'});

    expect(listeners.onBytes).toHaveBeenCalledWith(Buffer.from([1, 2, 3]));
  });

  it('reads its signal strength', async () => {
    const link = await dial();

    expect(await link.readRssi()).toBe(-61);
  });

  it('reports once that the peer has gone', async () => {
    await dial();

    drop();
    notify(bleError(201));

    expect(listeners.onClose).toHaveBeenCalledTimes(1);
  });

  it('does not report our own hanging up', async () => {
    await dial();

    await central.disconnect('peer');
    drop();

    expect(listeners.onClose).not.toHaveBeenCalled();
  });

  it('hangs up when it cannot subscribe', async () => {
    BlePlx.monitorCharacteristicForDevice.mockRejectedValue(bleError(302));

    await dial();
    await settle();

    expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('peer');
  });

  it('hangs up when discovery fails', async () => {
    discover.mockRejectedValue(bleError(300));

    await expect(dial()).rejects.toMatchObject({errorCode: 300});

    expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('peer');
  });

  it('hangs up a dial that went ahead after it was cancelled', async () => {
    const connect = holdNextCall(BlePlx.connectToDevice);
    const dialling = dial();
    await central.disconnect('peer');
    BlePlx.cancelDeviceConnection.mockClear();

    connect({id: 'peer'});

    await expect(dialling).rejects.toThrow('closed');
    expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('peer');
  });

  it('outlives the late end of a cancelled dial to the same device', async () => {
    const finishDiscovery = holdNextCall(discover);
    const cancelled = dial();
    await settle();
    await central.disconnect('peer');
    await dial();
    BlePlx.cancelDeviceConnection.mockClear();

    finishDiscovery({id: 'peer', mtu: 23});

    await expect(cancelled).rejects.toThrow('closed');
    expect(BlePlx.cancelDeviceConnection).not.toHaveBeenCalled();
  });

  it('cannot write into a newer link to the same device', async () => {
    const old = await dial();
    drop();
    await dial();

    await expect(old.write(Buffer.from([1]))).rejects.toThrow('closed');
  });

  it('can be ended after it has gone', async () => {
    await dial();
    BlePlx.cancelDeviceConnection.mockRejectedValue(bleError(205));

    await expect(central.disconnect('peer')).resolves.toBeUndefined();
  });
});
