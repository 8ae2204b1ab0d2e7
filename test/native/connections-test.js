import './fakes/onAndroid';
import {Buffer} from 'buffer';
import {BleManager} from 'react-native-ble-plx';
import {createCentral} from '../../src/native/central';
import {NOTIFY_UUID, SERVICE_UUID, WRITE_UUID} from '../../src/radio/uuids';
import {createFakeLog} from './fakes/log';
import {emit, holdNextCall, native, settle} from './fakes/nativeModules';

const {BlePlx} = native;
const discover = BlePlx.discoverAllServicesAndCharacteristicsForDevice;
const bleError = errorCode => new Error(JSON.stringify({errorCode}));

let central;
beforeEach(() => {
  central = createCentral({companyId: 0x0a0b, log: createFakeLog()});
});
afterEach(() => new BleManager().destroy());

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

    await expect(dial()).rejects.toThrow('300');

    expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('peer');
  });

  it.each([
    [201, 'disconnected'],
    [3, 'timedOut'],
    [200, 'failed'],
  ])('rejects error %i as %s, with its cause', async (errorCode, code) => {
    BlePlx.connectToDevice.mockRejectedValue(bleError(errorCode));

    await expect(dial()).rejects.toMatchObject({code, cause: {errorCode}});
  });

  it('rejects as serviceMissing when the phone has no Earshot', async () => {
    BlePlx.servicesForDevice.mockResolvedValue([{uuid: WRITE_UUID}]);

    await expect(dial()).rejects.toMatchObject({code: 'serviceMissing'});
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
