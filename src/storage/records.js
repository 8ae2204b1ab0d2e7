import {Buffer} from 'buffer';
import pLimit from 'p-limit';
import {KEY_BYTES} from '../crypto/primitives';
import {seal, unseal} from '../crypto/sealing';
import {UserFacingError} from '../utils/userFacingError';

// A stored value is this prefix, which is the format's version, and then the
// sealed record in base64.
const FORMAT_PREFIX = '1:';
// SQLite, under AsyncStorage, takes at most 999 keys in a statement.
const BATCH_SIZE = 500;

class MissingKeyError extends Error {}

const storeName = userId => `earshot-${userId}`;

const inBatches = names =>
  Array.from({length: Math.ceil(names.length / BATCH_SIZE)}, (_, index) =>
    names.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );

const loadKey = async ({keystore, crypto}, name, keyValue) => {
  const stored = await keystore.read(name);
  if (stored) {
    return Buffer.from(stored, 'base64');
  }
  // A new key would make what is stored unreadable for good.
  if ((await keyValue.getAllKeys()).length > 0) {
    throw new MissingKeyError();
  }
  const key = crypto.randomBytes(KEY_BYTES);
  await keystore.write(name, key.toString('base64'));
  return key;
};

// One account's named JSON records, each encrypted by itself. A record that is
// missing reads as null. So does a damaged one, after `onUnreadable()`.
const openRecords = async (services, userId, onUnreadable) => {
  const {crypto, openKeyValue} = services;
  const keyValue = openKeyValue(storeName(userId));
  const key = await loadKey(services, storeName(userId), keyValue);
  const serially = pLimit(1);
  let isClosed = false;

  const encode = (name, value) =>
    FORMAT_PREFIX +
    seal(crypto, {key, label: FORMAT_PREFIX + name}, value).toString('base64');

  const decode = (name, text) => {
    if (!text.startsWith(FORMAT_PREFIX)) {
      throw new Error('Unknown format');
    }
    const sealed = Buffer.from(text.slice(FORMAT_PREFIX.length), 'base64');
    return unseal(crypto, {key, label: FORMAT_PREFIX + name}, sealed);
  };

  const decodeOrNull = (name, text) => {
    try {
      return text ? decode(name, text) : null;
    } catch {
      onUnreadable();
      return null;
    }
  };

  const readMany = names =>
    serially(async () => {
      const batches = await Promise.all(
        inBatches(names).map(batch => keyValue.getMany(batch)),
      );
      const texts = Object.assign({}, ...batches);
      return names.map(name => decodeOrNull(name, texts[name]));
    });

  const save = async task => {
    if (isClosed) {
      throw new UserFacingError('You are signed out, so that was not saved.');
    }
    try {
      await serially(task);
    } catch {
      throw new UserFacingError(
        'Earshot could not save. Free some space on this phone and try again.',
      );
    }
  };

  const namesUnder = async prefix =>
    (await keyValue.getAllKeys()).filter(name => name.startsWith(prefix));

  return {
    readMany,
    namesUnder,

    read: async name => (await readMany([name]))[0],

    // Stores all of `{name: value}`, or none of it.
    write: values => {
      const entries = Object.entries(values).map(([name, value]) => [
        name,
        encode(name, value),
      ]);
      return save(() => keyValue.setMany(Object.fromEntries(entries)));
    },

    removeUnder: prefix =>
      save(async () => {
        for (const batch of inBatches(await namesUnder(prefix))) {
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
const singleRecord = (name, initialValue) => ({
  initialValue,
  read: async records => (await records.read(name)) ?? initialValue,
  write: (records, value) => records.write({[name]: value}),
});

export {MissingKeyError, hasRecord, openRecords, singleRecord, wipeRecords};
