import {createChatSeal} from '../../../src/crypto/pairKeys';
import {encodeFrame} from '../../../src/radio/link/frames';
import {decodePacket, encodePacket} from '../../../src/radio/protocol/packets';
import {ana, ben, matchWith} from './fixedPhones';

// These are the bytes that released phones send. To change them, raise the
// frame version too.

const PACKETS = [
  ['hello', 0, '{"id":"Ab3-_xYz","matchId":null}'],
  ['status', 1, '{"dwell":"passed","hasMet":false}'],
  ['measured', 2, '"notYet"'],
  [
    'card',
    3,
    '{"name":"Ana","headline":"Nurse","tags":["ai"],"interests":["Health"],"events":["AAAA","BBBB","CCCC"]}'.padEnd(
      512,
    ),
  ],
  ['referrals', 4, '{"ids":["aaaaaaaa"],"addresses":["5A:10:C2:7E:04:9B"]}'],
  [
    'resume',
    5,
    '{"ids":["aaaaaaaa","bbbbbbbb","cccccccc","dddddddd"],"received":2,"staysOpen":true,"yourAddress":"same"}',
  ],
  ['item', 6, '{"kind":"request","number":1,"age":1500}'],
  ['item', 6, '{"kind":"accept","number":1}'],
  ['item', 6, '{"kind":"decline","number":1}'],
  ['item', 6, '{"kind":"empty","number":1}'],
  ['acknowledgement', 8, '3'],
  ['ids', 9, '["aaaaaaaa","bbbbbbbb"]'],
];

describe.each(PACKETS)('%s, number %i', (type, number, json) => {
  const bytes = Buffer.from([number, ...Buffer.from(json)]);
  const value = JSON.parse(json);

  it('is written as its number and then its JSON', () => {
    expect(encodePacket(type, value)).toEqual(bytes);
  });

  it('is read back whole', () => {
    expect(decodePacket(bytes, [type])).toEqual({type, value});
  });
});

const CHAT_ITEMS = [
  {
    value: {
      kind: 'message',
      number: 2,
      age: 0,
      id: '3f2b6c1e-9a47-4d08-8b1c-5e7d2a90c4f6',
      body: 'Hi 👋',
    },
    sealed:
      'IiIiIiIiIiIiIiIipsLxYePQLRex5lWGwFN8Slg13/glsu7Il9GpAB1npebNbX8DhFRxhziN0jCX7XhXUCyIHkAYjKJXd+Es/WXoQe3/EsRNVR+POnEIHhr11CeNIoE2IJTYfm9H9KeY4YrUQyjVy5Gm/0SMnqgfUkzv9ucI',
  },
  {
    value: {kind: 'offer', number: 3},
    sealed:
      'IiIiIiIiIiIiIiIipsLxYePQLRex5FaT1kA5A1h3iPsyuv6P38DuJP06BOX43ENjfzejOqxNPA==',
  },
  {
    value: {kind: 'details', number: 4, email: 'ana@example.com', phone: null},
    sealed:
      'IiIiIiIiIiIiIiIipsLxYePQLRex71WB0lt3XFg13/glsu7Il9GpBh1noezJJikRklR5jXv3lXuQsmoNVjOOXBRblLcKK+pyoGrqTanwU4zp9SiOeY+M6hoHCHyTmM6W',
  },
];

describe.each(CHAT_ITEMS)(
  'chatItem $value.kind, number 7',
  ({value, sealed}) => {
    const bytes = Buffer.from([7, ...Buffer.from(sealed, 'base64')]);

    it('is written as its number and then its JSON under the chat key', () => {
      const seal = createChatSeal(ana, matchWith(ben));

      expect(encodePacket('chatItem', value, seal)).toEqual(bytes);
    });

    it('is read back whole by the peer', () => {
      const seal = createChatSeal(ben, matchWith(ana));

      expect(decodePacket(bytes, ['chatItem'], seal).value).toEqual(value);
    });
  },
);

it.each([
  ['data', 'abcd', '02000002abcd'],
  ['goodbye', '', '02010000'],
  ['hangUp', '', '02020000'],
])('frames %s with its version, kind and length', (kind, body, frame) => {
  expect(encodeFrame(kind, Buffer.from(body, 'hex')).toString('hex')).toBe(
    frame,
  );
});
