const tourUnlocking = async ({page, phone, shoot}) => {
  await phone.press('Events');
  await shoot('events-empty');
  await phone.fill({'Event code': 'WRONG123'});
  await phone.press('Unlock');
  await shoot('events-wrong-code');
  const anchorLabel = await page.getByText('private, code').textContent();
  await phone.fill({'Event code': anchorLabel.split(' ').at(-1)});
  await phone.set('Internet', false);
  await phone.press('Unlock');
  await shoot('events-offline');
  await phone.set('Internet', true);
  await phone.press('Unlock');
  await phone.see('Founders Dinner');
  await shoot('events');
};

const tourOrganising = async ({phone, iphone, shoot}) => {
  await phone.press('Settings', 'Organiser console');
  await shoot('become-organiser');
  await phone.press('Become an organiser');
  await phone.see('No events yet');
  await shoot('console-empty');
  await phone.press('Create an event');
  await phone.fill({
    'Event name':
      'The International Symposium on Neighbourhood Telecommunications',
  });
  await shoot('event-form');
  await phone.press('Save');
  await phone.see('0 matches');
  await shoot('own-event');
  await phone.press('New code');
  await shoot('new-code-question');
  await phone.press('Cancel');
  await phone.press('Add an anchor');
  await phone.fill({
    Label: 'Main hall',
    'Beacon ID': 'f7826da6-4fa2-4e98-8024-bc5b71e0893e',
  });
  await phone.press('Register anchor');
  await shoot('anchor-ibeacon');
  await phone.fill({'Beacon ID': '0x0A1B2C3D4E5F'});
  await phone.press('Register anchor');
  await phone.text('Not heard yet').scrollIntoViewIfNeeded();
  await shoot('anchor-not-heard');
  await phone.press('Edit event', 'Private');
  await phone.text('gets a new key').scrollIntoViewIfNeeded();
  await shoot('event-turning-private');
  await phone.press('Back', 'Discard', 'Back', 'Back');

  await iphone.press('Settings', 'Organiser console');
  await iphone.see('Founders Dinner');
  await shoot('console', iphone);
  await iphone.press('Makers Summit');
  await iphone.text('Heard just now').scrollIntoViewIfNeeded();
  await shoot('anchor-heard', iphone);
};

const tourEvents = async tour => {
  await tourUnlocking(tour);
  await tourOrganising(tour);
};

export {tourEvents};
