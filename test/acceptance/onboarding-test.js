import {MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  passAgeGate,
  setIntent,
  signIn,
  signUp,
  signedIn,
} from '../support/appSteps';

const room = appRoomForEachTest();

it('check 1: a birth date 17 years ago blocks sign-up with the age message', async () => {
  const phone = await room.addPhone('Ana');

  await phone.fill({Day: '14', Month: '5', Year: '2013'});
  await phone.press('Continue');

  expect(phone).toShow('You must be 18 or older to use Earshot.');
  expect(phone).not.toHaveControl('Create account');
});

it('check 2: a tag for 1 hour is gone from Radar after 61 minutes', async () => {
  const ana = await signedIn(room, 'Ana');
  await setIntent(ana, ['ai', '1 h']);
  expect(ana).toShow('ai');
  expect(ana).toShow('1 h left');

  await room.wait(61 * MINUTE);

  expect(ana).not.toShow('ai');
  expect(ana).toShow('What are you open to?');
});

it('check 11: deleting the account in Settings returns to Welcome, and the old credentials fail', async () => {
  const ana = await signedIn(room, 'Ana');

  await ana.press('Settings', 'Delete account');
  await ana.fill({'Type DELETE to confirm': 'DELETE'});
  await ana.press('Delete my account');
  expect(ana).toShow('When were you born?');

  await passAgeGate(ana);
  await signIn(ana);
  expect(ana).toShow(/password is wrong/);
});

it('check 12: with the permission denied, Radar links to settings and no scan runs', async () => {
  const ana = await room.addPhone('Ana');
  ana.system.answers.bluetooth = 'blocked';
  await signUp(ana);
  await setIntent(ana);
  await room.wait(MINUTE);

  expect(ana).toShow(/without the Bluetooth permission/);
  await ana.press('Open settings');
  expect(ana.system.log).toContainEqual({openedSettings: 'app'});
  expect(ana.device.scanStarts).toEqual([]);
});
