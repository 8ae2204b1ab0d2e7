import {MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  chattingWithBen,
  matchedWithBen,
  say,
  setIntent,
  signedIn,
} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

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

describe('Radar', () => {
  it('lists the best match first', async () => {
    const {ana} = await matchedWithBen(room, {ben: {interests: []}});
    await room.addRadio('Cy');
    await room.wait(TIME_TO_MEET);

    const bands = ana.view().getAllByText(/^(Good|Excellent)$/);
    expect(bands.map(({props}) => props.children)).toEqual([
      'Excellent',
      'Good',
    ]);
  });

  it('drops the card of someone who has left', async () => {
    const {ana, ben} = await matchedWithBen(room);

    ben.phone.setInRoom(false);
    await room.wait(3 * MINUTE);

    expect(ana).toShow('No one nearby matches yet.');
  });
});

it('disables "Send request" once the match is out of range', async () => {
  const {ana, ben} = await matchedWithBen(room);
  await ana.press(/^Ben/);

  ben.phone.setInRoom(false);
  await room.wait(3 * MINUTE);

  expect(ana).toShow('Out of range');
  expect(ana.control('Send request')).toBeDisabled();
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

describe('Set intent', () => {
  const typeTag = async (text, profile) => {
    const ana = await signedIn(room, 'Ana', profile);
    await ana.press('Set intent');
    await ana.fill({'Add your own tag': text});
    return ana;
  };

  it('saves a typed tag that was not yet added', async () => {
    const ana = await typeTag(' #Rust ');

    await ana.press('Save');

    expect(ana).toShow('rust · 2 h');
  });

  it('refuses a sixth tag, and keeps its text', async () => {
    const ana = await typeTag('rust');

    await ana.press('ai', 'jobs', 'coffee', 'design', 'speaker', 'Add tag');

    expect(ana).toShow(/at most 5 tags/);
    expect(ana.field('Add your own tag')).toHaveDisplayValue('rust');
  });

  it('tells an iPhone user what a locked iPhone cannot do', async () => {
    const ana = await typeTag('', {hardware: {platform: 'ios'}});

    expect(ana).toShow(/two locked iPhones cannot find each other/);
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
