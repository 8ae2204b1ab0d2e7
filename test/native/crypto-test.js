import {Buffer} from 'buffer';
import nodeCrypto from 'node:crypto';
import QuickCrypto from 'react-native-quick-crypto';
import {createPrimitives} from '../../src/crypto/primitives';

const onPhone = createPrimitives(QuickCrypto);
const onNode = createPrimitives(nodeCrypto);

// Slices, as frames give: the bytes around them must not reach the C++ side.
const pool = Buffer.from(Array.from({length: 200}, (_, index) => index));
const key = pool.slice(1, 33);
const text = pool.slice(40, 72);
const empty = Buffer.alloc(0);
const sealing = {
  key,
  nonce: pool.slice(80, 92),
  associatedData: pool.slice(100, 110),
};

describe("through quick-crypto's JavaScript", () => {
  it.each([
    ['sha256', [text]],
    ['hmac', [key, text]],
    ['hkdf', [{secret: key, salt: empty, info: 'chat', length: 64}]],
    ['x25519', [key, text]],
    ['encrypt', [sealing, text]],
    ['decrypt', [sealing, onNode.encrypt(sealing, text)]],
  ])('%s agrees with Node', (name, args) => {
    expect(onPhone[name](...args)).toEqual(onNode[name](...args));
  });

  it('an empty handshake payload is sealed and opened', () => {
    expect(onPhone.decrypt(sealing, onPhone.encrypt(sealing, empty))).toEqual(
      empty,
    );
  });

  it('a forged ciphertext is refused', () => {
    expect(() => onPhone.decrypt(sealing, text)).toThrow('authenticate');
  });

  it('random bytes differ each time', () => {
    expect(onPhone.randomBytes(32)).not.toEqual(onPhone.randomBytes(32));
  });
});
