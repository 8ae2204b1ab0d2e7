import {createHmac, hkdfSync} from 'node:crypto';

const KEY_BYTES = 32;

// A key for each purpose, so that nothing made for one passes for another.
const deriveKeys = secret => {
  const keyFor = purpose =>
    new Uint8Array(hkdfSync('sha256', secret, 'earshot', purpose, KEY_BYTES));
  return {
    accessToken: keyFor('access token'),
    refreshToken: keyFor('refresh token'),
    storedToken: keyFor('stored token'),
    resetCode: keyFor('reset code'),
    eventCode: keyFor('event code'),
    eventPass: keyFor('event pass'),
    deletedEmail: keyFor('deleted e-mail'),
    peerKeyProof: keyFor('peer key proof'),
    rateLimit: keyFor('rate limit'),
  };
};

const keyedHash = (key, text) =>
  createHmac('sha256', key).update(text).digest();

export {deriveKeys, keyedHash};
