import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {savePreferences} from '../../src/redux/actions/preferenceActions';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const room = headlessRoomForEachTest();

let ana;
beforeEach(async () => {
  ana = await room.addApp('Ana');
  await ana.setIntent();
  ana.setOnScreen(false);
});

const meetBen = async () => {
  const ben = await room.add('Ben');
  await room.settle();
  return ben;
};

describe('a new match', () => {
  it('is announced', async () => {
    await meetBen();

    expect(ana.notificationTitles()).toEqual(['Excellent match: Ben']);
  });

  it('joins the others of a crowd in one notification that buzzes no more', async () => {
    await Promise.all(['Ben', 'Cy', 'Di'].map(name => room.add(name)));
    await room.wait(MINUTE);

    expect(ana.notifications()).toMatchObject([
      {title: '3 new matches nearby', isQuiet: true},
    ]);
  });

  it('is not announced while the app is on screen', async () => {
    ana.setOnScreen(true);

    await meetBen();

    expect(ana.notifications()).toEqual([]);
  });

  it('is announced again when the same person matches on a new tag next day', async () => {
    const ben = await meetBen();
    await room.skip(DAY);
    ana.setOnScreen(true);

    ben.setTags(['jobs']);
    await ana.setIntent(['jobs']);
    ana.setOnScreen(false);
    await room.settle();

    expect(ana.notifications()).toMatchObject([
      {body: 'You are both open to jobs'},
    ]);
  });
});

it('shows none once they are switched off', async () => {
  await ana.dispatch(savePreferences({wantsNotifications: false}));

  await meetBen();
  await room.skip(3 * HOUR);

  expect(ana.notifications()).toEqual([]);
});

it('does not announce the end of an intent that was renewed', async () => {
  await ana.setIntent(['jobs'], 4);

  await room.skip(3 * HOUR);

  expect(ana.notificationTitles()).not.toContain('Your tags have expired');
});

it('does not announce the end of tags that a change of the clock has ended', async () => {
  ana.system.clockOffset -= HOUR;
  ana.setOnScreen(true);

  await room.skip(4 * HOUR);

  expect(ana.notifications()).toEqual([]);
});

it('says so when Bluetooth goes off in the pocket', async () => {
  ana.setBluetooth(false);
  await room.wait(SECOND);

  expect(ana.notificationTitles()).toEqual(['Earshot cannot find people']);
});

describe('a notification goes', () => {
  it('about Bluetooth, when that is back on', async () => {
    ana.setBluetooth(false);
    await room.wait(SECOND);

    ana.setBluetooth(true);
    await room.wait(SECOND);

    expect(ana.notifications()).toEqual([]);
  });

  it('about a match, when the tags that it names have expired', async () => {
    await meetBen();

    await room.skip(2 * HOUR);
    await room.settle();

    expect(ana.notificationTitles()).toEqual(['Your tags have expired']);
  });

  it('about a request, when that has expired', async () => {
    const ben = await meetBen();
    await ben.radio.sendRequest(ben.radio.matches()[0].peerKey);
    await room.settle();
    expect(ana.notificationTitles()).toContain('Ben');

    await room.skip(DAY);
    await room.settle();

    expect(ana.notificationTitles()).not.toContain('Ben');
  });

  it('when the app is opened, even if it was killed since', async () => {
    await meetBen();
    ana.kill();

    ana.setOnScreen(true);
    await ana.restart();

    expect(ana.notifications()).toEqual([]);
  });
});
