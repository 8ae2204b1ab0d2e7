import {MINUTE} from '@earshot/contract/time';
import {SignJWT, errors, jwtVerify} from 'jose';
import {randomUUID} from 'node:crypto';
import {unauthorized} from '../http/refusals.js';

const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
const ALGORITHM = 'HS256';

const tokenFor = ({userId, sessionId}) =>
  new SignJWT({sub: userId, sid: sessionId})
    .setJti(randomUUID())
    .setProtectedHeader({alg: ALGORITHM});

const signAccessToken = ({keys, clock}, session) =>
  tokenFor(session)
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME))
    .sign(keys.accessToken);

// Signed, so that it still proves whose it is after the account is deleted. It
// has no expiry of its own: it lasts as long as its session.
const signRefreshToken = ({keys}, session) =>
  tokenFor(session).sign(keys.refreshToken);

const readToken = async (token, key, clock) => {
  try {
    const {payload} = await jwtVerify(token, key, {
      algorithms: [ALGORITHM],
      currentDate: new Date(clock.now()),
    });
    return {userId: payload.sub, sessionId: payload.sid};
  } catch (error) {
    throw error instanceof errors.JOSEError ? unauthorized() : error;
  }
};

const readAccessToken = ({keys, clock}, token) =>
  readToken(token, keys.accessToken, clock);

const readRefreshToken = ({keys, clock}, token) =>
  readToken(token, keys.refreshToken, clock);

export {readAccessToken, readRefreshToken, signAccessToken, signRefreshToken};
