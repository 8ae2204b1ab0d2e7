import {newUuid} from '../crypto/keys';
import {createHttp} from './http';
import {createLogoutQueue} from './logoutQueue';
import {createSession} from './session';

// The ways to reach our server, from which each area builds its calls.
const createClient = ({server, keystore, crypto, clock}, onRefused) => {
  const http = createHttp({server, clock});
  const postSignedOut = (path, body) => http({method: 'POST', path, body});
  const logoutQueue = createLogoutQueue({keystore, postSignedOut});
  const session = createSession({
    keystore,
    clock,
    postSignedOut,
    logoutQueue,
    onRefused,
  });

  const call = (method, path, body) =>
    session.withAccessToken(accessToken =>
      http({method, path, body, accessToken}),
    );

  // Adds a `requestId` to a form, and keeps to the same one until `send` succeeds.
  // So the server knows a second try for a repeat, if it acted on the first.
  const withRequestId = send => {
    let requestId = null;
    return async form => {
      requestId ??= newUuid(crypto);
      const result = await send({...form, requestId});
      requestId = null;
      return result;
    };
  };

  return {http, call, postSignedOut, withRequestId, session, logoutQueue};
};

export {createClient};
