import {Buffer} from 'buffer';
import {v4 as uuid} from 'uuid';
import {KEY_BYTES} from './primitives';

// A public key is the private key times the curve's base point, 9 (RFC 7748).
const BASE_POINT = Buffer.alloc(KEY_BYTES).fill(9, 0, 1);

const keyPairFrom = (crypto, privateKey) => ({
  privateKey,
  publicKey: crypto.x25519(privateKey, BASE_POINT),
});

const newKeyPair = crypto => keyPairFrom(crypto, crypto.randomBytes(KEY_BYTES));

// What one phone knows another by.
const peerKeyOf = (crypto, publicKey) =>
  crypto.sha256(publicKey).toString('hex');

const uuidFrom = bytes => uuid({random: bytes});

const newUuid = crypto => uuidFrom(crypto.randomBytes(16));

export {keyPairFrom, newKeyPair, newUuid, peerKeyOf, uuidFrom};
