import {HOUR} from '@earshot/contract/time';
import {lastResetCode} from '../../server/support/client';
import {ANA, onPasskeys, signOut, signedOut} from '../../support/accountSteps';
import {loginOf, passAgeGate, signedIn} from '../../support/appSteps';

const isOnRadar = ({phone}) => expect(phone).toHaveControl('Set intent');

const signingUp = {
  name: 'signUp',
  outcome: 'lets a second try at signing up reach Profile setup',
  prepare: async room => {
    const phone = await room.addPhone('Ana');
    await passAgeGate(phone);
    await phone.fill(loginOf('Ana'));
    return {phone};
  },
  act: ({phone}) => phone.press('Create account'),
  check: ({phone}) => expect(phone).toShow('Profile setup'),
};

const signingIn = {
  name: 'logIn',
  prepare: async room => ({phone: await signedOut(room)}),
  act: ({phone}) => phone.press('Sign in'),
};

const resetting = {
  name: 'resetPassword',
  outcome: 'lets a second try at the reset sign in',
  prepare: async room => {
    const phone = await signedOut(room);
    await phone.press('Forgot your password?', 'Send code');
    await phone.fill({
      Code: lastResetCode(room.server, ANA),
      'New password': 'another password',
    });
    return {phone};
  },
  act: ({phone}) => phone.press('Save and sign in'),
  check: isOnRadar,
};

const usingPasskey = {
  outcome: 'lets a second try sign in',
  prepare: async room => {
    const phone = await onPasskeys(room);
    await phone.press('Add a passkey', 'Back');
    await signOut(phone);
    return {phone};
  },
  act: ({phone}) => phone.press('Sign in with a passkey'),
  check: isOnRadar,
};

const signInRows = [
  {...signingUp, route: 'POST /auth/signup'},
  {...signingUp, route: 'GET /profile'},
  {
    ...signingIn,
    route: 'POST /auth/login',
    outcome: 'lets a second try sign in',
    check: isOnRadar,
  },
  {
    ...signingIn,
    route: 'GET /profile',
    outcome: 'does not let the next launch in without a password',
    retry: ({phone}) => phone.restart(),
    check: ({phone}) => expect(phone).toHaveControl('Sign in'),
  },
  {
    name: 'sendResetCode',
    route: 'POST /auth/password/forgot',
    outcome: 'does not replace the code that was mailed',
    prepare: async room => {
      const phone = await signedOut(room);
      await phone.press('Forgot your password?');
      return {phone};
    },
    act: ({phone}) => phone.press('Send code'),
    check: ({room, phone}) => {
      expect(phone).toShow(/a code is on its way/);
      expect(room.server.mails).toHaveLength(1);
    },
  },
  {...resetting, route: 'POST /auth/password/reset'},
  {...resetting, route: 'GET /profile'},
  {
    ...usingPasskey,
    name: 'passkeyLoginOptions',
    route: 'POST /auth/passkey/login/options',
  },
  {
    ...usingPasskey,
    name: 'logInWithPasskey',
    route: 'POST /auth/passkey/login',
  },
  {
    name: 'session',
    route: 'POST /auth/refresh',
    outcome: 'signs no one out',
    prepare: async room => ({phone: await signedIn(room, 'Ana')}),
    act: ({room}) => room.skip(HOUR),
    check: isOnRadar,
  },
  {
    name: 'sendLogouts',
    route: 'POST /auth/logout',
    outcome: 'leaves no token on the phone',
    prepare: async room => {
      const phone = await signedIn(room, 'Ana');
      const {refreshToken} = JSON.parse(
        await phone.disk.keystore.read('session'),
      );
      return {phone, refreshToken};
    },
    act: ({phone}) => signOut(phone),
    retry: null,
    check: ({phone, refreshToken}) =>
      expect(JSON.stringify(phone.disk.contents)).not.toContain(refreshToken),
  },
];

export {signInRows};
