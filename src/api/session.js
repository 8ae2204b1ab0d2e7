import {REFRESH_TOKEN_LIFETIME} from '@earshot/contract/account';
import {z} from 'zod';
import {UserFacingError} from '../utils/userFacingError';
import {NEEDS_CONNECTION, Unreachable, hasStatus} from './apiErrors';

// Holds the tokens while someone is signed in, and `{ending}` afterwards.
const KEYSTORE_ITEM = 'session';

const tokensSchema = z.object({
  userId: z.uuid(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

// The session ended before or during a call. Any answer is dropped, since
// another account may be open by now.
class SessionEnded extends UserFacingError {
  constructor(cause) {
    super('You are signed out.', {cause});
  }
}

const isRefused = error => hasStatus(error, 401, 403);

// The signed-in user's tokens. `onRefused` is called with the server's error
// when it no longer accepts them.
const createSession = ({
  keystore,
  clock,
  postSignedOut,
  logoutQueue,
  onRefused,
}) => {
  let current = null;

  const storeTokens = async answer => {
    const {data, error} = tokensSchema.safeParse(answer);
    if (error) {
      throw new Unreachable(NEEDS_CONNECTION, {cause: error});
    }
    const tokens = {...data, renewedAt: clock.now()};
    await keystore.write(KEYSTORE_ITEM, JSON.stringify(tokens));
    return tokens;
  };

  const requireCurrent = (session, cause) => {
    if (!session || session !== current) {
      throw new SessionEnded(cause);
    }
  };

  const refresh = async session => {
    const {refreshToken} = session.tokens;
    const answer = await postSignedOut('/auth/refresh', {refreshToken});
    requireCurrent(session);
    session.tokens = await storeTokens(answer);
  };

  // Calls that meet the same expired token share one refresh.
  const replaceTokens = async (session, expired) => {
    if (session.tokens === expired) {
      session.refreshing ??= refresh(session).finally(() => {
        session.refreshing = null;
      });
      await session.refreshing;
    }
  };

  const sendWithOneRefresh = async (session, send) => {
    const {tokens} = session;
    try {
      return await send(tokens.accessToken);
    } catch (error) {
      if (!isRefused(error)) {
        throw error;
      }
      await replaceTokens(session, tokens);
      return send(session.tokens.accessToken);
    }
  };

  return {
    withAccessToken: async send => {
      const session = current;
      requireCurrent(session);
      try {
        const result = await sendWithOneRefresh(session, send);
        requireCurrent(session);
        return result;
      } catch (error) {
        requireCurrent(session, error);
        if (!isRefused(error)) {
          throw error;
        }
        current = null;
        onRefused(error);
        throw new SessionEnded(error);
      }
    },

    // Takes the server's answer to a sign-in, and resolves to the user's id.
    begin: async answer => {
      current = {tokens: await storeTokens(answer), refreshing: null};
      return current.tokens.userId;
    },

    // Resolves to `{userId}`, or to `{ending}`: why the last session ended, which
    // is null if there was none.
    restore: async () => {
      const stored = JSON.parse(await keystore.read(KEYSTORE_ITEM));
      if (!stored?.userId) {
        return {ending: stored?.ending ?? null};
      }
      if (clock.now() - stored.renewedAt >= REFRESH_TOKEN_LIFETIME) {
        return {ending: 'expired'};
      }
      current = {tokens: stored, refreshing: null};
      return {userId: stored.userId};
    },

    end: async ending => {
      // There is none if the server has refused the session.
      const refreshToken = current?.tokens.refreshToken;
      current = null;
      if (ending === 'deleted') {
        await keystore.remove(KEYSTORE_ITEM);
        return;
      }
      await keystore.write(KEYSTORE_ITEM, JSON.stringify({ending}));
      if (refreshToken) {
        await logoutQueue.add(refreshToken);
      }
    },
  };
};

export {SessionEnded, createSession};
