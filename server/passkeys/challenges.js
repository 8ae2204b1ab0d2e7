import {MINUTE} from '@earshot/contract/time';
import {relyingParty} from './relyingParty.js';

const CHALLENGE_LIFETIME = 5 * MINUTE;

// `userId` is null for signing in, where we do not yet know who is asking.
const rememberChallenge = ({database, clock}, challenge, userId) =>
  database.query('INSERT INTO passkey_challenges VALUES ($1, $2, $3)', [
    Buffer.from(challenge, 'base64url'),
    userId,
    new Date(clock.now() + CHALLENGE_LIFETIME),
  ]);

const spendChallenge = async ({database, clock}, challenge, userId) => {
  const spent = await database.queryOne(
    `DELETE FROM passkey_challenges
     WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3
     RETURNING challenge`,
    [Buffer.from(challenge, 'base64url'), userId, new Date(clock.now())],
  );
  return Boolean(spent);
};

// What must hold of any answer to one of our challenges.
const expectedOfAnswer = (context, userId) => {
  const {id, origins} = relyingParty(context.settings);
  return {
    expectedRPID: id,
    expectedOrigin: origins,
    expectedChallenge: challenge => spendChallenge(context, challenge, userId),
    requireUserVerification: true,
  };
};

export {CHALLENGE_LIFETIME, expectedOfAnswer, rememberChallenge};
