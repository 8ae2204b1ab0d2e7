import {peerKeyClaimSchema, peerKeyProof} from '@earshot/contract/peerKey';
import {createHash, timingSafeEqual} from 'node:crypto';
import {requireUser} from '../auth/requireUser.js';
import {Refusal} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {countTry} from '../rateLimits/rateLimits.js';
import {createServerKey} from './serverKey.js';

const invalidProof = () =>
  new Refusal(400, 'invalid_proof', 'This phone does not hold that key.');

const keyTaken = () =>
  new Refusal(409, 'key_taken', 'That key belongs to another account.');

const checkProof = (sharedSecret, user, proof) => {
  const expected =
    sharedSecret && peerKeyProof(keyedHash, sharedSecret, user.id);
  if (!expected || !timingSafeEqual(expected, Buffer.from(proof, 'hex'))) {
    throw invalidProof();
  }
};

// A key stays with its first account, so that no one can pass the reports about
// them on to another.
const registerPeerKey = async ({database}, user, publicKey) => {
  const registered = await database.queryOne(
    `INSERT INTO peer_keys (peer_key, user_id) VALUES ($1, $2)
     ON CONFLICT (peer_key) DO UPDATE SET user_id = $2
     WHERE peer_keys.user_id = $2 RETURNING user_id`,
    [createHash('sha256').update(publicKey).digest('hex'), user.id],
  );
  if (!registered) {
    throw keyTaken();
  }
};

const peerKeyRoutes = async (app, context) => {
  const serverKey = createServerKey(context.keys.peerKeyProof);
  app.addHook('onRequest', requireUser(context));

  app.get('/peer-keys/server', async () => ({
    publicKey: serverKey.publicKey.toString('hex'),
  }));

  app.post(
    '/peer-keys',
    {schema: {body: peerKeyClaimSchema}},
    async ({user, body}) => {
      await countTry(context, 'peerKey', user.id);
      const publicKey = Buffer.from(body.publicKey, 'hex');
      checkProof(serverKey.sharedSecretWith(publicKey), user, body.proof);
      await registerPeerKey(context, user, publicKey);
      return {};
    },
  );
};

export {peerKeyRoutes};
