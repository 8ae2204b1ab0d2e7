import {limits} from '@earshot/contract/limits';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
} from '@simplewebauthn/server';
import {Refusal, limitReached} from '../http/refusals.js';
import {CHALLENGE_LIFETIME, rememberChallenge} from './challenges.js';
import {relyingParty} from './relyingParty.js';
import {
  userHandleOf,
  verifyAssertion,
  verifyRegistration,
} from './verification.js';

// Not 401, which would send someone who is signed in back to Sign in.
const notAdded = cause =>
  new Refusal(
    400,
    'invalid_passkey',
    'The passkey could not be added. Try again.',
    {cause},
  );

const notAccepted = cause =>
  new Refusal(
    401,
    'invalid_credentials',
    'That passkey was not accepted. Use your password instead.',
    {cause},
  );

// The library throws a plain Error for whatever it finds wrong with an answer.
// A Refusal is ours, and means that the database is away.
const refusingWith = refusal => error => {
  throw error instanceof Refusal ? error : refusal(error);
};

const listPasskeys = ({database}, user) =>
  database.query(
    `SELECT id, created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM passkeys WHERE user_id = $1 ORDER BY created_at NULLS FIRST, id`,
    [user.id],
  );

const removePasskey = ({database}, user, id) =>
  database.query('DELETE FROM passkeys WHERE user_id = $1 AND id = $2', [
    user.id,
    id,
  ]);

const refuseIfFull = passkeys => {
  if (passkeys.length >= limits.passkeys) {
    throw limitReached(
      `An account can have at most ${limits.passkeys} passkeys. Remove one first.`,
    );
  }
};

const registrationOptions = async (context, user) => {
  const passkeys = await listPasskeys(context, user);
  refuseIfFull(passkeys);
  const options = await generateRegistrationOptions({
    rpName: 'Earshot',
    rpID: relyingParty(context.settings).id,
    userID: userHandleOf(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CHALLENGE_LIFETIME,
    excludeCredentials: passkeys.map(({id}) => ({id})),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await rememberChallenge(context, options.challenge, user.id);
  return options;
};

const addPasskey = async (context, user, answer) => {
  const {database, clock} = context;
  refuseIfFull(await listPasskeys(context, user));
  const credential = await verifyRegistration(context, user.id, answer).catch(
    refusingWith(notAdded),
  );
  if (!credential) {
    throw notAdded();
  }
  const {id, publicKey, counter} = credential;
  const added = await database.queryOne(
    `INSERT INTO passkeys (id, user_id, public_key, counter, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING id`,
    [id, user.id, publicKey, counter, new Date(clock.now())],
  );
  if (!added) {
    throw notAdded();
  }
};

const loginOptions = async context => {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context.settings).id,
    timeout: CHALLENGE_LIFETIME,
    userVerification: 'required',
  });
  await rememberChallenge(context, options.challenge, null);
  return options;
};

const userIdOfPasskey = async (context, answer) => {
  const {database, clock} = context;
  const passkey = await database.queryOne(
    `SELECT user_id AS "userId", public_key AS "publicKey", counter
     FROM passkeys WHERE id = $1`,
    [answer.id],
  );
  const assertion =
    passkey &&
    (await verifyAssertion(context, passkey, answer).catch(
      refusingWith(notAccepted),
    ));
  if (!assertion) {
    throw notAccepted();
  }
  await database.query(
    'UPDATE passkeys SET counter = $2, last_used_at = $3 WHERE id = $1',
    [answer.id, assertion.newCounter, new Date(clock.now())],
  );
  return passkey.userId;
};

export {
  addPasskey,
  listPasskeys,
  loginOptions,
  registrationOptions,
  removePasskey,
  userIdOfPasskey,
};
