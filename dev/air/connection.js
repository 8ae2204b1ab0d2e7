import {Buffer} from 'buffer';
import {conditions} from './conditions';
import {canReach, readSignal} from './signal';

const LARGEST_VALUE = 512;

const bluetoothError = code =>
  Object.assign(new Error(`Bluetooth error: ${code}`), {code});

const drawByShare = (chance, rows) => chance.weighted(rows, ({share}) => share);

const connectTime = chance => {
  const {from, to} = drawByShare(chance, conditions.connectTimes);
  return chance.wholeNumber(from, to);
};

const hasRoom = device => device.connections.size < conditions.maxLinks;

// One dial and, if it succeeds, the link that follows.
const dial = (air, dialler, address, {onBytes, onClose}) => {
  const {chance, clock} = air;
  // Set once the two are connected.
  let answerer = null;
  // Set once the dialler has subscribed.
  let service = null;
  let isCut = false;
  let hasEnded = false;
  let markEnded;
  const ended = new Promise(resolve => {
    markEnded = resolve;
  });

  const wait = delay =>
    new Promise(resolve => clock.setTimeout(resolve, delay));

  // Closing a service does not end its links. They just stop being served.
  const isServed = () => service !== null && answerer.service === service;

  const end = () => {
    if (hasEnded) {
      return;
    }
    hasEnded = true;
    markEnded();
    dialler.connections.delete(connection);
    answerer?.connections.delete(connection);
    if (service) {
      dialler.timers.wake();
      onClose();
    }
    if (isServed()) {
      answerer.timers.wake();
      service.onUnsubscribe(connection.centralId);
    }
  };

  const fail = code => {
    end();
    dialler.timers.wake();
    throw bluetoothError(code);
  };

  const cut = (noticedAfter = conditions.supervisionTimeout) => {
    isCut = true;
    clock.setTimeout(end, noticedAfter);
  };

  const stayConnectedFor = async duration => {
    await wait(duration);
    if (isCut || hasEnded) {
      await ended;
      fail('disconnected');
    }
  };

  const cross = async receiver => {
    await stayConnectedFor(conditions.packetTime);
    receiver.timers.wake();
  };

  const carry = async (receiver, bytes) => {
    // As on iOS, a value that is too long is cut without a word.
    const value = Buffer.from(bytes.slice(0, connection.maxPayload));
    air.record(value);
    await cross(receiver);
    return value;
  };

  const write = async bytes => {
    const value = await carry(answerer, bytes);
    if (!isServed()) {
      throw bluetoothError('serviceMissing');
    }
    service.onBytes(connection.centralId, value);
    await cross(dialler);
  };

  const readRssi = async () => {
    await cross(dialler);
    return readSignal(chance, dialler, answerer);
  };

  const reachAnswerer = async () => {
    await wait(connectTime(chance));
    const target = air.devices.find(device => device.address === address);
    // A dial to someone who has gone never ends by itself.
    if (isCut || !target?.advert || !canReach(dialler, target)) {
      await ended;
    }
    // The app's own cancel is no event, and does not keep it awake.
    if (hasEnded) {
      throw bluetoothError('cancelled');
    }
    if (!hasRoom(target) || chance.happens(conditions.dialFailure)) {
      fail('failed');
    }
    // A chip holds one link from each central.
    [...target.connections].find(old => old.dialler === dialler)?.end();
    answerer = target;
    answerer.connections.add(connection);
  };

  const connect = async () => {
    await reachAnswerer();
    await stayConnectedFor(conditions.setUpTime);
    if (!answerer.service) {
      fail('serviceMissing');
    }
    const mtu =
      dialler.fixedMtu ??
      answerer.fixedMtu ??
      drawByShare(chance, conditions.mtus).mtu;
    connection.maxPayload = Math.min(mtu - 3, LARGEST_VALUE);
    // iOS gives another iPhone one identifier, whether it is scanned or dials in.
    const areIphones =
      answerer.platform === 'ios' && dialler.platform === 'ios';
    connection.centralId = areIphones ? dialler.address : air.newAddress();
    service = answerer.service;
    answerer.timers.wake();
    dialler.timers.wake();
    service.onSubscribe(connection.centralId, connection.maxPayload);
    return {maxPayload: connection.maxPayload, write, readRssi};
  };

  const connection = {
    dialler,
    address,
    centralId: null,
    maxPayload: null,
    connect,
    cut,
    end,
    isAttempt: () => service === null,
    hangUp: () => (service ? cut(conditions.packetTime) : end()),
    notify: async bytes => onBytes(await carry(dialler, bytes)),
  };
  return connection;
};

export {bluetoothError, dial, hasRoom};
