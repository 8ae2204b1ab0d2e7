import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';
import {invalidCredentials, invalidInput} from '../http/refusals.js';
import {limitGuesses} from '../rateLimits/rateLimits.js';
import {startSession} from './sessions.js';

// Hashes share Node's four worker threads with token checks. One thread is kept
// free, or every call would wait behind a crowd that is signing in.
const limitHashing = pLimit(3);

// The library's default is argon2id with 19 MiB and two passes.
const hashPassword = password => limitHashing(() => hash(password));

const verifyPassword = (passwordHash, password) =>
  limitHashing(() => verify(passwordHash, password));

const wrongCredentials = () =>
  invalidCredentials('The e-mail address or password is wrong.');

const findUserByPassword = async (database, {email, password}) => {
  const user = await database.queryOne(
    'SELECT id, email, password_hash FROM users WHERE email = $1',
    [email],
  );
  if (!user) {
    // The same work, so that the time taken does not tell the two cases apart.
    await hashPassword(password);
    return null;
  }
  return (await verifyPassword(user.password_hash, password)) ? user : null;
};

const userOfCredentials = async (context, credentials) => {
  const user = await limitGuesses(
    context,
    'passwordGuess',
    credentials.email,
    () => findUserByPassword(context.database, credentials),
  );
  if (!user) {
    throw wrongCredentials();
  }
  return user;
};

const logInWithPassword = async (context, credentials) => {
  const user = await userOfCredentials(context, credentials);
  const session = await startSession(context, user.id);
  // A reset may have ended the user's sessions while we checked the password.
  const unchanged = await context.database.queryOne(
    'SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
    [user.id, user.password_hash],
  );
  if (!unchanged) {
    throw wrongCredentials();
  }
  return session;
};

const changePassword = async (context, user, {currentPassword, password}) => {
  const {database} = context;
  const {id, email, sessionId} = user;
  const isPassword = text =>
    limitGuesses(context, 'passwordGuess', email, () =>
      findUserByPassword(database, {email, password: text}),
    );
  if (!(await isPassword(currentPassword))) {
    // Not 401, which the app takes to mean that its session has ended.
    throw (await isPassword(password))
      ? invalidInput('That is already your password.', 'password')
      : invalidInput('That is not your current password.', 'currentPassword');
  }
  const passwordHash = await hashPassword(password);
  await database.inTransaction(async ({query}) => {
    await query('UPDATE users SET password_hash = $2 WHERE id = $1', [
      id,
      passwordHash,
    ]);
    await query('DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [
      id,
      sessionId,
    ]);
    await query('DELETE FROM password_resets WHERE user_id = $1', [id]);
  });
};

export {
  changePassword,
  hashPassword,
  logInWithPassword,
  userOfCredentials,
  verifyPassword,
};
