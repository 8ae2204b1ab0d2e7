import {DAY, HOUR, MINUTE} from '@earshot/contract/time';
import {acceptRequest, sendMessage} from '../../src/redux/actions/matchActions';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const STOP_WARNING = 'Earshot may have stopped';

const room = headlessRoomForEachTest();

const lookingFromPocket = async hardware => {
  const ana = await room.addApp('Ana', hardware);
  await ana.setIntent();
  ana.setOnScreen(false);
  await room.wait(MINUTE);
  return ana;
};

describe("Android's foreground service", () => {
  it('does not run with nothing to do', async () => {
    const ana = await room.addApp('Ana');

    expect(ana.system.isServiceRunning).toBe(false);
  });

  it('starts with an intent', async () => {
    const ana = await lookingFromPocket();

    expect(ana.system.isServiceRunning).toBe(true);
  });

  it('starts when the user sends a message and locks the phone at once', async () => {
    const ana = await room.addApp('Ana');
    await ana.setIntent();
    const ben = await room.add('Ben');
    await room.settle();
    await ben.radio.sendRequest(ben.radio.matches()[0].peerKey);
    await room.settle();
    await ana.dispatch(acceptRequest(ben.key));
    await room.skip(2 * DAY);
    expect(ana.system.isServiceRunning).toBe(false);

    await ana.dispatch(sendMessage(ben.key, 'Still here?'));
    ana.setOnScreen(false);

    expect(ana.system.isServiceRunning).toBe(true);
  });

  it('stops when the last tag has expired', async () => {
    const ana = await lookingFromPocket();
    await room.add('Ben');

    await room.skip(2 * HOUR);
    await room.settle();

    expect(ana.system.isServiceRunning).toBe(false);
  });

  it('has a Stealth action that takes the phone off air', async () => {
    const ana = await lookingFromPocket();

    await ana.system.pressStealthAction();
    await room.wait(0);

    expect(ana.device.advert).toBeNull();
  });
});

describe('the warning that Earshot has stopped', () => {
  it.each(['android', 'ios'])(
    'comes on %s when the system kills the app with tags on',
    async platform => {
      const ana = await lookingFromPocket({platform});

      ana.kill();
      await room.wait(25 * MINUTE);

      expect(ana.notificationTitles()).toEqual([STOP_WARNING]);
    },
  );

  it.each(['android', 'ios'])(
    'never comes on %s while the app runs among others',
    async platform => {
      const ana = await lookingFromPocket({platform});
      await room.add('Ben', {tags: ['design'], interests: []});
      const everShown = [];
      ana.tray.shown.watch(shown => everShown.push(...shown));

      await room.wait(30 * MINUTE);

      expect(everShown).toEqual([]);
    },
  );

  it('does not come on an Android phone that is alone in a pocket', async () => {
    const ana = await lookingFromPocket({platform: 'android'});

    await room.wait(30 * MINUTE);

    expect(ana.notificationTitles()).toEqual([]);
  });

  it('does not come after the user chose stealth', async () => {
    const ana = await lookingFromPocket();

    await ana.system.pressStealthAction();
    await room.wait(HOUR);

    expect(ana.notifications()).toEqual([]);
  });

  it('goes when iOS brings the app back', async () => {
    const ana = await lookingFromPocket({platform: 'ios'});
    ana.kill();
    await room.wait(HOUR);

    await ana.restart();

    expect(ana.notifications()).toEqual([]);
  });
});

it('an iPhone that evicted the app still announces a new match', async () => {
  const ana = await lookingFromPocket({platform: 'ios'});
  ana.evict(ana.relaunch);

  await room.add('Ben');
  await room.wait(2 * MINUTE);

  expect(ana.notificationTitles()).toEqual(['Excellent match: Ben']);
});

describe('when Android starts the killed app only to show a notification', () => {
  const startUnseenAfter = async time => {
    const ana = await lookingFromPocket();
    ana.kill();
    await room.wait(time);
    await ana.restart();
    await room.settle();
    return ana;
  };

  it('nothing goes on air', async () => {
    const ana = await startUnseenAfter(HOUR);

    expect(ana.device.advert).toBeNull();
  });

  it.each([STOP_WARNING, 'Your tags have expired'])(
    '"%s" stays',
    async title => {
      const ana = await startUnseenAfter(2 * HOUR);

      expect(ana.notificationTitles()).toContain(title);
    },
  );
});
