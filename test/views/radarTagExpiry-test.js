import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {setIntent, signedIn} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

describe('a one-hour tag', () => {
  let ana;
  const putClockBack = duration => (ana.system.clockOffset -= duration);

  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
    await setIntent(ana, ['ai', '1 h']);
  });

  it('does not come back on air when a clock put back a day reaches its hour again', async () => {
    putClockBack(DAY);
    await room.skip(20 * HOUR);
    await room.skip(4 * HOUR);

    const ben = await room.addRadio('Ben', {tags: ['ai']});
    await room.wait(TIME_TO_MEET);

    expect(ben.radio.matches()).toEqual([]);
  });

  it('ends, with the reason, when the clock is put back within its hour', async () => {
    await room.skip(50 * MINUTE);

    putClockBack(30 * MINUTE);
    await room.skip(MINUTE);

    expect(ana).toShow(/clock was put back, so your tags are off/);
    expect(ana).toHaveControl('Choose tags');
  });

  it('ends when the clock was put back while the app was closed', async () => {
    await room.skip(50 * MINUTE);

    putClockBack(30 * MINUTE);
    await ana.restart();

    expect(ana).toHaveControl('Choose tags');
  });

  it('stays off once it has expired, though the clock is put back', async () => {
    await room.skip(61 * MINUTE);

    putClockBack(30 * MINUTE);
    await ana.restart();

    expect(ana).toHaveControl('Choose tags');
  });

  it('stays on when the phone corrects its clock by a few seconds', async () => {
    putClockBack(3 * SECOND);
    await ana.restart();

    expect(ana).toShow('Scanning');
  });
});
