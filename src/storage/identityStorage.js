import {Buffer} from 'buffer';
import {keyPairFrom, peerKeyOf} from '../crypto/keys';
import {KEY_BYTES} from '../crypto/primitives';
import {hasRecord, singleRecord} from './records';

const PRIVATE_KEY = 'privateKey';
const storedPrivateKey = singleRecord(PRIVATE_KEY, null);
const storedEphemeralIds = singleRecord('ephemeralIds', []);

// The key pair that this account goes by on this phone, made on first use.
const loadIdentity = async (records, crypto) => {
  let privateKey = await storedPrivateKey.read(records);
  if (!privateKey) {
    privateKey = crypto.randomBytes(KEY_BYTES).toString('hex');
    await storedPrivateKey.write(records, privateKey);
  }
  const keyPair = keyPairFrom(crypto, Buffer.from(privateKey, 'hex'));
  return {...keyPair, ownKey: peerKeyOf(crypto, keyPair.publicKey)};
};

const hasIdentity = (services, userId) =>
  hasRecord(services, userId, PRIVATE_KEY);

export {hasIdentity, loadIdentity, storedEphemeralIds};
