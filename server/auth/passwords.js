import {hash, verify} from '@node-rs/argon2';
import {invalidCredentials} from '../http/refusals.js';
import {limitGuesses} from '../rateLimits/rateLimits.js';

// The library's default is argon2id with 19 MiB and two passes.
const hashPassword = password => hash(password);

const findUserByPassword = async (database, {email, password}) => {
  const user = await database.queryOne(
    'SELECT id, password_hash FROM users WHERE email = $1',
    [email],
  );
  if (!user) {
    // The same work, so that the time taken does not tell the two cases apart.
    await hashPassword(password);
    return null;
  }
  const isRight = await verify(user.password_hash, password);
  return isRight ? {id: user.id, email} : null;
};

const userOfCredentials = async (context, credentials) => {
  const user = await limitGuesses(
    context,
    'passwordGuess',
    credentials.email,
    () => findUserByPassword(context.database, credentials),
  );
  if (!user) {
    throw invalidCredentials('The e-mail address or password is wrong.');
  }
  return user;
};

export {hashPassword, userOfCredentials};
