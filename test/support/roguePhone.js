import {SECOND} from '@earshot/contract/time';
import {newKeyPair, peerKeyOf} from '../../src/crypto/keys';
import {createLink} from '../../src/radio/link/link';
import {openChannel} from '../../src/radio/protocol/channel';
import {createTestCrypto} from './testCrypto';

const STEP = SECOND / 10;

const whileTimePasses = async (room, promise) => {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) {
    await room.wait(STEP);
  }
  return promise;
};

const connect = async (room, address) => {
  const {central} = room.air.addHandset({fixedMtu: 517});
  const rogue = {sentChunks: [], wasHungUpOn: false};
  const listeners = {
    onBytes: chunk => rogue.link.receive(chunk),
    onClose: () => {},
  };
  const dial = () => central.connect(address, listeners).catch(dial);
  const {maxPayload, write} = await dial();

  rogue.writeRaw = chunk => {
    rogue.sentChunks.push(chunk);
    return write(chunk);
  };
  const hangUp = () => (rogue.wasHungUpOn = true);
  rogue.link = createLink(
    {maxPayload, send: rogue.writeRaw, hangUp},
    room.clock,
  );
  return rogue;
};

// A phone in the simulated air that dials someone, and then says only what the
// test tells it to.
const dialAsRogue = (room, person) =>
  whileTimePasses(room, connect(room, person.phone.device.address));

const shakeHandsAsRogue = async (room, person) => {
  const rogue = await dialAsRogue(room, person);
  const crypto = createTestCrypto('rogue');
  const keys = newKeyPair(crypto);
  const identity = {...keys, ownKey: peerKeyOf(crypto, keys.publicKey)};
  const opening = openChannel(
    {crypto, identity},
    {link: rogue.link, isDialler: true},
    () => {},
  );
  return Object.assign(rogue, {
    key: identity.ownKey,
    channel: await whileTimePasses(room, opening),
  });
};

// Reads the person's card first, and answers with `cardFor(thatCard)`.
const meetAsRogue = async (room, person, {cardFor, referrals = []}) => {
  const rogue = await shakeHandsAsRogue(room, person);
  const {channel} = rogue;
  const meet = async () => {
    await channel.swap('hello', {id: 'rogue-id', matchId: null});
    await channel.swap('status', {dwell: 'passed', hasMet: false});
    rogue.cardReceived = await channel.receive('card');
    channel.send('card', cardFor(rogue.cardReceived));
    rogue.referralsReceived = await channel.swap('referrals', {
      ids: referrals,
      addresses: [],
    });
  };
  await whileTimePasses(room, meet());
  return rogue;
};

export {dialAsRogue, meetAsRogue, shakeHandsAsRogue};
