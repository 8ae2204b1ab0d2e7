import {nullOn} from './apiErrors';

const createAccountApi = ({call, postSignedOut}) => ({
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
});

export {createAccountApi};
