import {Buffer} from 'buffer';
import {z} from 'zod';

const hexOf32Bytes = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'That must be 32 bytes, in hex.');

const peerKeyClaimSchema = z.object({
  publicKey: hexOf32Bytes,
  proof: hexOf32Bytes,
});

// Everyone nearby learns a phone's public key, so to claim one for an account
// takes proof of the private key. `sharedSecret` is X25519 of the phone's key
// and the server's, and `hmac(key, bytes)` is HMAC-SHA256.
const peerKeyProof = (hmac, sharedSecret, userId) =>
  hmac(sharedSecret, Buffer.from(`earshot peer key of ${userId}`));

export {peerKeyClaimSchema, peerKeyProof};
