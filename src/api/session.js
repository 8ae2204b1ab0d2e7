import {REFRESH_TOKEN_LIFETIME} from '@earshot/contract/account';
import {z} from 'zod';
import {UserFacingError} from '../utils/userFacingError';
import {NEEDS_CONNECTION, Unreachable, hasStatus} from './apiErrors';

const KEYSTORE_ITEM = 'session';

const tokensSchema = z.object({
  userId: z.uuid(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

// A call outlived its session, so its answer is for no one.
class SessionEnded extends UserFacingError {
  constructor() {
    super('You are signed out.');
  }
}

const isRefused = error => hasStatus(error, 401, 403);

// The tokens, kept in the keystore. `onRefused(code)` is called when the server
// will no longer have them.
const createSession = ({keystore, clock}, http, onRefused) => {
  let current = null;

  const store = async answer => {
    const {data} = tokensSchema.safeParse(answer);
    if (!data) {
      throw new Unreachable(NEEDS_CONNECTION);
    }
    const tokens = {...data, renewedAt: clock.now()};
    await keystore.write(KEYSTORE_ITEM, JSON.stringify(tokens));
    return tokens;
  };

  const adopt = tokens => {
    current = {tokens, refreshing: null};
    return tokens.userId;
  };

  const requireCurrent = session => {
    if (!session || session !== current) {
      throw new SessionEnded();
    }
  };

  const refresh = async session => {
    const body = {refreshToken: session.tokens.refreshToken};
    const answer = await http({method: 'POST', path: '/auth/refresh', body});
    requireCurrent(session);
    session.tokens = await store(answer.body);
  };

  // Calls that meet the same expired token share one refresh.
  const replace = async (session, expired) => {
    if (session.tokens === expired) {
      session.refreshing ??= refresh(session).finally(() => {
        session.refreshing = null;
      });
      await session.refreshing;
    }
  };

  const refreshingOnce = async (session, attempt) => {
    const {tokens} = session;
    try {
      return await attempt(tokens.accessToken);
    } catch (error) {
      if (!isRefused(error)) {
        throw error;
      }
      await replace(session, tokens);
      return attempt(session.tokens.accessToken);
    }
  };

  const withAccessToken = async attempt => {
    const session = current;
    requireCurrent(session);
    try {
      const result = await refreshingOnce(session, attempt);
      requireCurrent(session);
      return result;
    } catch (error) {
      requireCurrent(session);
      if (!isRefused(error)) {
        throw error;
      }
      current = null;
      onRefused(error.code);
      throw new SessionEnded();
    }
  };

  return {
    withAccessToken,

    // These two resolve to the user's id.
    begin: async answer => adopt(await store(answer)),
    restore: async () => {
      const tokens = JSON.parse(await keystore.read(KEYSTORE_ITEM));
      const isValid =
        tokens && clock.now() - tokens.renewedAt < REFRESH_TOKEN_LIFETIME;
      return isValid ? adopt(tokens) : null;
    },

    end: async () => {
      const refreshToken = current?.tokens.refreshToken;
      current = null;
      if (refreshToken) {
        // Signing out works offline too. The token then lapses by itself.
        http({
          method: 'POST',
          path: '/auth/logout',
          body: {refreshToken},
        }).catch(() => {});
      }
      await keystore.remove(KEYSTORE_ITEM);
    },
  };
};

export {SessionEnded, createSession};
