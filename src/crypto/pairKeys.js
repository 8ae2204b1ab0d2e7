import {Buffer} from 'buffer';
import {uuidFrom} from './keys';
import {KEY_BYTES} from './primitives';
import {seal, unseal} from './sealing';

// What two matched phones can each work out from their two static keys.

const SALT = Buffer.from('earshot');
const SAFETY_NUMBER = {groups: 6, digits: 5};

const pairSecret = ({crypto, identity}, match) =>
  crypto.x25519(identity.privateKey, Buffer.from(match.publicKey, 'hex'));

const derive = (crypto, secret, purpose) =>
  crypto.hkdf({
    secret,
    salt: SALT,
    info: Buffer.from(purpose),
    length: KEY_BYTES,
  });

const chatKey = (radio, match) =>
  derive(radio.crypto, pairSecret(radio, match), 'chat key');

const createChatSeal = (radio, match) => {
  const {crypto, identity} = radio;
  const key = chatKey(radio, match);
  const from = senderKey => ({key, label: `${match.id} ${senderKey}`});
  return {
    seal: value => seal(crypto, from(identity.ownKey), value),
    unseal: bytes => unseal(crypto, from(match.peerKey), bytes),
  };
};

// Two bytes that pick a colour and a symbol, and a number to compare.
const meetingSign = (radio, match) => {
  const bytes = derive(radio.crypto, chatKey(radio, match), 'meeting sign');
  const {groups, digits} = SAFETY_NUMBER;
  const group = index =>
    String(bytes.readUInt32BE(2 + 4 * index) % 10 ** digits).padStart(
      digits,
      '0',
    );
  return {
    colourByte: bytes[0],
    symbolByte: bytes[1],
    safetyNumber: Array.from({length: groups}, (_, index) => group(index)),
  };
};

// The same for a pair each time, and meaningless to the server.
const matchReceipt = (radio, match, eventId) =>
  uuidFrom(radio.crypto.hmac(pairSecret(radio, match), Buffer.from(eventId)));

export {createChatSeal, matchReceipt, meetingSign};
