import {limits} from '@earshot/contract/limits';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import {Refusal, invalidCredentials, limitReached} from '../http/refusals.js';
import {
  CHALLENGE_LIFETIME,
  expectedOfAnswer,
  rememberChallenge,
} from './challenges.js';
import {relyingParty} from './relyingParty.js';

// Not 401, which would send someone who is signed in back to Sign in.
const notAdded = () =>
  new Refusal(
    400,
    'invalid_passkey',
    'The passkey could not be added. Try again.',
  );

const notAccepted = () =>
  invalidCredentials(
    'That passkey was not accepted. Use your password instead.',
  );

// The library throws a plain Error for whatever it finds wrong with an answer.
const orUnverified = error => {
  if (error instanceof Refusal) {
    throw error;
  }
  return {verified: false};
};

const passkeysWithRoomForMore = async ({database}, user) => {
  const passkeys = await database.query(
    'SELECT id FROM passkeys WHERE user_id = $1',
    [user.id],
  );
  if (passkeys.length >= limits.passkeys) {
    throw limitReached(
      `An account can have at most ${limits.passkeys} passkeys.`,
    );
  }
  return passkeys;
};

const registrationOptions = async (context, user) => {
  const options = await generateRegistrationOptions({
    rpName: 'Earshot',
    rpID: relyingParty(context.settings).id,
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CHALLENGE_LIFETIME,
    excludeCredentials: await passkeysWithRoomForMore(context, user),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await rememberChallenge(context, options.challenge, user.id);
  return options;
};

const verifyRegistration = async (context, user, answer) => {
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(answer.response.attestationObject),
  );
  // To verify any other format, the library may fetch addresses that it names.
  if (attestation.get('fmt') !== 'none') {
    return {verified: false};
  }
  return verifyRegistrationResponse({
    response: answer,
    ...expectedOfAnswer(context, user.id),
  });
};

const addPasskey = async (context, user, answer) => {
  await passkeysWithRoomForMore(context, user);
  const {verified, registrationInfo} = await verifyRegistration(
    context,
    user,
    answer,
  ).catch(orUnverified);
  if (!verified || registrationInfo.credential.id !== answer.id) {
    throw notAdded();
  }
  const {id, publicKey, counter} = registrationInfo.credential;
  const added = await context.database.queryOne(
    `INSERT INTO passkeys (id, user_id, public_key, counter)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING id`,
    [id, user.id, publicKey, counter],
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
  const passkey = await context.database.queryOne(
    'SELECT user_id, public_key, counter FROM passkeys WHERE id = $1',
    [answer.id],
  );
  if (!passkey) {
    throw notAccepted();
  }
  const {verified, authenticationInfo} = await verifyAuthenticationResponse({
    response: answer,
    credential: {
      id: answer.id,
      publicKey: new Uint8Array(passkey.public_key),
      counter: Number(passkey.counter),
    },
    ...expectedOfAnswer(context, null),
  }).catch(orUnverified);
  if (!verified) {
    throw notAccepted();
  }
  await context.database.query(
    'UPDATE passkeys SET counter = $2 WHERE id = $1',
    [answer.id, authenticationInfo.newCounter],
  );
  return passkey.user_id;
};

export {addPasskey, loginOptions, registrationOptions, userIdOfPasskey};
