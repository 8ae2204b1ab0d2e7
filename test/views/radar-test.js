import {MINUTE, SECOND} from '@earshot/contract/time';
import {AccessibilityInfo} from 'react-native';
import {appRoomForEachTest} from '../support/appRoom';
import {
  chattingWithBen,
  matchedWithBen,
  say,
  setIntent,
  signedIn,
} from '../support/appSteps';

const room = appRoomForEachTest();

const takePermissionBack = async phone => {
  await phone.setOnScreen(false);
  phone.system.permissions.bluetooth = 'blocked';
  await phone.setOnScreen(true);
};

describe('Radar names the cause and leads to the cure', () => {
  it.each([
    [
      'Bluetooth off',
      phone => phone.setBluetooth(false),
      'Turn on Bluetooth',
      'bluetooth',
    ],
    [
      'Location is off',
      phone => (phone.device.isLocationOn = false),
      'Turn on Location',
      'location',
    ],
    ['No permission', takePermissionBack, 'Open settings', 'app'],
    [
      'The scan failed',
      phone => (phone.device.scanError = 'failed'),
      'Open Bluetooth settings',
      'bluetooth',
    ],
    [
      /cannot announce itself/,
      phone => (phone.device.canAdvertise = false),
      'Open Bluetooth settings',
      'bluetooth',
    ],
  ])('%s', async (cause, breakIt, action, page) => {
    const ana = await signedIn(room, 'Ana');
    await breakIt(ana);
    await room.wait(3 * SECOND);

    await ana.press(action);

    expect(ana).toShow(cause);
    expect(ana.system.log).toContainEqual({openedSettings: page});
  });
});

describe('the status card', () => {
  const isMoving = phone => phone.view().queryByTestId('ripple') !== null;

  it('does not say "Scanning" with no tags on', async () => {
    const ana = await signedIn(room, 'Ana');

    expect(ana).toShow('No tags on');
    expect(ana).not.toShow('Scanning');
  });

  it('has one countdown for all the tags', async () => {
    const ana = await signedIn(room, 'Ana');
    await setIntent(ana);

    await room.skip(30 * MINUTE);

    expect(ana.texts().filter(text => /min/.test(text))).toEqual([
      '1 h 30 min left',
    ]);
  });

  it('moves its rings only while it scans', async () => {
    const ana = await signedIn(room, 'Ana');
    expect(isMoving(ana)).toBe(false);

    await setIntent(ana);

    expect(isMoving(ana)).toBe(true);
  });

  it('keeps them still on a phone that asks for less motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    const ana = await signedIn(room, 'Ana');

    await setIntent(ana);

    expect(isMoving(ana)).toBe(false);
  });
});

describe('stealth', () => {
  it('is read from storage before the radio starts', async () => {
    const ana = await signedIn(room, 'Ana');
    await setIntent(ana);
    await ana.press('Stealth');

    await ana.restart();
    await room.wait(MINUTE);

    expect(room.captured).toEqual([]);
  });

  it('still shows the tags and their time', async () => {
    const ana = await signedIn(room, 'Ana');
    await setIntent(ana);

    await ana.press('Stealth');

    expect(ana).toShow('speaker');
    expect(ana).toShow('2 h left');
  });

  it('hides the phone even when the disk is full', async () => {
    const {ana} = await matchedWithBen(room);
    ana.disk.faults.isFull = true;

    await ana.press('Stealth');

    expect(ana.device.advert).toBeNull();
  });

  it('says how many messages are waiting', async () => {
    const {ana} = await chattingWithBen(room);
    await say(ana, 'One');
    await say(ana, 'Two');

    await ana.press('Back', 'Radar', 'Stealth');

    expect(ana).toShow('2 messages will go when you are visible again.');
  });
});

describe('the ad banner', () => {
  it.each(['Radar', 'Connections'])(
    'shows on %s, and is given only the consent',
    async tab => {
      const ana = await signedIn(room, 'Ana');

      await ana.press(tab);

      expect(ana).toShow('Ad {"hasConsent":false}');
    },
  );

  it('is told of a consent given in Settings', async () => {
    const ana = await signedIn(room, 'Ana');

    await ana.press('Settings', 'Ad consent');
    await ana.restart();

    expect(ana).toShow('Ad {"hasConsent":true}');
  });

  it('does not render in Chat, not even underneath it', async () => {
    const {ana} = await chattingWithBen(room);

    await ana.press('Back', 'Connections', /^Ben/);

    expect(
      ana.view().queryAllByText(/^Ad \{/, {includeHiddenElements: true}),
    ).toEqual([]);
  });
});
