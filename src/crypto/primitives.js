import {Buffer} from 'buffer';

const CIPHER = 'chacha20-poly1305';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// Node's API takes X25519 keys as DER: a fixed header, then the raw key (RFC 8410).
const PRIVATE_KEY_HEADER = Buffer.from(
  '302e020100300506032b656e04220420',
  'hex',
);
const PUBLIC_KEY_HEADER = Buffer.from('302a300506032b656e032100', 'hex');

// Builds the `crypto` service on a library with Node's crypto API:
// quick-crypto on a phone and node:crypto in tests.
const createPrimitives = library => ({
  randomBytes: length => Buffer.from(library.randomBytes(length)),

  sha256: bytes =>
    Buffer.from(library.createHash('sha256').update(bytes).digest()),

  hmac: (key, bytes) =>
    Buffer.from(library.createHmac('sha256', key).update(bytes).digest()),

  hkdf: ({secret, salt, info, length}) =>
    Buffer.from(library.hkdfSync('sha256', secret, salt, info, length)),

  x25519: (privateKey, publicKey) =>
    Buffer.from(
      library.diffieHellman({
        privateKey: library.createPrivateKey({
          key: Buffer.concat([PRIVATE_KEY_HEADER, privateKey]),
          format: 'der',
          type: 'pkcs8',
        }),
        publicKey: library.createPublicKey({
          key: Buffer.concat([PUBLIC_KEY_HEADER, publicKey]),
          format: 'der',
          type: 'spki',
        }),
      }),
    ),

  encrypt: ({key, nonce, associatedData}, plaintext) => {
    const cipher = library.createCipheriv(CIPHER, key, nonce, {
      authTagLength: TAG_BYTES,
    });
    cipher.setAAD(associatedData);
    return Buffer.concat([
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  },

  // Throws unless the ciphertext is whole and was made with this key.
  decrypt: ({key, nonce, associatedData}, ciphertext) => {
    const decipher = library.createDecipheriv(CIPHER, key, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(associatedData);
    decipher.setAuthTag(ciphertext.slice(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(ciphertext.slice(0, -TAG_BYTES)),
      decipher.final(),
    ]);
  },
});

export {KEY_BYTES, NONCE_BYTES, TAG_BYTES, createPrimitives};
