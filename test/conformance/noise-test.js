import {nobleCrypto} from '../../dev/preview/nobleCrypto';
import {keyPairFrom} from '../../src/crypto/keys';
import {createHandshake} from '../../src/radio/protocol/noise';
import {createTestCrypto} from '../support/testCrypto';
import {readPublicData} from './publicData';

const vector = JSON.parse(readPublicData('noise-xx-vector.json'));
const bytes = hex => Buffer.from(hex, 'hex');

const playVector = crypto => {
  const sides = ['init', 'resp'].map(role =>
    createHandshake(crypto, {
      isInitiator: role === 'init',
      prologue: bytes(vector[`${role}_prologue`]),
      staticKeys: keyPairFrom(crypto, bytes(vector[`${role}_static`])),
      ephemeralKeys: keyPairFrom(crypto, bytes(vector[`${role}_ephemeral`])),
    }),
  );

  // The two sides take turns throughout.
  const messages = [];
  const play = (ends, write, read) => {
    const turn = messages.length % 2;
    const ciphertext = ends[turn][write](
      bytes(vector.messages[messages.length].payload),
    );
    const payload = ends[1 - turn][read](ciphertext);
    messages.push({
      payload: payload.toString('hex'),
      ciphertext: ciphertext.toString('hex'),
    });
  };
  [1, 2, 3].forEach(() => play(sides, 'writeMessage', 'readMessage'));
  const channels = sides.map(side => side.finish());
  [4, 5, 6].forEach(() => play(channels, 'encrypt', 'decrypt'));
  return {messages, hashes: channels.map(({hash}) => hash.toString('hex'))};
};

describe.each([
  ["the product's primitives", createTestCrypto()],
  ["the preview's stand-in", nobleCrypto],
])('on %s, the handshake', (_, crypto) => {
  it("reproduces the vector's messages", () => {
    expect(playVector(crypto).messages).toEqual(vector.messages);
  });

  it("reaches the vector's hash on both sides", () => {
    expect(playVector(crypto).hashes).toEqual([
      vector.handshake_hash,
      vector.handshake_hash,
    ]);
  });
});
