import {Buffer} from 'buffer';
import pLimit from 'p-limit';
import {KEY_BYTES} from '../crypto/primitives';
import {UserFacingError} from '../utils/userFacingError';
import {
  UnreadableStoreError,
  createRecordFormat,
  isNewerFormat,
} from './recordFormat';

// SQLite, under AsyncStorage, takes at most 999 keys in a statement.
const BATCH_SIZE = 500;
// SQLite's words for SQLITE_FULL, and the system's for ENOSPC.
const DISK_FULL = /disk is full|no space left/i;
const DAMAGED_COPY_SUFFIX = '#damaged';

const storeName = userId => `earshot-${userId}`;

const inBatches = names =>
  Array.from({length: Math.ceil(names.length / BATCH_SIZE)}, (_, index) =>
    names.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );

const loadKey = async ({keystore, keyValue, crypto}, name) => {
  const stored = await keystore.read(name);
  if (stored) {
    return Buffer.from(stored, 'base64');
  }
  // A new key would make what is stored unreadable for good.
  if ((await keyValue.getAllKeys()).length > 0) {
    throw new UnreadableStoreError('keyMissing');
  }
  const key = crypto.randomBytes(KEY_BYTES);
  await keystore.write(name, key.toString('base64'));
  return key;
};

const writeError = cause =>
  new UserFacingError(
    DISK_FULL.test(cause.message)
      ? 'Earshot could not save. Free some space on this phone and try again.'
      : 'Earshot could not save. Try again, or restart this phone.',
    {cause},
  );

// One account's named JSON records, each encrypted by itself.
// - A missing record reads as null.
// - A damaged one reads as `ifDamaged`, and `onDamaged(name, error)` hears of it once.
// - One from a later version of Earshot makes the read fail.
const openRecords = async (
  {keystore, openKeyValue, crypto},
  userId,
  onDamaged,
) => {
  const keyValue = openKeyValue(storeName(userId));
  const key = await loadKey({keystore, keyValue, crypto}, storeName(userId));
  const format = createRecordFormat({crypto, key});
  const serially = pLimit(1);
  let isClosed = false;

  const readTexts = async names => {
    const batches = await Promise.all(
      inBatches(names).map(batch => keyValue.getMany(batch)),
    );
    const texts = Object.assign({}, ...batches);
    if (Object.values(texts).some(isNewerFormat)) {
      throw new UnreadableStoreError('newer');
    }
    return names.map(name => texts[name] ?? null);
  };

  // The copy outlives the next write to that record, and shows that this
  // damage has been reported.
  const reportOnce = async (name, text, error) => {
    const copyName = name + DAMAGED_COPY_SUFFIX;
    const [copy] = await readTexts([copyName]);
    if (copy !== text) {
      onDamaged(name, error);
      await keyValue
        .setMany({[copyName]: text})
        .catch(cause => onDamaged(copyName, cause));
    }
  };

  const readMany = (names, ifDamaged = null) =>
    serially(async () => {
      const texts = await readTexts(names);
      const values = [];
      for (const [index, text] of texts.entries()) {
        try {
          values.push(text === null ? null : format.decode(names[index], text));
        } catch (error) {
          await reportOnce(names[index], text, error);
          values.push(ifDamaged);
        }
      }
      return values;
    });

  const change = async task => {
    if (isClosed) {
      throw new UserFacingError('You are signed out, so that was not saved.');
    }
    await serially(task).catch(cause => {
      throw writeError(cause);
    });
  };

  const keysUnder = async prefix =>
    (await keyValue.getAllKeys()).filter(name => name.startsWith(prefix));

  return {
    readMany,

    read: async (name, ifDamaged) => (await readMany([name], ifDamaged))[0],

    // For a record that the store is useless without. It writes nothing, since
    // the fault may lie with the key and be gone at the next launch.
    readOrFail: async name => {
      const [text] = await readTexts([name]);
      try {
        return text === null ? null : format.decode(name, text);
      } catch (cause) {
        throw new UnreadableStoreError('damaged', cause);
      }
    },

    namesUnder: async prefix =>
      (await keysUnder(prefix)).filter(
        name => !name.endsWith(DAMAGED_COPY_SUFFIX),
      ),

    // Stores all of `{name: value}`, or none of it.
    write: values => {
      const entries = Object.entries(values).map(([name, value]) => [
        name,
        format.encode(name, value),
      ]);
      return change(() => keyValue.setMany(Object.fromEntries(entries)));
    },

    removeUnder: prefix =>
      change(async () => {
        for (const batch of inBatches(await keysUnder(prefix))) {
          await keyValue.removeMany(batch);
        }
      }),

    // Resolves once the writes under way have ended.
    close: () => {
      isClosed = true;
      return serially(() => {});
    },
  };
};

const hasRecord = async ({openKeyValue}, userId, name) => {
  const texts = await openKeyValue(storeName(userId)).getMany([name]);
  return Boolean(texts[name]);
};

const wipeRecords = async ({openKeyValue, keystore}, userId) => {
  await openKeyValue(storeName(userId)).clear();
  await keystore.remove(storeName(userId));
};

// For a subject that fits in one record.
const singleRecord = (name, initialValue, ifDamaged) => ({
  initialValue,
  read: async records => (await records.read(name, ifDamaged)) ?? initialValue,
  write: (records, value) => records.write({[name]: value}),
});

export {hasRecord, openRecords, singleRecord, wipeRecords};
