import {signUp} from './steps.js';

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

// The ways in which an account stays shut.
const tourOpening = async ({phone, shoot}) => {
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
};

export {tourOpening};
