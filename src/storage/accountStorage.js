import pLimit from 'p-limit';
import {createPrivateKey, loadIdentity} from './identityStorage';
import {openMatchStorage} from './matchStorage';
import {openRecords, wipeRecords} from './records';

// For `.catch()`. A newer store is not lost, and nor is one behind a failing keystore.
const ifLost = replace => error => {
  if (!['keyMissing', 'damaged'].includes(error.reason)) {
    throw error;
  }
  return replace();
};

// The `account` that thunks are handed: what is stored for whoever is signed
// in, and what must stop when they sign out.
const createAccountStorage = ({keystore, openKeyValue, crypto, clock, log}) => {
  const cleanUps = [];
  let userId = null;
  let records = null;
  let identity = null;
  let matches = null;

  const openOwnRecords = onDamaged =>
    openRecords({keystore, openKeyValue, crypto}, userId, onDamaged);

  const open = async (id, onDamaged) => {
    userId = id;
    records = await openOwnRecords(onDamaged);
    cleanUps.push(records.close);
    identity = await loadIdentity(records, crypto);
    matches = await openMatchStorage({records, clock});
    cleanUps.push(matches.close);
  };

  // Stops everything that was started for the account, the latest first. One
  // that fails must not leave the radio on.
  const close = async () => {
    while (cleanUps.length > 0) {
      try {
        await cleanUps.pop()();
      } catch (error) {
        log.error('A clean-up failed', error);
      }
    }
  };

  const wipe = () => wipeRecords({keystore, openKeyValue}, userId);

  const replaceLostPrivateKey = async () => {
    const stored = await openOwnRecords();
    // If this fails too, the fault is the store's key and nothing can be kept.
    await stored.readOrFail('profile');
    await loadIdentity(stored, crypto).catch(
      ifLost(() => createPrivateKey(stored, crypto)),
    );
  };

  return {
    open,
    close,
    wipe,
    // For a store that would not open. It keeps whatever can still be read.
    replaceUnreadable: () => replaceLostPrivateKey().catch(ifLost(wipe)),
    onClose: (...functions) => cleanUps.push(...functions),
    // Runs the changes to stored slices one at a time.
    serially: pLimit(1),
    userId: () => userId,
    records: () => records,
    identity: () => identity,
    matches: () => matches,
  };
};

export {createAccountStorage};
