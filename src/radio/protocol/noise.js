import {Buffer} from 'buffer';
import {KEY_BYTES, NONCE_BYTES, TAG_BYTES} from '../../crypto/primitives';
import {NO_BYTES} from '../link/frames';

// The XX handshake of the Noise Protocol Framework (noiseprotocol.org), in that
// document's terms. The name is exactly one hash long, so it is used unpadded.
const PROTOCOL_NAME = Buffer.from('Noise_XX_25519_ChaChaPoly_SHA256');
const MESSAGE_PATTERNS = [['e'], ['e', 'ee', 's', 'es'], ['s', 'se']];

// The nonce counts messages, so one that is replayed or out of order fails.
const createCipher = (crypto, key) => {
  let count = 0;
  const next = associatedData => {
    const nonce = Buffer.alloc(NONCE_BYTES);
    nonce.writeUInt32LE(count, 4);
    count += 1;
    return {key, nonce, associatedData};
  };
  return {
    encrypt: (bytes, associatedData = NO_BYTES) =>
      crypto.encrypt(next(associatedData), bytes),
    decrypt: (bytes, associatedData = NO_BYTES) =>
      crypto.decrypt(next(associatedData), bytes),
  };
};

const createSymmetricState = crypto => {
  let chainingKey = PROTOCOL_NAME;
  let hash = PROTOCOL_NAME;
  let cipher = null;

  // HKDF as Noise spells it out. Libraries' own refuse the empty input of `split`.
  const deriveTwoKeys = input => {
    const secret = crypto.hmac(chainingKey, input);
    const first = crypto.hmac(secret, Buffer.from([1]));
    return [
      first,
      crypto.hmac(secret, Buffer.concat([first, Buffer.from([2])])),
    ];
  };

  const mixHash = bytes => {
    hash = crypto.sha256(Buffer.concat([hash, bytes]));
  };

  return {
    mixHash,
    hash: () => hash,
    mixKey: input => {
      const [nextChainingKey, key] = deriveTwoKeys(input);
      chainingKey = nextChainingKey;
      cipher = createCipher(crypto, key);
    },
    encryptAndHash: plaintext => {
      const ciphertext = cipher ? cipher.encrypt(plaintext, hash) : plaintext;
      mixHash(ciphertext);
      return ciphertext;
    },
    decryptAndHash: ciphertext => {
      const plaintext = cipher ? cipher.decrypt(ciphertext, hash) : ciphertext;
      mixHash(ciphertext);
      return plaintext;
    },
    split: () => deriveTwoKeys(NO_BYTES).map(key => createCipher(crypto, key)),
  };
};

const createHandshake = (
  crypto,
  {isInitiator, prologue, staticKeys, ephemeralKeys},
) => {
  const state = createSymmetricState(crypto);
  const patterns = [...MESSAGE_PATTERNS];
  const local = {e: ephemeralKeys, s: staticKeys};
  const remote = {};
  state.mixHash(prologue);

  // A token such as 'es' names the initiator's key and then the responder's.
  const mixSharedSecret = ([first, second]) => {
    const [ours, theirs] = isInitiator ? [first, second] : [second, first];
    state.mixKey(crypto.x25519(local[ours].privateKey, remote[theirs]));
  };

  const writeMessage = (payload = NO_BYTES) => {
    const parts = [];
    for (const token of patterns.shift()) {
      if (token === 'e') {
        state.mixHash(local.e.publicKey);
        parts.push(local.e.publicKey);
      } else if (token === 's') {
        parts.push(state.encryptAndHash(local.s.publicKey));
      } else {
        mixSharedSecret(token);
      }
    }
    return Buffer.concat([...parts, state.encryptAndHash(payload)]);
  };

  const readMessage = message => {
    let offset = 0;
    const take = length => {
      offset += length;
      if (offset > message.length) {
        throw new Error('The handshake message is too short');
      }
      return message.slice(offset - length, offset);
    };
    for (const token of patterns.shift()) {
      if (token === 'e') {
        remote.e = take(KEY_BYTES);
        state.mixHash(remote.e);
      } else if (token === 's') {
        remote.s = state.decryptAndHash(take(KEY_BYTES + TAG_BYTES));
      } else {
        mixSharedSecret(token);
      }
    }
    return state.decryptAndHash(message.slice(offset));
  };

  const finish = () => {
    const [first, second] = state.split();
    const [sending, receiving] = isInitiator
      ? [first, second]
      : [second, first];
    return {
      encrypt: sending.encrypt,
      decrypt: receiving.decrypt,
      hash: state.hash(),
    };
  };

  return {writeMessage, readMessage, finish, remoteStaticKey: () => remote.s};
};

export {createHandshake};
