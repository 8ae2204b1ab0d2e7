import {DAY, MINUTE, SECOND} from '@earshot/contract/time';
import {twoPhonesChatting} from '../support/radioRoom';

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

  it('that shows as nothing does not hold up the next', async () => {
    const {room, ana, ben} = await twoPhonesChatting();

    await ana.send(ben, '\u200d');
    await ana.send(ben, 'Hello');
    await room.settle();

    expect(await ana.statesWith(ben)).toEqual(['failed', 'delivered']);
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
