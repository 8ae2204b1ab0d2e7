import {Buffer} from 'buffer';
import {createPeripheral} from '../../src/native/peripheral';
import {NOTIFY_UUID, SERVICE_UUID, WRITE_UUID} from '../../src/radio/uuids';
import {emit, holdNextCall, native} from './fakes/nativeModules';

const {EarshotPeripheral} = native;

let peripheral;
let listeners;
beforeEach(async () => {
  peripheral = createPeripheral({companyId: 0xffff});
  listeners = {
    onSubscribe: jest.fn(),
    onBytes: jest.fn(),
    onUnsubscribe: jest.fn(),
    onLost: jest.fn(),
  };
  await peripheral.open(listeners);
});

it('opens the service with our UUIDs', () => {
  expect(EarshotPeripheral.openService).toHaveBeenCalledWith(
    SERVICE_UUID,
    WRITE_UUID,
    NOTIFY_UUID,
  );
});

it('advertises the id as text, and as 6 bytes for the first packet', async () => {
  await peripheral.advertise('ab-_1234');

  expect(EarshotPeripheral.advertise).toHaveBeenCalledWith({
    serviceUuid: SERVICE_UUID,
    id: 'ab-_1234',
    companyId: 0xffff,
    manufacturerData: 'ab+/1234',
  });
});

it('rejects on a phone that cannot advertise', async () => {
  EarshotPeripheral.advertise.mockRejectedValue(new Error('No advertiser'));

  await expect(peripheral.advertise('abcd1234')).rejects.toThrow(
    'No advertiser',
  );
});

it("caps a subscriber's payload at 512 bytes", () => {
  emit('peripheralSubscribe', {centralId: 'peer', maxPayload: 514});

  expect(listeners.onSubscribe).toHaveBeenCalledWith('peer', 512);
});

it('hands on a write as bytes', () => {
  emit('peripheralWrite', {centralId: 'peer', value: 'AQID'});

  expect(listeners.onBytes).toHaveBeenCalledWith(
    'peer',
    Buffer.from([1, 2, 3]),
  );
});

it('notifies one central', async () => {
  await peripheral.notify('peer', Buffer.from([1, 2, 3]));

  expect(EarshotPeripheral.notifyCentral).toHaveBeenCalledWith('peer', 'AQID');
});

it('reports a central that unsubscribes', () => {
  emit('peripheralUnsubscribe', {centralId: 'peer'});

  expect(listeners.onUnsubscribe).toHaveBeenCalledWith('peer');
});

it('reports that the adapter took the service down', () => {
  emit('peripheralLost');

  expect(listeners.onLost).toHaveBeenCalledTimes(1);
});

it("keeps an old service's events from the one that is opening", () => {
  holdNextCall(EarshotPeripheral.openService);
  peripheral.open(listeners);

  emit('peripheralLost');

  expect(listeners.onLost).not.toHaveBeenCalled();
});

it('stays silent when it is closed while opening', async () => {
  await Promise.all([peripheral.open(listeners), peripheral.close()]);

  emit('peripheralSubscribe', {centralId: 'peer', maxPayload: 20});

  expect(listeners.onSubscribe).not.toHaveBeenCalled();
});
