import {ANA, deleteAccount, onPasskeys} from '../../support/accountSteps';
import {PASSWORD, signUp, signedIn} from '../../support/appSteps';

const onRadar = async room => ({phone: await signedIn(room, 'Ana')});

const addingPasskey = {
  outcome: 'ends with one passkey listed',
  prepare: async room => ({phone: await onPasskeys(room)}),
  act: ({phone}) => phone.press('Add a passkey'),
  check: ({phone}) => expect(phone.count(/^Passkey \S{4}$/)).toBe(1),
};

const accountRows = [
  {
    name: 'getProfile',
    route: 'GET /profile',
    outcome: 'opens the form on the stored profile',
    prepare: onRadar,
    act: ({phone}) => phone.press('Settings', 'Edit profile'),
    retry: null,
    check: ({phone}) =>
      expect(phone.field('Display name')).toHaveDisplayValue('Ana'),
  },
  {
    name: 'putProfile',
    route: 'PUT /profile',
    outcome: 'keeps the edit on the phone and on the server',
    prepare: onRadar,
    act: async ({phone}) => {
      await phone.press('Settings', 'Edit profile');
      await phone.fill({Headline: 'Edited'});
      await phone.press('Save');
    },
    retry: null,
    check: async ({room, phone}) => {
      expect(phone).toShow('Edited');
      expect(await room.server.query('SELECT headline FROM profiles')).toEqual([
        {headline: 'Edited'},
      ]);
    },
  },
  {
    name: 'getAccount',
    route: 'GET /account',
    outcome: 'shows the sign-in e-mail once the network is back',
    prepare: async room => ({phone: await room.addPhone('Ana')}),
    act: ({phone}) => signUp(phone),
    retry: ({phone}) => phone.press('Settings'),
    check: ({phone}) => expect(phone).toShow(ANA.email),
  },
  {
    name: 'changePassword',
    route: 'POST /account/password',
    outcome: 'says on a second try that it is changed',
    prepare: async room => {
      const phone = await signedIn(room, 'Ana');
      await phone.press('Settings', 'Change password');
      await phone.fill({
        'Current password': PASSWORD,
        'New password': 'another password',
      });
      return {phone};
    },
    act: ({phone}) => phone.press('Save'),
    check: ({phone}) => expect(phone).toShow('That is already your password.'),
  },
  {
    name: 'becomeOrganiser',
    route: 'POST /account/organiser',
    outcome: 'opens the console once the network is back',
    prepare: onRadar,
    act: ({phone}) =>
      phone.press('Settings', 'Organiser console', 'Become an organiser'),
    retry: null,
    check: ({phone}) => expect(phone).toShow('No events yet'),
  },
  {
    name: 'deleteAccount',
    route: 'DELETE /account',
    outcome: 'says that the account is deleted once the network is back',
    prepare: onRadar,
    act: ({phone}) => deleteAccount(phone),
    retry: null,
    check: ({phone}) => expect(phone).toShow('Your account has been deleted.'),
  },
  {
    name: 'getPasskeys',
    route: 'GET /auth/passkeys',
    outcome: 'shows the list once the network is back',
    prepare: onRadar,
    act: ({phone}) => phone.press('Settings', 'Passkeys'),
    retry: null,
    check: ({phone}) => expect(phone).toShow('No passkeys yet'),
  },
  {
    ...addingPasskey,
    name: 'newPasskeyOptions',
    route: 'POST /auth/passkey/register/options',
  },
  {
    ...addingPasskey,
    name: 'registerPasskey',
    route: 'POST /auth/passkey/register',
    retry: null,
  },
  {
    name: 'removePasskey',
    route: 'POST /auth/passkey/remove',
    outcome: 'shows it gone once the network is back',
    prepare: async room => {
      const phone = await onPasskeys(room);
      await phone.press('Add a passkey');
      return {phone};
    },
    act: ({phone}) => phone.press(/^Remove Passkey/, 'Remove'),
    retry: null,
    check: ({phone}) => expect(phone).toShow('No passkeys yet'),
  },
];

export {accountRows};
