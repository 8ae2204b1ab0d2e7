import {Buffer} from 'buffer';
import {keyPairFrom, peerKeyOf} from '../crypto/keys';
import {KEY_BYTES} from '../crypto/primitives';
import {UnreadableStoreError} from './recordFormat';
import {hasRecord} from './records';

const PRIVATE_KEY = 'privateKey';

const createPrivateKey = async (records, crypto) => {
  const privateKey = crypto.randomBytes(KEY_BYTES).toString('hex');
  await records.write({[PRIVATE_KEY]: privateKey});
  return privateKey;
};

// A new key makes us a stranger to every match, so only an empty store gets
// one unasked.
const loadPrivateKey = async (records, crypto) => {
  const stored = await records.readOrFail(PRIVATE_KEY);
  if (stored) {
    return stored;
  }
  if ((await records.namesUnder('')).length > 0) {
    throw new UnreadableStoreError('damaged');
  }
  return createPrivateKey(records, crypto);
};

// The key pair that this account goes by on this phone. Read it before any
// other record: it also shows whether the keystore gave the right key.
const loadIdentity = async (records, crypto) => {
  const privateKey = Buffer.from(await loadPrivateKey(records, crypto), 'hex');
  const keyPair = keyPairFrom(crypto, privateKey);
  return {...keyPair, ownKey: peerKeyOf(crypto, keyPair.publicKey)};
};

const hasIdentity = ({openKeyValue}, userId) =>
  hasRecord({openKeyValue}, userId, PRIVATE_KEY);

export {createPrivateKey, hasIdentity, loadIdentity};
