import {limits} from '@earshot/contract/limits';
import {MINUTE} from '@earshot/contract/time';
import {Refusal} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {randomCode} from '../randomCode.js';
import {countTry, forgetTries, limitGuesses} from '../rateLimits/rateLimits.js';
import {hashPassword} from './passwords.js';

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
    `Enter it in the app within ${CODE_MINUTES} minutes to choose a new password.`,
    'That signs out your other phones and removes your passkeys.',
    'If you did not ask for it, ignore this e-mail. Nothing has changed.',
  ].join('\n\n'),
});

// An address with no account gets the same answer, and no mail.
const mailResetCode = async (context, email) => {
  const {database, clock, keys, sendMail} = context;
  if (!sendMail) {
    throw mailOff();
  }
  await countTry(context, 'resetMail', email);
  const code = randomCode('0123456789', limits.resetCodeLength);
  const reset = await database.queryOne(
    `INSERT INTO password_resets SELECT id, $2, $3 FROM users WHERE email = $1
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3
     RETURNING user_id`,
    [
      email,
      keyedHash(keys.resetCode, code),
      new Date(clock.now() + CODE_MINUTES * MINUTE),
    ],
  );
  if (!reset) {
    return;
  }
  try {
    await sendMail(resetMail(email, code));
  } catch (error) {
    throw mailFailed(error);
  }
};

const spendResetCode = ({database, clock, keys}, email, code) =>
  database.queryOne(
    `DELETE FROM password_resets USING users
     WHERE users.id = user_id AND email = $1 AND code_hash = $2 AND expires_at > $3
     RETURNING users.id`,
    [email, keyedHash(keys.resetCode, code), new Date(clock.now())],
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

const resetPassword = async (context, {email, code, password}) => {
  const user = await limitGuesses(context, 'resetCodeGuess', email, () =>
    spendResetCode(context, email, code),
  );
  if (!user) {
    throw wrongCode();
  }
  await replaceCredentials(context, user, await hashPassword(password));
  await forgetTries(context, email);
  return user;
};

export {mailResetCode, resetPassword};
