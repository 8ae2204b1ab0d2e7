import {queryOnce} from '../database.js';
import {addVirtualAuthenticator} from '../virtualAuthenticator.js';
import {signUp} from './steps.js';

const tourPassword = async ({phone, shoot}) => {
  await phone.press('Change password');
  await phone.fill({
    'Current password': 'a wrong guess',
    'New password': 'another password',
  });
  await phone.press('Save');
  await phone.see('not your current password');
  await shoot('change-password-refused');
  await phone.fill({'Current password': 'a long password'});
  await phone.press('Save');
  await phone.see('Password changed');
  await shoot('password-changed');
};

const tourPasskeys = async ({page, phone, shoot}) => {
  await addVirtualAuthenticator(page);
  await phone.press('Passkeys');
  await phone.see('No passkeys yet');
  await shoot('passkeys-empty');
  await phone.press('Add a passkey');
  await phone.see(/^Passkey \S{4}$/);
  await shoot('passkeys');
  await phone.press(/^Remove Passkey/);
  await shoot('remove-passkey');
  await phone.press('Cancel');
  await phone.set('Internet', false);
  await shoot('passkeys-offline');
  await phone.set('Internet', true);
  await phone.press('Back');
};

const tourSettings = async ({page, phone, shoot, databaseUrl}) => {
  await signUp(phone);
  await phone.press('Settings');
  await shoot('settings');
  await phone.press('Edit profile');
  await shoot('edit-profile');
  await phone.press('Back', 'Ad consent', /^Connections/);
  await shoot('ad-with-consent');
  await phone.press('Settings');
  await phone.control('Support').scrollIntoViewIfNeeded();
  await shoot('settings-account');
  await tourPassword({phone, shoot});
  await tourPasskeys({page, phone, shoot});

  await phone.press('Sign out');
  await shoot('sign-out-question');
  await phone.press('Cancel', 'Delete account', 'Delete my account');
  await shoot('delete-account');
  await queryOnce(databaseUrl, 'DELETE FROM sessions');
  await phone.fill({'Type DELETE to confirm': 'DELETE'});
  await phone.press('Delete my account');
  await phone.see('Nothing was deleted');
  await shoot('not-deleted');

  await phone.fill({'E-mail': 'sam@example.com', Password: 'another password'});
  await phone.press('Sign in', 'Settings');
  await queryOnce(
    databaseUrl,
    "UPDATE users SET suspended_at = now(), suspension_reason = 'Threats in a chat.'",
  );
  await phone.restart();
  await phone.see('is suspended');
  await shoot('suspended');
};

export {tourSettings};
