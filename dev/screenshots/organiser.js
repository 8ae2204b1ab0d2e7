import {signIn, signUp} from './steps.js';

const tourNewEvent = async ({phone, shoot}) => {
  await signUp(phone);
  await phone.press('Events', 'Organiser console');
  await shoot('become-organiser');
  await phone.press('Become an organiser');
  await phone.see('No events yet');
  await shoot('console-empty');
  await phone.set('Internet', false);
  await shoot('console-not-loaded');
  await phone.set('Internet', true);

  await phone.press('Create an event');
  await phone.fill({
    'Event name':
      'The International Symposium on Neighbourhood Telecommunications',
    Starts: '2020-03-02T09:00',
    Ends: '2020-03-02T17:00',
    'Suggested tags': 'mesh networks, ham radio',
  });
  await shoot('event-form');
  await phone.press('Save');
  await shoot('past-event-question');
  await phone.press('Cancel');
  await phone.fill({Starts: '2040-03-02T09:00', Ends: '2040-03-03T17:00'});
  await phone.press('Save');
  await phone.see('0 matches');
  await shoot('own-event');
  await phone.text('put the picture on a slide').scrollIntoViewIfNeeded();
  await shoot('steps-left');
  await phone.control('Share picture').scrollIntoViewIfNeeded();
  await shoot('qr-code');
  await phone.press('New code');
  await shoot('new-code-question');

  await phone.press('Cancel', 'Add a beacon');
  await phone.fill({
    Label: 'Main hall',
    'Beacon ID': 'f7826da6-4fa2-4e98-8024-bc5b71e0893e',
  });
  await phone.press('Register beacon');
  await shoot('ibeacon-refused');
  await phone.fill({'Beacon ID': '0x0A1B2C3D4E5F'});
  await phone.press('Register beacon');
  await phone.text('Not heard yet').scrollIntoViewIfNeeded();
  await shoot('beacon-not-heard');
  await phone.press('Edit event', 'Private');
  await phone.text('Turning private').scrollIntoViewIfNeeded();
  await shoot('turning-private');
};

const tourRunningEvent = async ({iphone, shoot}) => {
  await signIn(iphone, 'olga@example.com');
  await iphone.press('Events', 'Organiser console');
  await iphone.see('Founders Dinner');
  await shoot('console', iphone);
  await iphone.set('Internet', false);
  await iphone.press('Makers Summit');
  await shoot('own-event-offline', iphone);
  await iphone.text('Heard just now').scrollIntoViewIfNeeded();
  await shoot('beacon-heard', iphone);
};

const tourOrganiser = async tour => {
  await tourNewEvent(tour);
  await tourRunningEvent(tour);
};

export {tourOrganiser};
