import {passAgeGate} from './steps.js';

const tourSignIn = async ({phone, shoot}) => {
  await phone.press('I already have an account');
  await phone.fill({'E-mail': 'sam@example.com', Password: 'a wrong guess'});
  await phone.press('Sign in');
  await phone.see('password is wrong');
  await shoot('sign-in-refused');
  await phone.set('Internet', false);
  await shoot('sign-in-offline');
  await phone.set('Internet', true);
  await phone.press('Forgot your password?');
  await shoot('forgotten-password');
  await phone.press('Send code');
  await phone.see('a code is on its way');
  await shoot('new-password');
  await phone.press('Back', 'Back', 'I am new');
};

const tourOnboarding = async ({phone, iphone, shoot}) => {
  await phone.see('When were you born?');
  await shoot('welcome');
  await tourSignIn({phone, shoot});
  await phone.fill({
    Day: '1',
    Month: '1',
    Year: String(new Date().getFullYear() - 17),
  });
  await phone.press('Continue');
  await shoot('welcome-under-age');
  await passAgeGate(phone);

  await phone.fill({'E-mail': 'sam@example', Password: 'short'});
  await phone.press('Create account');
  await shoot('sign-up-errors');
  await phone.fill({'E-mail': 'sam@example.com', Password: 'a long password'});
  await phone.press('Create account');

  await phone.see('Use sam@example.com');
  await shoot('profile-setup');
  await phone.fill({
    'Display name': 'Sam Rivera',
    Headline: 'Write to sam@example.com',
  });
  await phone.press('Use sam@example.com');
  await shoot('profile-setup-contacts');
  await phone.press('Start-ups', 'Health', 'Running');
  await shoot('profile-setup-interests');
  await phone.press('Save');
  await shoot('profile-setup-error');
  await phone.fill({Headline: 'Building tools for clinics'});
  await phone.press('Save');
  await shoot('permissions-android');
  await phone.press('Continue');
  await shoot('lock-offer');

  await phone.press('Not now', 'Settings', 'Sign out', 'Sign me out');
  await shoot('signed-out');
  await phone.press('I am new');
  await shoot('welcome-with-back');

  await iphone.press('I already have an account');
  await iphone.fill({'E-mail': 'olga@example.com', Password: 'earshot-dev'});
  await iphone.press('Sign in');
  await iphone.see('Permissions');
  await shoot('permissions-iphone', iphone);
};

export {tourOnboarding};
