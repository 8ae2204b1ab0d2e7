const tourAssistant = async ({page, phone, shoot}) => {
  await phone.press('Assistant');
  await shoot('assistant-empty');
  await phone.press('What does stealth do?');
  await phone.see('19 questions left');
  await shoot('assistant');
  await phone.set('Internet', false);
  await shoot('assistant-offline');
  await phone.set('Internet', true);
  await page.context().setOffline(true);
  await phone.fill({Question: 'How do I swap contacts?'});
  await phone.press('Send');
  await phone.see('Assistant unavailable');
  await shoot('assistant-unavailable');
  await page.context().setOffline(false);
  for (let left = 19; left >= 0; left -= 1) {
    await phone.fill({Question: 'How do I swap contacts?'});
    await phone.press('Send');
  }
  await phone.see('reached the limit');
  await shoot('assistant-limit');
  await phone.press('Back');
};

const tourSettings = async tour => {
  const {phone, shoot} = tour;
  await phone.press('Unlock with face or fingerprint');
  await phone.text('Sam Rivera').scrollIntoViewIfNeeded();
  await shoot('settings');
  await phone.press('Edit profile');
  await shoot('edit-profile');
  await phone.change(
    ({system}) => (system.permissions.notifications = 'blocked'),
  );
  await phone.press('Back', 'Notifications', 'Notifications');
  await shoot('notifications-refused');
  await phone.press('Cancel');
  await tourAssistant(tour);
  await phone.press('Blocked people');
  await shoot('blocked');
  await phone.press(/^Unblock Max/, /^Unblock [^M]/);
  await shoot('blocked-empty');
  await phone.press('Back', /^Connections/, /^Maximiliana/);
  await shoot('chat-closed');
  await phone.press('Go to the match');
  await shoot('match-to-be-made-again');
  await phone.press('Back', 'Back', 'Settings', 'Sign out');
  await shoot('sign-out-question');
  await phone.press('Cancel', 'Delete account', 'Delete my account');
  await shoot('delete-account');
};

export {tourSettings};
