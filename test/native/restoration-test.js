// iOS relaunches an evicted app with the scan and links of its last process.
import {BleManager} from 'react-native-ble-plx';
import {createCentral} from '../../src/native/central';
import {createFakeLog} from './fakes/log';
import {emit, native, settle} from './fakes/nativeModules';

const {BlePlx} = native;

let central;
beforeEach(() => {
  central = createCentral({companyId: 0xffff, log: createFakeLog()});
  central.watchState(() => {});
});
afterEach(() => new BleManager().destroy());

const restore = async () => {
  emit('RestoreStateEvent', {connectedPeripherals: [{id: 'peer'}]});
  await settle();
};

it('gives iOS a name to restore the manager under', () => {
  expect(BlePlx.createClient).toHaveBeenCalledWith(expect.any(String));
});

it('hangs up a restored link', async () => {
  await restore();

  expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('peer');
});

it('waits for Bluetooth before it hangs up', async () => {
  BlePlx.state.mockResolvedValue('Unknown');
  await restore();
  expect(BlePlx.cancelDeviceConnection).not.toHaveBeenCalled();

  emit('StateChangeEvent', 'PoweredOn');

  expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith('peer');
});

it('ends a restored scan that the radio no longer wants', async () => {
  await restore();

  expect(BlePlx.stopDeviceScan).toHaveBeenCalled();
});

it('keeps a scan that the radio has started since', async () => {
  await central.startScan({mode: 'balanced'});

  await restore();

  expect(BlePlx.stopDeviceScan).not.toHaveBeenCalled();
});
