import {Buffer} from 'buffer';
import {NONCE_BYTES} from './primitives';

// Encrypts a JSON value under a random nonce. It opens only under the same
// label, so it cannot be moved to another record or sent back to its sender.
const seal = (crypto, {key, label}, value) => {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const ciphertext = crypto.encrypt(
    {key, nonce, associatedData: Buffer.from(label)},
    Buffer.from(JSON.stringify(value)),
  );
  return Buffer.concat([nonce, ciphertext]);
};

const unseal = (crypto, {key, label}, sealed) => {
  const nonce = sealed.slice(0, NONCE_BYTES);
  const plaintext = crypto.decrypt(
    {key, nonce, associatedData: Buffer.from(label)},
    sealed.slice(NONCE_BYTES),
  );
  return JSON.parse(plaintext.toString());
};

export {seal, unseal};
