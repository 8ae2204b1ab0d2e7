import {REFRESH_TOKEN_LIFETIME} from '@earshot/contract/account';
import {accountDeleted, unauthorized} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {refuseIfSuspended} from './suspension.js';
import {
  readAccessToken,
  readRefreshToken,
  signAccessToken,
  signRefreshToken,
} from './tokens.js';

// How many answers to one repeated refresh stay usable. A phone keeps the last.
const UNUSED_TOKENS_KEPT = 10;

const nextExpiry = clock => new Date(clock.now() + REFRESH_TOKEN_LIFETIME);

const issueTokens = async (context, transaction, session, parentId) => {
  const accessToken = await signAccessToken(context, session);
  const refreshToken = await signRefreshToken(context, session);
  await transaction.query(
    `INSERT INTO refresh_tokens (session_id, token_hash, parent_id)
     VALUES ($1, $2, $3)`,
    [
      session.sessionId,
      keyedHash(context.keys.storedToken, refreshToken),
      parentId,
    ],
  );
  return {userId: session.userId, accessToken, refreshToken};
};

// `account_deleted` makes a phone wipe its chats, so it is given only for a
// deletion on record, and never for a user who is merely unknown.
const refuseEndedSession = async (database, {userId}) => {
  await refuseIfSuspended(database, userId);
  const deletion = await database.queryOne(
    'SELECT user_id FROM deleted_accounts WHERE user_id = $1',
    [userId],
  );
  throw deletion ? accountDeleted() : unauthorized();
};

const startSession = (context, userId) =>
  context.database.inTransaction(async transaction => {
    await refuseIfSuspended(transaction, userId);
    const {id} = await transaction.queryOne(
      'INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id',
      [userId, nextExpiry(context.clock)],
    );
    return issueTokens(context, transaction, {userId, sessionId: id});
  });

// A token stays valid until one issued from it is used, so a phone that never
// got our answer can ask again.
const refreshSession = async (context, refreshToken) => {
  const {database, clock, keys} = context;
  const session = await readRefreshToken(context, refreshToken);
  return database.inTransaction(async transaction => {
    await refuseIfSuspended(transaction, session.userId);
    // This also locks the session, so that its refreshes take turns.
    const renewed = await transaction.queryOne(
      `UPDATE sessions SET expires_at = $2 WHERE id = $1 AND expires_at > $3
       RETURNING id`,
      [session.sessionId, nextExpiry(clock), new Date(clock.now())],
    );
    const token = await transaction.queryOne(
      'SELECT id FROM refresh_tokens WHERE session_id = $1 AND token_hash = $2',
      [session.sessionId, keyedHash(keys.storedToken, refreshToken)],
    );
    if (!renewed || !token) {
      await refuseEndedSession(transaction, session);
    }
    await transaction.query(
      `DELETE FROM refresh_tokens
       WHERE session_id = $1 AND id <> $2 AND id NOT IN (
         SELECT id FROM refresh_tokens WHERE session_id = $1 AND parent_id = $2
         ORDER BY id DESC LIMIT $3)`,
      [session.sessionId, token.id, UNUSED_TOKENS_KEPT - 1],
    );
    return issueTokens(context, transaction, session, token.id);
  });
};

const endSession = async (context, refreshToken) => {
  const {sessionId} = await readRefreshToken(context, refreshToken);
  await context.database.query('DELETE FROM sessions WHERE id = $1', [
    sessionId,
  ]);
};

// Asks the database every time, so that a sign-out, a password reset, a
// suspension or a deletion holds at once.
const userOfAccessToken = async (context, accessToken) => {
  const session = await readAccessToken(context, accessToken);
  const user = await context.database.queryOne(
    `SELECT users.id, email, role, sessions.id AS "sessionId"
     FROM sessions JOIN users ON users.id = user_id
     WHERE sessions.id = $1 AND suspended_at IS NULL`,
    [session.sessionId],
  );
  if (!user) {
    await refuseEndedSession(context.database, session);
  }
  return user;
};

export {endSession, refreshSession, startSession, userOfAccessToken};
