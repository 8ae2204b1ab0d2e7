import {peerKeyProof} from '@earshot/contract/peerKey';
import {openDatabase} from '../../../server/database/database.js';
import {moderate} from '../../../server/moderation/commands.js';
import {newKeyPair, peerKeyOf} from '../../../src/crypto/keys.js';
import {createTestCrypto} from '../../support/testCrypto.js';
import {startScript} from './startScript.js';

const testCrypto = createTestCrypto();

const newPhoneKey = () => {
  const keyPair = newKeyPair(testCrypto);
  return {...keyPair, peerKey: peerKeyOf(testCrypto, keyPair.publicKey)};
};

// The body of POST /peer-keys, as this user's phone would make it.
const peerKeyClaim = async (user, {privateKey, publicKey}) => {
  const {body} = await user.call('GET /peer-keys/server');
  const secret = testCrypto.x25519(
    privateKey,
    Buffer.from(body.publicKey, 'hex'),
  );
  return {
    publicKey: publicKey.toString('hex'),
    proof: peerKeyProof(testCrypto.hmac, secret, user.userId).toString('hex'),
  };
};

const registerPeerKey = async (user, phoneKey = newPhoneKey()) =>
  user.call('POST /peer-keys', await peerKeyClaim(user, phoneKey));

const withDatabaseOf = async ({databaseUrl, clock}, work) => {
  const database = openDatabase(databaseUrl);
  try {
    return await work({database, clock});
  } finally {
    await database.close();
  }
};

// `npm run moderate`, on the test's clock and without the cost of a process.
const moderateOn = (server, ...words) =>
  withDatabaseOf(server, context => moderate(context, words));

const printReports = ({databaseUrl}, ...args) =>
  startScript('reports/printReports.js', {DATABASE_URL: databaseUrl}, args)
    .finished;

export {
  moderateOn,
  newPhoneKey,
  peerKeyClaim,
  printReports,
  registerPeerKey,
  withDatabaseOf,
};
