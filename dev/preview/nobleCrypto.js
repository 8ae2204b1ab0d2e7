import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {x25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {Buffer} from 'buffer';

const cipher = ({key, nonce, associatedData}) =>
  chacha20poly1305(key, nonce, associatedData);

// The `crypto` service in a browser, which has no quick-crypto.
const nobleCrypto = {
  randomBytes: length => Buffer.from(randomBytes(length)),
  sha256: bytes => Buffer.from(sha256(bytes)),
  hmac: (key, bytes) => Buffer.from(hmac(sha256, key, bytes)),
  hkdf: ({secret, salt, info, length}) =>
    Buffer.from(hkdf(sha256, secret, salt, info, length)),
  x25519: (privateKey, publicKey) =>
    Buffer.from(x25519.getSharedSecret(privateKey, publicKey)),
  encrypt: (parameters, bytes) =>
    Buffer.from(cipher(parameters).encrypt(bytes)),
  decrypt: (parameters, bytes) =>
    Buffer.from(cipher(parameters).decrypt(bytes)),
};

export {nobleCrypto};
