import {HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {conditions} from '../../dev/air/conditions';
import {twoPhonesChatting} from '../support/radioRoom';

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
    await room.wait(4 * conditions.packetTime);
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
      await room.wait(packets * conditions.packetTime);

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
