import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {openChat, twoPhonesChatting} from '../support/radioRoom';

const PACKET_TIME = 30;

const waitUntil = async (room, isDone) => {
  while (!isDone()) {
    await room.wait(1);
  }
};

// The receiver stores the message, and walks off before its acknowledgement.
const loseTheAcknowledgement = async ({room, ana, ben}) => {
  await ana.send(ben, 'Hello');
  await waitUntil(room, () => ben.matchWith(ana).messageCount === 1);
  await room.leave(ben);
};

describe('a message', () => {
  it('is delivered once the peer has stored it', async () => {
    const {room, ana, ben} = await twoPhonesChatting();

    await ana.send(ben, 'Hello');
    await room.wait(2 * SECOND);

    expect(await ana.statesWith(ben)).toEqual(['delivered']);
  });

  it('is queued while the peer is away', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    await room.leave(ben);

    await ana.send(ben, 'Hello');
    await room.settle();

    expect(await ana.statesWith(ben)).toEqual(['queued']);
  });

  it('is only sent until its acknowledgement arrives', async () => {
    const pair = await twoPhonesChatting();

    await loseTheAcknowledgement(pair);

    expect(await pair.ana.statesWith(pair.ben)).toEqual(['sent']);
  });

  it('shows when it was written, not when it arrived', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    await room.leave(ben);
    const writtenAt = room.clock.now();
    await ana.send(ben, 'Hello');
    await room.wait(10 * MINUTE);

    await room.enter(ben);

    const [{sentAt}] = await ben.messagesWith(ana);
    expect(sentAt - writtenAt).toBeLessThan(2 * SECOND);
  });

  it('of 1,000 emoji crosses a 23-byte MTU whole', async () => {
    const {room, ana, ben} = await twoPhonesChatting({
      ana: {hardware: {fixedMtu: 23}},
    });

    await ana.send(ben, '🎉'.repeat(1000));
    await room.settle();

    expect(await ben.textsWith(ana)).toEqual(['🎉'.repeat(1000)]);
  });

  it('reaches a match who is heard at -92 dBm', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    ana.phone.device.fixedRssi = -92;
    await room.wait(5 * MINUTE);

    await ana.send(ben, 'Hello');
    await room.settle();

    expect(await ben.textsWith(ana)).toEqual(['Hello']);
  });

  it('is refused when 200 are already waiting', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    await room.leave(ben);
    await Promise.all(Array.from({length: 200}, () => ana.send(ben, 'Hello')));

    await expect(ana.send(ben, 'One more')).rejects.toThrow(
      '200 messages are already waiting',
    );
  });
});

describe('after 24 hours', () => {
  const failedMessage = async () => {
    const pair = await twoPhonesChatting();
    await pair.room.leave(pair.ben);
    await pair.ana.send(pair.ben, 'Too late');
    await pair.room.skip(DAY);
    return pair;
  };

  it('a queued message has failed', async () => {
    const {ana, ben} = await failedMessage();

    expect(await ana.statesWith(ben)).toEqual(['failed']);
  });

  it('a failed message is left out, and later ones arrive', async () => {
    const {room, ana, ben} = await failedMessage();
    await ana.send(ben, 'In time');

    await room.enter(ben);

    expect(await ben.textsWith(ana)).toEqual(['In time']);
  });

  it('a failed message stays failed when the peer is back', async () => {
    const {room, ana, ben} = await failedMessage();

    await room.enter(ben);

    expect(await ana.statesWith(ben)).toEqual(['failed']);
  });

  it('a failed message can be sent again', async () => {
    const {room, ana, ben} = await failedMessage();

    await ana.radio.sendAgain(ben.key, 0);
    await room.enter(ben);

    expect(await ben.textsWith(ana)).toEqual(['Too late']);
  });

  describe('when only the acknowledgement was lost', () => {
    let room, ana, ben;
    beforeEach(async () => {
      ({room, ana, ben} = await twoPhonesChatting());
      await loseTheAcknowledgement({room, ana, ben});
      await room.skip(DAY);
    });

    it('a late one still makes the message delivered', async () => {
      await room.enter(ben);

      expect(await ana.statesWith(ben)).toEqual(['delivered']);
    });

    it('sending it again does not show it twice', async () => {
      await ana.radio.sendAgain(ben.key, 0);
      await room.enter(ben);

      expect(await ben.textsWith(ana)).toEqual(['Hello']);
    });
  });
});

describe('every message arrives once, in order', () => {
  const TEXTS = ['One', 'Two', 'Three'];
  let room, ana, ben;
  const sendAll = () => Promise.all(TEXTS.map(text => ana.send(ben, text)));
  beforeEach(async () => {
    ({room, ana, ben} = await twoPhonesChatting({
      ana: {hardware: {fixedMtu: 185}},
    }));
  });

  it('when two people drift apart in mid-chat and meet again', async () => {
    await sendAll();
    await room.wait(4 * PACKET_TIME);
    await room.leave(ben);

    await room.enter(ben);

    expect(await ben.textsWith(ana)).toEqual(TEXTS);
  });

  it('when the peer has used up the ids it told us, and no one has tags', async () => {
    ana.setTags([]);
    ben.setTags([]);
    await room.leave(ben);
    await sendAll();
    await room.wait(2 * HOUR);

    await room.enter(ben);

    expect(await ben.textsWith(ana)).toEqual(TEXTS);
  });

  it.each(['ana', 'ben'])(
    'when %s restarts while the other holds the old link',
    async who => {
      await {ana, ben}[who].restart();

      await sendAll();
      await room.settle();

      expect(await ben.textsWith(ana)).toEqual(TEXTS);
    },
  );

  it.each([1, 2, 3, 4, 5])(
    'when the receiver is killed %d packets in',
    async packets => {
      await sendAll();
      await room.wait(packets * PACKET_TIME);

      await ben.restart();
      await room.settle();

      expect(await ben.textsWith(ana)).toEqual(TEXTS);
    },
  );

  it('when the receiver is killed between storing and acknowledging', async () => {
    ben.phone.disk.faults.afterWrite = ben.phone.kill;
    await sendAll();
    await room.wait(SECOND);

    ben.phone.disk.faults.afterWrite = null;
    await ben.restart();
    await room.settle();

    expect(await ben.textsWith(ana)).toEqual(TEXTS);
  });

  it.each([5, -5])(
    'when a clock jumps by %d hours in mid-chat',
    async hours => {
      await ana.send(ben, 'One');
      ana.phone.system.clockOffset = hours * HOUR;
      await room.leave(ben);
      await ana.send(ben, 'Two');
      await ana.send(ben, 'Three');

      await room.enter(ben);

      expect(await ben.textsWith(ana)).toEqual(TEXTS);
    },
  );

  it('when Bluetooth is switched off and on', async () => {
    await sendAll();
    ana.phone.setBluetooth(false);
    await room.settle();

    ana.phone.setBluetooth(true);
    await room.settle();

    expect(await ben.textsWith(ana)).toEqual(TEXTS);
  });

  it("when the receiver's disk was full for a while", async () => {
    ben.phone.disk.faults.isFull = true;
    await sendAll();
    await room.settle();

    ben.phone.disk.faults.isFull = false;
    await room.wait(2 * MINUTE);

    expect(await ben.textsWith(ana)).toEqual(TEXTS);
  });
});

describe('damage', () => {
  it('acknowledges nothing that could not be stored', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    ben.phone.disk.faults.isFull = true;

    await ana.send(ben, 'Hello');
    await room.settle();

    expect(await ana.statesWith(ben)).toEqual(['sent']);
  });

  it('to one queued message does not hold up the next', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    await room.leave(ben);
    await ana.send(ben, 'Damaged');
    await ana.send(ben, 'Whole');
    await ana.records.removeUnder(`chat/${ben.key}/message/0`);

    await room.enter(ben);

    expect(await ben.textsWith(ana)).toEqual(['Whole']);
  });
});

describe("a chat's link", () => {
  it('closes after a minute of silence', async () => {
    const {room, ana} = await twoPhonesChatting();

    await room.wait(MINUTE);

    expect(ana.phone.device.connections.size).toBe(0);
  });

  it.each([1, 2, 3, 4, 5, 6])(
    'is the only one left when both dial at once (seed %d)',
    async seed => {
      const {room, ana, ben} = await twoPhonesChatting({seed});
      await room.wait(2 * MINUTE);

      await Promise.all([ana.send(ben, 'Hi Ben'), ben.send(ana, 'Hi Ana')]);
      await room.wait(20 * SECOND);

      expect(ana.phone.device.connections.size).toBe(1);
    },
  );

  it('gives up its slot when more chats are going on than a phone can hold', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    const others = await Promise.all(
      ['Cy', 'Di', 'Ed', 'Flo', 'Gus'].map(name => room.add(name)),
    );
    await room.settle();
    for (const other of others) {
      await openChat(room, ana, other);
    }

    await Promise.all([ben, ...others].map(other => ana.send(other, 'Hello')));
    await room.wait(30 * SECOND);

    expect(
      [ben, ...others].map(other => other.matchWith(ana).messageCount),
    ).toEqual([1, 1, 1, 1, 1, 1]);
  });
});
