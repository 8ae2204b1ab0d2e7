import {Buffer} from 'buffer';
import {seal, unseal} from '../crypto/sealing';

// A stored value is the format's version, a colon, and the sealed record in base64.
const VERSION = 1;
const PREFIX = `${VERSION}:`;

// The store cannot be used as it is, and nothing in it has been changed.
// `reason` is 'keyMissing', 'damaged' or 'newer'.
class UnreadableStoreError extends Error {
  constructor(reason, cause) {
    super(`The store is unreadable (${reason})`);
    this.reason = reason;
    this.cause = cause;
  }
}

const isNewerFormat = text => Number(/^(\d+):/.exec(text)?.[1] ?? 0) > VERSION;

// A record is sealed under its name, so it cannot be moved to another.
const createRecordFormat = ({crypto, key}) => ({
  encode: (name, value) =>
    PREFIX +
    seal(crypto, {key, label: PREFIX + name}, value).toString('base64'),

  decode: (name, text) =>
    unseal(
      crypto,
      {key, label: PREFIX + name},
      Buffer.from(text.slice(PREFIX.length), 'base64'),
    ),
});

export {UnreadableStoreError, createRecordFormat, isNewerFormat};
