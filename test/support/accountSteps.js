import {createAuthenticator} from '../server/support/authenticator';
import {PASSWORD, loginOf, signedIn} from './appSteps';

const ANA = {email: loginOf('Ana')['E-mail'], password: PASSWORD};

const signOut = phone => phone.press('Settings', 'Sign out', 'Sign me out');

// Leaves Ana on Sign in, with her address and password typed.
const signedOut = async room => {
  const phone = await signedIn(room, 'Ana');
  await signOut(phone);
  await phone.fill(loginOf('Ana'));
  return phone;
};

// Leaves Ana on Passkeys, on a phone that can make one.
const onPasskeys = async room => {
  const {create, get} = createAuthenticator();
  const from = {origin: room.server.url};
  const passkeys = {
    create: async options => create(options, from),
    get: async options => get(options, from),
  };
  const phone = await signedIn(room, 'Ana', {hardware: {passkeys}});
  await phone.press('Settings', 'Passkeys');
  return phone;
};

const deleteAccount = async (phone, word = 'DELETE') => {
  await phone.press('Settings', 'Delete account');
  await phone.fill({'Type DELETE to confirm': word});
  await phone.press('Delete my account');
};

export {ANA, deleteAccount, onPasskeys, signOut, signedOut};
