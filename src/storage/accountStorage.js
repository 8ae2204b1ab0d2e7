import pLimit from 'p-limit';
import {createPrivateKey, loadIdentity} from './identityStorage';
import {openMatchStorage} from './matchStorage';
import {UnreadableStoreError} from './recordFormat';
import {openRecords, wipeRecords} from './records';

// The `account` that thunks are handed: what is stored for whoever is signed
// in, and what must stop when they sign out.
const createAccountStorage = ({keystore, openKeyValue, crypto, clock}) => {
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

  // Stops everything that was started for the account, the latest first.
  const close = async () => {
    while (cleanUps.length > 0) {
      await cleanUps.pop()();
    }
  };

  const wipe = () => wipeRecords({keystore, openKeyValue}, userId);

  // For a store that would not open. If the profile can be read, only the
  // private key is lost and the rest is kept.
  const replaceUnreadable = async () => {
    try {
      const stored = await openOwnRecords();
      await stored.readOrFail('profile');
      await createPrivateKey(stored, crypto);
    } catch (error) {
      if (!(error instanceof UnreadableStoreError)) {
        throw error;
      }
      await wipe();
    }
  };

  return {
    open,
    close,
    wipe,
    replaceUnreadable,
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
