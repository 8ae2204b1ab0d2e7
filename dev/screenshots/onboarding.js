const tourOnboarding = async ({phone, iphone, shoot}) => {
  await phone.see('When were you born?');
  await shoot('welcome');
  await phone.fill({
    Day: '1',
    Month: '1',
    Year: String(new Date().getFullYear() - 17),
  });
  await phone.press('Continue');
  await shoot('welcome-under-age');
  await phone.fill({Year: '1990'});
  await phone.press('Continue');

  await phone.fill({'E-mail': 'sam@example', Password: 'short'});
  await phone.press('Create account');
  await shoot('sign-up-errors');
  await phone.fill({'E-mail': 'sam@example.com', Password: 'a long password'});
  await phone.set('Internet', false);
  await phone.press('I have an account');
  await shoot('sign-in-offline');
  await phone.set('Internet', true);
  await phone.press('Forgot your password?');
  await shoot('forgotten-password');
  await phone.press('Send code');
  await phone.see('a code is on its way');
  await shoot('new-password');
  await phone.press('Back', 'Back', 'I am new', 'Create account');

  await phone.fill({
    'Display name': 'Sam Rivera',
    Headline: 'Write to sam@example.com',
  });
  await phone.press('Start-ups', 'Health', 'Running', 'Save');
  await shoot('profile-setup-error');
  await phone.fill({Headline: 'Building tools for clinics', Phone: ''});
  await shoot('profile-setup-contacts');
  await phone.press('Save');
  await shoot('permissions-android');
  await phone.press('Continue');
  await shoot('lock-offer');
  await phone.press('Not now');

  await iphone.fill({Day: '1', Month: '1', Year: '1990'});
  await iphone.press('Continue', 'I have an account');
  await iphone.fill({'E-mail': 'olga@example.com', Password: 'earshot-dev'});
  await iphone.press('Sign in');
  await iphone.see('When your iPhone is locked');
  await shoot('permissions-iphone', iphone);
  await iphone.press('Continue', 'Not now');
};

export {tourOnboarding};
