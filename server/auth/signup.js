import {UNDER_AGE_MESSAGE, isAdult} from '@earshot/contract/account';
import {Refusal} from '../http/refusals.js';
import {hashPassword, logInWithPassword} from './passwords.js';
import {startSession} from './sessions.js';

const emailTaken = () =>
  new Refusal(
    409,
    'email_taken',
    'This e-mail address already has an account. Sign in instead.',
    {field: 'email'},
  );

const refuseUnderAge = ({birthDate, utcOffset}, now) => {
  if (!isAdult(birthDate, now, utcOffset)) {
    throw new Refusal(400, 'under_age', UNDER_AGE_MESSAGE, {
      field: 'birthDate',
    });
  }
};

// A sign-up whose answer was lost made the account, so its repeat is a sign-in.
const repeatSignup = async (context, {email, password, requestId}) => {
  const user = await context.database.queryOne(
    'SELECT id FROM users WHERE email = $1 AND signup_request_id = $2',
    [email, requestId],
  );
  if (!user) {
    throw emailTaken();
  }
  return logInWithPassword(context, {email, password}).catch(error => {
    throw error.code === 'invalid_credentials' ? emailTaken() : error;
  });
};

const signUp = async (context, {email, password, birthDate, requestId}) => {
  const {database, clock} = context;
  const user = await database.queryOne(
    `INSERT INTO users (email, password_hash, birth_date, created_at, signup_request_id)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (email) DO NOTHING RETURNING id`,
    [
      email,
      await hashPassword(password),
      birthDate,
      new Date(clock.now()),
      requestId,
    ],
  );
  return user
    ? startSession(context, user.id)
    : repeatSignup(context, {email, password, requestId});
};

export {refuseUnderAge, signUp};
