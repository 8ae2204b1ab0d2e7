import {Buffer} from 'buffer';
import {conditions} from './conditions';
import {canReach, readSignal} from './signal';

const LARGEST_VALUE = 512;

const connectTime = chance => {
  const {from, to} = chance.weighted(
    conditions.connectTimes,
    ({share}) => share,
  );
  return (
    chance.wholeNumber(from, to) +
    2 * conditions.setUpRoundTrips * conditions.packetTime
  );
};

const hasRoom = device => device.connections.size < conditions.maxLinks;

// One dial and, if it succeeds, the link that follows.
const dial = (air, dialler, address, {onBytes, onClose}) => {
  const {chance, clock} = air;
  const centralId = air.newAddress();
  let answerer = null;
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
  const isServed = () => answerer?.service === service;

  const end = () => {
    if (hasEnded) {
      return;
    }
    hasEnded = true;
    markEnded();
    for (const device of [dialler, answerer].filter(Boolean)) {
      device.connections.delete(connection);
      device.timers.wake();
    }
    if (answerer) {
      onClose();
    }
    if (isServed()) {
      service.onUnsubscribe(centralId);
    }
  };

  const cut = (noticedAfter = conditions.supervisionTimeout) => {
    isCut = true;
    clock.setTimeout(end, noticedAfter);
  };

  const cross = async receiver => {
    await wait(conditions.packetTime);
    if (isCut || hasEnded) {
      await ended;
      throw new Error('The device disconnected');
    }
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
      throw new Error('The characteristic is gone');
    }
    service.onBytes(centralId, value);
    await cross(dialler);
  };

  const readRssi = async () => {
    await cross(dialler);
    return readSignal(chance, dialler, answerer);
  };

  const connect = async () => {
    await wait(connectTime(chance));
    const target = air.devices.find(device => device.address === address);
    // A dial to someone who has gone never ends by itself.
    if (isCut || !target?.advert || !canReach(dialler, target)) {
      await ended;
    }
    if (
      hasEnded ||
      !hasRoom(target) ||
      chance.happens(conditions.dialFailure)
    ) {
      end();
      throw new Error('The connection failed');
    }
    const mtu =
      dialler.fixedMtu ?? target.fixedMtu ?? chance.oneOf(conditions.mtus);
    connection.maxPayload = Math.min(mtu - 3, LARGEST_VALUE);
    answerer = target;
    service = target.service;
    target.connections.add(connection);
    target.timers.wake();
    dialler.timers.wake();
    service.onSubscribe(centralId, connection.maxPayload);
    return {maxPayload: connection.maxPayload, write, readRssi};
  };

  const connection = {
    dialler,
    address,
    centralId,
    connect,
    cut,
    isAttempt: () => answerer === null,
    hangUp: () => (answerer ? cut(conditions.packetTime) : end()),
    notify: async bytes => onBytes(await carry(dialler, bytes)),
  };
  return connection;
};

export {dial, hasRoom};
