import {memoize} from 'es-toolkit/function';
import nodeCrypto from 'node:crypto';
import {createChance} from '../../dev/air/chance';
import {createPrimitives} from '../../src/crypto/primitives';

// OpenSSL takes far longer to parse a key than to use it.
const parsedOnce = parse =>
  memoize(parse, {getCacheKey: ({key}) => key.toString('hex')});

const primitives = createPrimitives({
  ...nodeCrypto,
  createPrivateKey: parsedOnce(nodeCrypto.createPrivateKey),
  createPublicKey: parsedOnce(nodeCrypto.createPublicKey),
});

// The real primitives with seeded randomness. `onDecrypt` sees all that this
// phone decrypts, which is all that it can learn from a peer.
const createTestCrypto = (seed = 'test', onDecrypt = () => {}) => {
  const chance = createChance(seed);
  return {
    ...primitives,
    randomBytes: chance.bytes,
    decrypt: (parameters, ciphertext) => {
      const plaintext = primitives.decrypt(parameters, ciphertext);
      onDecrypt(plaintext);
      return plaintext;
    },
  };
};

export {createTestCrypto};
