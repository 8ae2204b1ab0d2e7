import {Unreachable, nullOn} from './apiErrors';
import {DailyLimitReached, askOverSocket} from './assistantSocket';
import {createHttp} from './http';
import {createSession} from './session';

// Every call that the app makes to our server. docs/server.md describes them.
const createApi = (services, onSessionRefused) => {
  const http = createHttp(services);
  const session = createSession(services, http, onSessionRefused);

  const signedIn = request =>
    session.withAccessToken(accessToken => http({...request, accessToken}));
  const call = async (method, path, body) =>
    (await signedIn({method, path, body})).body;
  const postSignedOut = async (path, body) =>
    (await http({method: 'POST', path, body})).body;

  return {
    session,

    signUp: form => postSignedOut('/auth/signup', form),
    logIn: form => postSignedOut('/auth/login', form),
    sendResetCode: form => postSignedOut('/auth/password/forgot', form),
    resetPassword: form => postSignedOut('/auth/password/reset', form),
    passkeyLoginOptions: () => postSignedOut('/auth/passkey/login/options'),
    logInWithPasskey: credential =>
      postSignedOut('/auth/passkey/login', credential),

    newPasskeyOptions: () => call('POST', '/auth/passkey/register/options'),
    registerPasskey: credential =>
      call('POST', '/auth/passkey/register', credential),
    getProfile: () => call('GET', '/profile').catch(nullOn(404)),
    putProfile: profile => call('PUT', '/profile', profile),
    becomeOrganiser: () => call('POST', '/account/organiser'),
    deleteAccount: () => call('DELETE', '/account'),

    getPublicEvents: etag =>
      signedIn({method: 'GET', path: '/events/public', etag}),
    unlockEvent: code => call('POST', '/events/unlock', {code}),
    getOwnEvents: async () => (await call('GET', '/events')).events,
    createEvent: event => call('POST', '/events', event),
    updateEvent: (id, event) => call('PUT', `/events/${id}`, event),
    deleteEvent: id => call('DELETE', `/events/${id}`).catch(nullOn(404)),
    renewEventCode: id => call('POST', `/events/${id}/code`),
    getEventStats: id => call('GET', `/events/${id}/stats`),
    addAnchor: anchor => call('POST', '/anchors', anchor),
    removeAnchor: (eventId, id) =>
      call('DELETE', `/events/${eventId}/anchors/${id}`).catch(nullOn(404)),

    countMatch: ({eventId, receipt}) =>
      call('POST', `/events/${eventId}/matches`, {receipt}),
    sendReport: report => call('POST', '/reports', report),

    askAssistant: (text, onProgress) =>
      session
        .withAccessToken(accessToken =>
          askOverSocket(services, {accessToken, text, onProgress}),
        )
        .catch(error => {
          throw error instanceof DailyLimitReached
            ? error
            : new Unreachable('Assistant unavailable, try later');
        }),
  };
};

export {createApi};
