import {UNDER_AGE_MESSAGE, isAdult} from '@earshot/contract/account';
import {hashPassword} from '../auth/passwords.js';
import {Refusal} from '../http/refusals.js';
import {forgetTries} from '../rateLimits/rateLimits.js';

const underAge = () =>
  new Refusal(400, 'under_age', UNDER_AGE_MESSAGE, {field: 'birthDate'});

const emailTaken = () =>
  new Refusal(
    409,
    'email_taken',
    'This e-mail address already has an account. Sign in instead.',
    {field: 'email'},
  );

const createAccount = async (
  {database, clock},
  {email, password, birthDate},
) => {
  if (!isAdult(birthDate, clock.now())) {
    throw underAge();
  }
  const user = await database.queryOne(
    `INSERT INTO users (email, password_hash, birth_date, created_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT (email) DO NOTHING RETURNING id`,
    [email, await hashPassword(password), birthDate, new Date(clock.now())],
  );
  if (!user) {
    throw emailTaken();
  }
  return user;
};

const makeOrganiser = ({database}, user) =>
  database.query("UPDATE users SET role = 'organiser' WHERE id = $1", [
    user.id,
  ]);

// Every other row of the user's goes by cascade.
const deleteAccount = async (context, user) => {
  await forgetTries(context, user.id);
  await forgetTries(context, user.email);
  await context.database.query('DELETE FROM users WHERE id = $1', [user.id]);
};

export {createAccount, deleteAccount, makeOrganiser};
