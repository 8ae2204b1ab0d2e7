import {SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  chattingWithBen,
  matchedWithBen,
  say,
  setIntent,
  signedIn,
} from '../support/appSteps';
import {WRONG_KEY, recordsOf, storeName} from '../support/storeFaults';

const room = appRoomForEachTest();

const damage = (phone, pattern) => {
  const records = recordsOf(phone);
  records[Object.keys(records).find(name => pattern.test(name))] = '1:broken';
};

const setStoreKey = (phone, key) => {
  phone.disk.contents.keys[storeName(phone)] = key;
};

const makeNewer = (phone, name) => {
  recordsOf(phone)[name] = recordsOf(phone)[name].replace('1:', '2:');
};

describe('a store that cannot be read', () => {
  it.each([
    ['the keystore gives the wrong key', ana => setStoreKey(ana, WRONG_KEY)],
    ['the private key is damaged', ana => damage(ana, /^privateKey/)],
    [
      'the private key is of a later format',
      ana => makeNewer(ana, 'privateKey'),
    ],
    ['another record is of a later format', ana => makeNewer(ana, 'profile')],
  ])('is left as it is when %s', async (_, spoil) => {
    const ana = await signedIn(room, 'Ana');
    spoil(ana);
    const before = {...recordsOf(ana)};

    await ana.restart();

    expect(recordsOf(ana)).toEqual(before);
  });

  it('asks for an update when it is of a later format', async () => {
    const ana = await signedIn(room, 'Ana');
    makeNewer(ana, 'privateKey');

    await ana.restart();

    expect(ana).toShow(/Update Earshot/);
  });

  it('opens whole once the keystore gives the right key', async () => {
    const {ana} = await matchedWithBen(room);
    const rightKey = ana.disk.contents.keys[storeName(ana)];
    setStoreKey(ana, WRONG_KEY);
    await ana.restart();

    setStoreKey(ana, rightKey);
    await ana.press('Try again', 'Connections');

    expect(ana).toShow('Ben');
  });

  it('opens once a failing keystore works again', async () => {
    const ana = await signedIn(room, 'Ana');
    ana.disk.faults.isKeystoreBroken = true;
    await ana.restart();

    ana.disk.faults.isKeystoreBroken = false;
    await ana.press('Try again');

    expect(ana).toHaveControl('Set intent');
  });

  it.each([
    ['gone', null],
    ['wrong for good', WRONG_KEY],
  ])('lets the user start afresh when the key is %s', async (_, key) => {
    const ana = await signedIn(room, 'Ana');
    setStoreKey(ana, key);
    await ana.restart();

    await ana.press('Start afresh', 'Erase');

    expect(ana).toShow('Permissions');
  });

  it('keeps the matches when the user replaces a damaged private key', async () => {
    const {ana} = await matchedWithBen(room);
    damage(ana, /^privateKey/);
    await ana.restart();

    await ana.press('Start afresh', 'Erase', 'Connections');

    expect(ana).toShow('Ben');
  });

  it('lets the user sign out', async () => {
    const ana = await signedIn(room, 'Ana');
    setStoreKey(ana, WRONG_KEY);
    await ana.restart();

    await ana.press('Sign out');

    expect(ana).toHaveControl('Sign in');
  });
});

describe('damaged preferences', () => {
  let ana;
  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
    damage(ana, /^preferences/);
  });

  it('keep the phone off the air, also at the launch after', async () => {
    await ana.restart();
    await ana.restart();
    await room.wait(2 * SECOND);

    expect(ana.device.advert).toBeNull();
  });

  it('lock the app', async () => {
    ana.system.answers.isOwner = false;

    await ana.restart();

    expect(ana).toShow('Earshot is locked.');
  });
});

describe('a damaged record', () => {
  const DAMAGE_NOTICE = /Some saved data was damaged/;

  const launchedWithDamagedIntent = async () => {
    const ana = await signedIn(room, 'Ana');
    await setIntent(ana);
    damage(ana, /^intent/);
    await ana.restart();
    return ana;
  };

  it('is reported', async () => {
    expect(await launchedWithDamagedIntent()).toShow(DAMAGE_NOTICE);
  });

  it('is not reported at the next launch', async () => {
    const ana = await launchedWithDamagedIntent();

    await ana.restart();

    expect(ana).not.toShow(DAMAGE_NOTICE);
  });

  it('leaves the rest of its chat readable', async () => {
    const {ana} = await chattingWithBen(room);
    await say(ana, 'First');
    await say(ana, 'Second');
    damage(ana, /message\/0$/);

    await ana.restart();
    await ana.press('Connections', /^Ben/);

    expect(ana).toShow('Second');
  });
});

it('keeps old chats readable when the Bluetooth permission is refused', async () => {
  const {ana} = await chattingWithBen(room);
  await say(ana, 'First');
  ana.system.permissions.bluetooth = 'blocked';

  await ana.restart();
  await ana.press('Connections', /^Ben/);

  expect(ana).toShow('First');
});
