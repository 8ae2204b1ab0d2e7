import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const room = headlessRoomForEachTest();

describe('a one-hour tag', () => {
  let ana;

  const putClockBack = duration => (ana.system.clockOffset -= duration);

  const isOnAir = async () => {
    const ben = await room.add('Ben', {tags: ['ai']});
    await room.settle();
    return ben.radio.matches().length > 0;
  };

  beforeEach(async () => {
    ana = await room.addApp('Ana');
    await ana.setIntent(['ai'], 1);
  });

  it('is off 20 hours after a clock that was a day fast is put right', async () => {
    putClockBack(DAY);
    await room.skip(20 * HOUR);

    expect(await isOnAir()).toBe(false);
  });

  it('stays off when that clock reaches its hour again', async () => {
    putClockBack(DAY);
    await room.skip(20 * HOUR);

    await room.skip(4 * HOUR);

    expect(await isOnAir()).toBe(false);
  });

  it('ends when the clock is put back within its hour', async () => {
    await room.skip(50 * MINUTE);

    putClockBack(30 * MINUTE);
    await room.skip(11 * MINUTE);

    expect(await isOnAir()).toBe(false);
  });

  it('ends on return from the clock settings, with no timer having fired', async () => {
    await room.skip(50 * MINUTE);

    ana.setOnScreen(false);
    putClockBack(30 * MINUTE);
    ana.setOnScreen(true);
    await room.skip(31 * MINUTE);

    expect(await isOnAir()).toBe(false);
  });

  it('ends when the clock was put back while the app was closed', async () => {
    await room.skip(50 * MINUTE);
    ana.kill();

    putClockBack(30 * MINUTE);
    await ana.restart();

    expect(await isOnAir()).toBe(false);
  });

  it('stays off once it has expired, though the clock is put back', async () => {
    await room.skip(61 * MINUTE);

    putClockBack(30 * MINUTE);
    await ana.restart();

    expect(await isOnAir()).toBe(false);
  });

  it('stays on when the phone corrects its clock by a few seconds', async () => {
    putClockBack(3 * SECOND);

    expect(await isOnAir()).toBe(true);
  });

  it('tells a user whose phone is locked why it ended early', async () => {
    ana.setOnScreen(false);

    putClockBack(DAY);
    // Alone in a pocket, the phone wakes only for its alarms.
    await room.wait(5 * MINUTE);

    expect(ana.notifications()).toMatchObject([
      {body: expect.stringContaining('clock was put back')},
    ]);
  });
});
