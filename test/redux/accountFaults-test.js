import {MINUTE} from '@earshot/contract/time';
import {startAfresh} from '../../src/redux/actions/accountActions';
import {attempt} from '../../src/redux/actions/errorActions';
import {saveProfile} from '../../src/redux/actions/profileActions';
import {
  deleteAccount,
  restoreSession,
  signIn,
  signOut,
  signUp,
} from '../../src/redux/actions/sessionActions';
import {selectPreferences} from '../../src/redux/reducers/preferenceReducer';
import {selectProfile} from '../../src/redux/reducers/profileReducer';
import {selectSessionStatus} from '../../src/redux/reducers/sessionReducer';
import {signupForm} from '../server/support/client';
import {headlessRoomForEachTest, storedNames} from '../support/headlessRoom';
import {WRONG_KEY, recordsOf, storeName} from '../support/storeFaults';
import {answerWith} from '../support/testInternet';

const room = headlessRoomForEachTest();

describe('a sign-out in which one clean-up fails', () => {
  let ana;
  beforeEach(async () => {
    ana = await room.addApp('Ana');
    ana.tray.service.cancelAll = async () => {
      throw new Error('The notification service is away');
    };
    await ana.restart();
    await ana.setIntent();
    await room.wait(5000);
    await ana.dispatch(attempt(signOut()));
  });

  it('stops the radio', () => {
    expect(ana.device.advert).toBeNull();
  });

  it('does not let the next launch in', async () => {
    await ana.restart();

    expect(ana.select(selectSessionStatus)).toBe('signedOut');
  });
});

it('does not claim a sign-out that the keystore refused', async () => {
  const ana = await room.addApp('Ana');
  ana.disk.faults.isKeystoreBroken = true;

  await ana.dispatch(signOut());

  expect(ana.select(selectSessionStatus)).toBe('openFailed');
});

it('keeps a private key that can be read again by the time of Start afresh', async () => {
  const ana = await room.addApp('Ana');
  await ana.setOnline(true);
  const {keys} = ana.disk.contents;
  const rightKey = keys[storeName(ana)];
  const {privateKey} = recordsOf(ana);
  keys[storeName(ana)] = WRONG_KEY;
  await ana.restart();

  keys[storeName(ana)] = rightKey;
  await ana.dispatch(startAfresh());

  expect(recordsOf(ana).privateKey).toBe(privateKey);
});

it('opens on Try again after a first sign-in on a full disk', async () => {
  const phone = await room.addPhone('Ana');
  phone.disk.faults.isFull = true;
  await phone.dispatch(signUp(signupForm()));

  phone.disk.faults.isFull = false;
  await phone.dispatch(restoreSession());

  expect(phone.select(selectSessionStatus)).toBe('signedIn');
});

it('fails closed when the preferences are cut to nothing', async () => {
  const ana = await room.addApp('Ana');
  recordsOf(ana).preferences = '';

  await ana.restart();

  expect(ana.select(selectPreferences).locksApp).toBe(true);
});

it('gives a restored server the whole profile when an edit is waiting', async () => {
  const ana = await room.addApp('Ana');
  await room.server.query(
    "UPDATE profiles SET display_name = 'Old', last_edits = '{}', updated_at = '2020-01-01'",
  );
  await room.clock.jump(MINUTE);
  await ana.dispatch(
    saveProfile({...ana.select(selectProfile), headline: 'In the outage'}),
  );

  await ana.sync();

  expect(ana.select(selectProfile).displayName).toBe('Ana');
});

it.each([404, 429])(
  "does not blame the user's internet for a proxy's %d",
  async status => {
    const phone = await room.addPhone('Ana');
    room.internet.intercept = answerWith(status, '<html>nginx</html>');

    await expect(phone.dispatch(signIn(signupForm()))).rejects.toThrow(
      'The server is not answering',
    );
  },
);

it('wipes the phone when only the answer to a deletion is lost', async () => {
  const ana = await room.addApp('Ana');
  await ana.setOnline(true);
  room.internet.intercept = async ({pass}) => {
    room.internet.intercept = null;
    await pass();
    throw new TypeError('Network request failed');
  };

  await ana.dispatch(attempt(deleteAccount()));
  await room.clock.jump(5 * MINUTE);
  await room.internet.whenQuiet();

  expect(storedNames(ana)).toEqual([]);
});
