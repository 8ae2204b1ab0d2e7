import {limits} from '@earshot/contract/limits';
import {MINUTE} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {Refusal} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {randomCode} from '../randomCode.js';
import {countTry, forgetTries, limitGuesses} from '../rateLimits/rateLimits.js';
import {hashPassword} from './passwords.js';
import {refuseIfSuspended} from './suspension.js';

const CODE_MINUTES = 15;

const mailOff = () =>
  new Refusal(
    409,
    'mail_off',
    'Password reset is off, because this server cannot send e-mail.',
  );

const mailFailed = cause =>
  new Refusal(
    503,
    'mail_failed',
    'The e-mail could not be sent. Try again in a moment.',
    {cause},
  );

const wrongCode = () =>
  new Refusal(400, 'invalid_code', 'That code is wrong or has expired.', {
    field: 'code',
  });

const resetMail = (to, code) => ({
  to,
  subject: 'Reset your Earshot password',
  text: [
    `Your Earshot code is ${code}`,
    `Enter it within ${CODE_MINUTES} minutes to choose a new password.`,
    'That signs out your other phones and removes your passkeys.',
    'If you did not ask for it, ignore this e-mail. Nothing has changed.',
  ].join('\n\n'),
});

// A repeat must not replace the code that is already in the person's inbox.
const wasCodeMailed = ({database, clock}, {email, requestId}) =>
  database.queryOne(
    `SELECT user_id FROM password_resets JOIN users ON users.id = user_id
     WHERE email = $1 AND mail_request_id = $2 AND expires_at > $3
       AND reset_request_id IS NULL`,
    [email, requestId, new Date(clock.now())],
  );

// Resolves to nothing when the address has no account.
const storeResetCode = ({database, clock, keys}, email, code) =>
  database.queryOne(
    `INSERT INTO password_resets SELECT id, $2, $3 FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3,
       mail_request_id = NULL, reset_request_id = NULL
     RETURNING user_id`,
    [
      email,
      keyedHash(keys.resetCode, code),
      new Date(clock.now() + CODE_MINUTES * MINUTE),
    ],
  );

// An address with no account gets the same answer, and no mail.
const mailResetCode = async (context, {email, requestId}) => {
  const {database, sendMail} = context;
  if (!sendMail) {
    throw mailOff();
  }
  await countTry(context, 'resetMail', email);
  if (await wasCodeMailed(context, {email, requestId})) {
    return;
  }
  const code = randomCode('0123456789', limits.resetCodeLength);
  const reset = await storeResetCode(context, email, code);
  if (!reset) {
    return;
  }
  try {
    await sendMail(resetMail(email, code));
  } catch (error) {
    throw mailFailed(error);
  }
  await database.query(
    'UPDATE password_resets SET mail_request_id = $2 WHERE user_id = $1',
    [reset.user_id, requestId],
  );
};

// A code works for the first request that uses it, and for repeats of that one.
const spendResetCode = (
  {database, clock, keys},
  {email, code, requestId = randomUUID()},
) =>
  database.queryOne(
    `UPDATE password_resets SET reset_request_id = $4 FROM users
     WHERE users.id = user_id AND email = $1 AND code_hash = $2
       AND expires_at > $3 AND (reset_request_id IS NULL OR reset_request_id = $4)
     RETURNING users.id`,
    [email, keyedHash(keys.resetCode, code), new Date(clock.now()), requestId],
  );

// Passkeys go too, since whoever knew the old password could have added one.
const replaceCredentials = ({database}, {id}, passwordHash) =>
  database.inTransaction(async ({query}) => {
    await query('UPDATE users SET password_hash = $2 WHERE id = $1', [
      id,
      passwordHash,
    ]);
    await query('DELETE FROM sessions WHERE user_id = $1', [id]);
    await query('DELETE FROM passkeys WHERE user_id = $1', [id]);
  });

const resetPassword = async (context, {email, code, password, requestId}) => {
  const user = await limitGuesses(context, 'resetCodeGuess', email, () =>
    spendResetCode(context, {email, code, requestId}),
  );
  if (!user) {
    throw wrongCode();
  }
  await refuseIfSuspended(context.database, user.id);
  await replaceCredentials(context, user, await hashPassword(password));
  await forgetTries(context, email);
  return user;
};

export {mailResetCode, resetPassword};
