import {MINUTE} from '@earshot/contract/time';
import {createDisk} from '../../dev/standIns/disk';
import {createVirtualClock} from '../../dev/standIns/virtualClock';
import {deliveryState} from '../../src/matching/matchState';
import {ownMessage, receivedMessage} from '../../src/shapes';
import {openMatchStorage} from '../../src/storage/matchStorage';
import {openRecords} from '../../src/storage/records';
import {twoPhonesChatting} from '../support/radioRoom';
import {createTestCrypto} from '../support/testCrypto';

const crypto = createTestCrypto();
const keyOf = number => String(number).padStart(64, '0');
const BEN = keyOf(0);
const DAMAGED = '1:broken';

let clock, disk, matches, stored;

const restart = async () => {
  await matches?.close();
  const records = await openRecords({...disk, crypto}, 'ana', () => {});
  matches = await openMatchStorage({records, clock});
};

const addChat = peerKey =>
  matches.changeOrAdd({peerKey, publicKey: ''}, match =>
    Object.assign(match, {id: 'match', request: {state: 'accepted'}}),
  );

const receive = id =>
  matches.addMessage(BEN, receivedMessage({id, body: id, age: 0}, 0));

beforeEach(async () => {
  clock = createVirtualClock(0);
  disk = createDisk();
  await restart();
  stored = disk.contents.stores['earshot-ana'];
  await addChat(BEN);
});

it('stores a message once when the peer sends it again', async () => {
  await receive('first');

  await receive('first');

  expect(matches.get(BEN).messageCount).toBe(1);
});

describe('with 200 matches', () => {
  beforeEach(async () => {
    for (let number = 1; number < 200; number += 1) {
      await addChat(keyOf(number));
    }
  });

  it('rewrites one page of the index for a new match', async () => {
    const before = {...stored};

    await addChat(keyOf(200));

    expect(
      Object.keys(stored).filter(name => stored[name] !== before[name]),
    ).toEqual(['matchIndex', `match/${keyOf(200)}`, 'matchIndex/8']);
  });

  it.each(['matchIndex', 'matchIndex/3'])(
    'loses none when %s is damaged',
    async name => {
      stored[name] = DAMAGED;
      await restart();
      await addChat(keyOf(200));

      await restart();

      expect(matches.all()).toHaveLength(201);
    },
  );

  it('keeps a match that takes the place of a removed one', async () => {
    await matches.remove(keyOf(30));
    await addChat(keyOf(200));

    await restart();

    expect(matches.all()).toHaveLength(200);
  });
});

describe('after a damaged match record', () => {
  const damageAndMatchAgain = async () => {
    stored[`match/${BEN}`] = DAMAGED;
    await restart();
    await addChat(BEN);
  };

  it('shows the history when the two meet again', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    await ben.send(ana, 'By the door');
    await room.settle();
    const [onAnasDisk] = Object.values(ana.phone.disk.contents.stores);
    onAnasDisk[`match/${ben.key}`] = DAMAGED;

    await ana.restart();
    await room.wait(2 * MINUTE);

    expect(await ana.textsWith(ben)).toEqual(['By the door']);
  });

  it('puts a new message after a long history that has a gap', async () => {
    for (let number = 0; number < 25; number += 1) {
      await receive(`old ${number}`);
    }
    stored[`chat/${BEN}/message/0`] = DAMAGED;
    await damageAndMatchAgain();

    expect(await receive('new')).toMatchObject({position: 25});
  });

  it('does not claim that a queued message was delivered', async () => {
    const message = await matches.addMessage(
      BEN,
      ownMessage({id: 'own', body: 'Hello'}, 0),
    );

    await damageAndMatchAgain();

    expect(deliveryState(matches.get(BEN), message)).toBe('unknown');
  });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    await receive('first');
    disk.faults.isFull = true;
  });

  const freeSpaceAndRestart = async () => {
    disk.faults.isFull = false;
    await clock.advance(MINUTE);
    await restart();
  };

  it('blocks at once', async () => {
    await matches.block(BEN);

    expect(matches.isBlocked(BEN)).toBe(true);
  });

  it('stores the block once there is space', async () => {
    await matches.block(BEN);

    await freeSpaceAndRestart();

    expect(matches.get(BEN)).toMatchObject({isBlocked: true, request: null});
  });

  it('lifts no block', async () => {
    await matches.block(BEN);

    await expect(matches.unblock(BEN)).rejects.toThrow('could not save');
    expect(matches.isBlocked(BEN)).toBe(true);
  });

  it('frees the space of a removed match', async () => {
    await matches.remove(BEN);

    expect(Object.keys(stored).filter(name => name.includes(BEN))).toEqual([]);
  });

  it('stores the removal once there is space', async () => {
    await matches.remove(BEN);

    await freeSpaceAndRestart();

    expect(matches.isBlocked(BEN)).toBe(true);
  });
});
