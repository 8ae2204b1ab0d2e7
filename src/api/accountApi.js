import {nullOn} from './apiErrors';

const createAccountApi = ({
  call,
  http,
  postSignedOut,
  withRequestId,
  logoutQueue,
}) => {
  // Resolves to the new tokens and `serverProfile`, and stores nothing. A sign-in
  // needs both answers, since the profile decides which screen comes next.
  const signInAt = path => async body => {
    const tokens = await postSignedOut(path, body);
    const serverProfile = await http({
      method: 'GET',
      path: '/profile',
      accessToken: tokens.accessToken,
    }).catch(nullOn(404));
    return {...tokens, serverProfile};
  };

  return {
    signUp: withRequestId(signInAt('/auth/signup')),
    logIn: signInAt('/auth/login'),
    sendResetCode: withRequestId(form =>
      postSignedOut('/auth/password/forgot', form),
    ),
    resetPassword: withRequestId(signInAt('/auth/password/reset')),
    passkeyLoginOptions: () => postSignedOut('/auth/passkey/login/options'),
    logInWithPasskey: signInAt('/auth/passkey/login'),
    sendLogouts: logoutQueue.flush,

    getPasskeys: async () => (await call('GET', '/auth/passkeys')).passkeys,
    newPasskeyOptions: () => call('POST', '/auth/passkey/register/options'),
    registerPasskey: credential =>
      call('POST', '/auth/passkey/register', credential),
    removePasskey: id => call('POST', '/auth/passkey/remove', {id}),

    getProfile: () => call('GET', '/profile').catch(nullOn(404)),
    putProfile: profile => call('PUT', '/profile', profile),

    getAccount: () => call('GET', '/account'),
    changePassword: form => call('POST', '/account/password', form),
    becomeOrganiser: () => call('POST', '/account/organiser'),
    deleteAccount: () => call('DELETE', '/account'),
  };
};

export {createAccountApi};
