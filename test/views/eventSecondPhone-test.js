import {logIn, withSession} from '../server/support/client';
import {appRoomForEachTest} from '../support/appRoom';
import {loginOf} from '../support/appSteps';
import {createEvent, openConsole, shownCode} from '../support/eventSteps';

const room = appRoomForEachTest();

// Olga has an event open on one phone, while another of hers changes it.
let olga, otherPhone, eventId;
beforeEach(async () => {
  olga = await openConsole(room);
  await createEvent(olga, 'Public');
  const {'E-mail': email, Password: password} = loginOf('Olga');
  const {body: session} = await logIn(room.server, {email, password});
  otherPhone = withSession(room.server, session);
  [{id: eventId}] = await room.server.query('SELECT id FROM events');
});

const editOnOtherPhone = changes =>
  otherPhone.call(`PUT /events/${eventId}`, changes);

it('opens the form on the current values', async () => {
  await editOnOtherPhone({name: 'Makers Week'});

  await olga.press('Edit event');

  expect(olga.field('Event name')).toHaveDisplayValue('Makers Week');
});

it('keeps the event private when an open form saves only a new name', async () => {
  await olga.press('Edit event');
  await editOnOtherPhone({isPrivate: true});

  await olga.fill({'Event name': 'Makers Week'});
  await olga.press('Save');

  expect(olga).toShow('Makers Week');
  expect(olga).toShow('Private event');
});

it('keeps what was typed when the other change reaches the open form', async () => {
  await olga.press('Edit event');
  await olga.fill({'Event name': 'Makers Week'});
  await editOnOtherPhone({name: 'Makers Night', isPrivate: true});

  await olga.setOnline(false);
  await olga.setOnline(true);
  await olga.press('Save');

  expect(olga).toShow('Makers Week');
});

it.each(['Share link', 'Share picture', 'Copy event code'])(
  'drops a replaced code at "%s", and shares nothing',
  async button => {
    const code = shownCode(olga);
    await otherPhone.call(`POST /events/${eventId}/code`);
    const handedOut = [...olga.system.log];

    await olga.press(button);

    expect(olga.system.log).toEqual(handedOut);
    expect(olga).not.toShow(code);
  },
);
