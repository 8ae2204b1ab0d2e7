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

const ownerOf = async ({database}, peerKey) => {
  const row = await database.queryOne(
    'SELECT user_id FROM peer_keys WHERE peer_key = $1',
    [peerKey],
  );
  return row?.user_id;
};

// A key stays with its first account, so that no one can pass the reports about
// them on to another. A repeat writes nothing: it comes at each launch, together
// with the phone's match receipts, and the rows' xmin would join the two.
const registerPeerKey = async (context, user, publicKey) => {
  const peerKey = createHash('sha256').update(publicKey).digest('hex');
  if (!(await ownerOf(context, peerKey))) {
    await countTry(context, 'peerKey', user.id);
    await context.database.query(
      `INSERT INTO peer_keys (peer_key, user_id) VALUES ($1, $2)
       ON CONFLICT DO NOTHING`,
      [peerKey, user.id],
    );
  }
  if ((await ownerOf(context, peerKey)) !== user.id) {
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
      const publicKey = Buffer.from(body.publicKey, 'hex');
      checkProof(serverKey.sharedSecretWith(publicKey), user, body.proof);
      await registerPeerKey(context, user, publicKey);
      return {};
    },
  );
};

export {peerKeyRoutes};
