import {keyPairFrom, peerKeyOf} from '../../../src/crypto/keys';
import {createTestCrypto} from '../../support/testCrypto';

// Real primitives, but every private key and nonce is one byte repeated, so
// that what a phone sends is the same on every run.
const fixedPhone = ({staticByte, randomByte}) => {
  const crypto = {
    ...createTestCrypto(),
    randomBytes: length => Buffer.alloc(length, randomByte),
  };
  const keys = keyPairFrom(crypto, Buffer.alloc(32, staticByte));
  return {
    crypto,
    identity: {...keys, ownKey: peerKeyOf(crypto, keys.publicKey)},
  };
};

const ana = fixedPhone({staticByte: 0x11, randomByte: 0x22});
const ben = fixedPhone({staticByte: 0x33, randomByte: 0x44});

const matchWith = ({identity}) => ({
  id: '0b0e7c1a-52d4-4f0e-9d55-6a1f3c2b8e90',
  peerKey: identity.ownKey,
  publicKey: identity.publicKey.toString('hex'),
});

export {ana, ben, matchWith};
