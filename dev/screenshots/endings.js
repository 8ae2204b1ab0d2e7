import {signIn, signUp} from './steps.js';

const REFUSAL = {
  status: 401,
  json: {error: 'unauthorized', message: 'Sign in again.'},
};

const makeNewer = ({disk}) => {
  disk.faults.isKeystoreBroken = false;
  const records = Object.values(disk.contents.stores).find(
    store => store.privateKey,
  );
  records.privateKey = records.privateKey.replace('1:', '2:');
};

const damage = ({disk}) => {
  Object.values(disk.contents.stores).find(
    store => store.privateKey,
  ).privateKey = '1:broken';
};

const loseTheKey = ({disk}) =>
  Promise.all(Object.keys(disk.contents.stores).map(disk.keystore.remove));

// The ways in which an account fails to open, or ends.
const tourEndings = async ({page, phone, iphone, shoot}) => {
  await signUp(phone);
  await phone.press('Settings', 'Unlock with face or fingerprint');
  await phone.change(({system}) => (system.answers.isOwner = false));
  await phone.restart();
  await phone.see('Earshot is locked.');
  await shoot('locked');

  await phone.change(({disk}) => (disk.faults.isKeystoreBroken = true));
  await phone.restart();
  await phone.see('could not open');
  await shoot('open-failed');
  await phone.press('Diagnostics');
  await shoot('diagnostics');
  await phone.press('Back');
  for (const [state, spoil, words] of [
    ['newer-format', makeNewer, 'A later version'],
    ['damaged', damage, 'It is damaged'],
    ['key-missing', loseTheKey, 'no longer has the key'],
  ]) {
    await phone.change(spoil);
    await phone.press('Try again');
    await phone.see(words);
    await shoot(state);
  }
  await phone.press('Start afresh');
  await shoot('start-afresh');

  await page.route(/\/(profile|auth\/refresh)$/, route =>
    route.fulfill(REFUSAL),
  );
  await phone.press('Erase');
  await phone.see('Your session has ended');
  await page.unrouteAll();
  await shoot('session-ended');

  await signIn(iphone, 'olga@example.com');
  await iphone.press('Settings', 'Delete account');
  await iphone.fill({'Type DELETE to confirm': 'DELETE'});
  await iphone.press('Delete my account');
  await iphone.see('has been deleted');
  await shoot('account-deleted', iphone);
};

export {tourEndings};
