import {SECOND} from '@earshot/contract/time';
import {createAir} from '../../dev/air/air';
import {openBareRadio, radioSettings} from '../../dev/standIns/bareRadio';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {createVirtualClock} from '../../dev/standIns/virtualClock';
import {deliveryState} from '../../src/matching/matchState';
import {loadIdentity} from '../../src/storage/identityStorage';
import {readMessages} from '../../src/storage/messageStorage';
import {createTestCrypto} from './testCrypto';

const MORNING = Date.parse('2030-05-14T09:00:00Z');
// Enough for the dwell, a failed dial or two and a slow exchange.
const TIME_TO_MEET = 45 * SECOND;

const LIKE_MINDED = {tags: ['ai', 'speaker'], interests: ['Health', 'Running']};
const IPHONE = {hardware: {platform: 'ios'}};

// One person's real radio and storage on a simulated phone, with no screens.
const addPerson = async (
  {air, clock, seed},
  name,
  {hardware, ...traits} = {},
) => {
  const phone = createSimulatedPhone({air, clock, ...hardware});
  const person = {
    name,
    phone,
    decrypted: [],
    status: null,
    room: {heardCount: 0, people: []},
    errors: [],
    receipts: [],
    beacons: [],
  };
  const crypto = createTestCrypto(`${seed} ${name}`, plaintext =>
    person.decrypted.push(plaintext),
  );
  let settings = radioSettings({
    name,
    ...LIKE_MINDED,
    email: `${name.toLowerCase()}@example.com`,
    ...traits,
  });
  let keysInRange = [];

  const listener = {
    statusChanged: status => (person.status = status),
    roomChanged: room => (person.room = room),
    rangeChanged: keys => (keysInRange = keys),
    beaconHeard: beacon => person.beacons.push(beacon),
    pairCounted: receipt => person.receipts.push(receipt),
    failed: error => person.errors.push(error),
  };

  const restart = async () => {
    keysInRange = [];
    Object.assign(
      person,
      await openBareRadio({services: {...phone.launch(), crypto}, listener}),
    );
    person.key = (await loadIdentity(person.records, crypto)).ownKey;
    person.radio.configure(settings);
  };

  const configure = changes => {
    settings = {...settings, ...changes};
    person.radio.configure(settings);
  };

  const matchWith = other =>
    person.radio.matches().find(({peerKey}) => peerKey === other.key);

  const messagesWith = async other => {
    const match = matchWith(other);
    const messages = await readMessages(person.records, other.key, {
      from: 0,
      to: match?.messageCount ?? 0,
    });
    return messages.map(message => ({
      ...message,
      state: deliveryState(match, message),
    }));
  };

  await restart();
  return Object.assign(person, {
    restart,
    configure,
    matchWith,
    messagesWith,
    hasInRange: other => keysInRange.includes(other.key),
    advertisedId: () => phone.device.advert?.id,
    hasDecrypted: text =>
      person.decrypted.some(plaintext => plaintext.includes(text)),
    send: (other, text) => person.radio.sendMessage(other.key, text),
    textsWith: async other => (await messagesWith(other)).map(({body}) => body),
    statesWith: async other =>
      (await messagesWith(other)).map(({state}) => state),
    editProfile: fields =>
      configure({profile: {...settings.profile, ...fields}}),
    setTags: (labels, expiresAt = Infinity) =>
      configure({tags: labels.map(label => ({label, expiresAt}))}),
    setOnScreen: isOnScreen => {
      phone.setOnScreen(isOnScreen);
      configure({isOnScreen});
    },
  });
};

const createRadioRoom = (seed = 1) => {
  const clock = createVirtualClock(MORNING);
  const captured = [];
  const air = createAir({clock, seed, record: bytes => captured.push(bytes)});
  const add = (name, traits) => addPerson({air, clock, seed}, name, traits);
  const settle = () => clock.advance(TIME_TO_MEET);
  return {
    air,
    clock,
    captured,
    settle,
    wait: clock.advance,
    add,
    addGuests: (count, traits) =>
      Promise.all(
        Array.from({length: count}, (_, number) =>
          add(`Guest${number}`, traits),
        ),
      ),
    leave: person => {
      person.phone.setInRoom(false);
      return settle();
    },
    enter: person => {
      person.phone.setInRoom(true);
      return settle();
    },
    // Has Earshot on screen for a while, and then locks the phone.
    glance: async (person, duration) => {
      person.setOnScreen(true);
      await clock.advance(duration);
      person.setOnScreen(false);
    },
    // Skips a long time at once, and lets the phones notice.
    skip: duration => {
      clock.jump(duration);
      return clock.advance(2 * SECOND);
    },
  };
};

const twoPhones = async ({seed, ana: anaTraits, ben: benTraits} = {}) => {
  const room = createRadioRoom(seed);
  return {
    room,
    ana: await room.add('Ana', anaTraits),
    ben: await room.add('Ben', benTraits),
  };
};

const twoPhonesMatched = async options => {
  const pair = await twoPhones(options);
  await pair.room.settle();
  return pair;
};

const openChat = async (room, asker, asked) => {
  await asker.radio.sendRequest(asked.key);
  await room.settle();
  await asked.radio.answerRequest(asker.key, true);
  await room.settle();
};

const twoPhonesChatting = async options => {
  const pair = await twoPhonesMatched(options);
  await openChat(pair.room, pair.ana, pair.ben);
  return pair;
};

// Whether one had the other in range: each value that was seen, second by second.
const rangeOver = async (duration, room, person, other) => {
  const seen = new Set();
  for (let elapsed = 0; elapsed < duration; elapsed += SECOND) {
    await room.wait(SECOND);
    seen.add(person.hasInRange(other));
  }
  return [...seen];
};

export {
  rangeOver,
  IPHONE,
  LIKE_MINDED,
  MORNING,
  TIME_TO_MEET,
  createRadioRoom,
  openChat,
  twoPhones,
  twoPhonesChatting,
  twoPhonesMatched,
};
