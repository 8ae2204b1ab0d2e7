import {createPrivateKey, createPublicKey, diffieHellman} from 'node:crypto';

// Node takes a private X25519 key as DER: this header, then the key (RFC 8410).
const PKCS8_HEADER = Buffer.from('302e020100300506032b656e04220420', 'hex');

// The X25519 key against which phones prove their own. Public keys are raw bytes.
const createServerKey = secretBytes => {
  const privateKey = createPrivateKey({
    key: Buffer.concat([PKCS8_HEADER, secretBytes]),
    format: 'der',
    type: 'pkcs8',
  });
  const jwk = createPublicKey(privateKey).export({format: 'jwk'});

  // Null for the few public keys that would give everyone the same secret.
  const sharedSecretWith = phoneKey => {
    const publicKey = createPublicKey({
      key: {...jwk, x: phoneKey.toString('base64url')},
      format: 'jwk',
    });
    try {
      return diffieHellman({privateKey, publicKey});
    } catch (error) {
      if (error.code === 'ERR_OSSL_FAILED_DURING_DERIVATION') {
        return null;
      }
      throw error;
    }
  };

  return {publicKey: Buffer.from(jwk.x, 'base64url'), sharedSecretWith};
};

export {createServerKey};
