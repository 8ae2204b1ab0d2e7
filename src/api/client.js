import {createHttp} from './http';
import {createSession} from './session';

// The ways to reach our server, from which each area builds its calls.
const createClient = ({server, keystore, clock}, onSessionRefused) => {
  const http = createHttp({server, clock});
  const session = createSession({keystore, clock}, http, onSessionRefused);

  const signedIn = request =>
    session.withAccessToken(accessToken => http({...request, accessToken}));

  return {
    session,
    signedIn,
    call: async (method, path, body) =>
      (await signedIn({method, path, body})).body,
    postSignedOut: async (path, body) =>
      (await http({method: 'POST', path, body})).body,
  };
};

export {createClient};
