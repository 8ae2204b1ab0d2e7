import {SECOND} from '@earshot/contract/time';
import {setIntent, signedIn} from '../../support/appSteps';
import {
  createEvent,
  enterCode,
  fillInBeacon,
  hostEvent,
  openConsole,
  organiseEvent,
  reopenApp,
  shownCode,
} from '../../support/eventSteps';
import {TIME_TO_MEET} from '../../support/radioRoom';

const asAttendee = async room => {
  const phone = await signedIn(room, 'Ana');
  return {phone, host: await hostEvent(room)};
};

const onOwnEvent = async room => {
  const phone = await openConsole(room);
  await createEvent(phone, 'Private');
  return {phone, code: shownCode(phone)};
};

const eventRows = [
  {
    name: 'getPublicEvents',
    route: 'GET /events/public',
    outcome: 'learns the event once the network is back',
    prepare: asAttendee,
    act: ({phone}) => reopenApp(phone),
    retry: ({room}) => room.wait(3 * SECOND),
    check: ({phone}) => expect(phone).toShow(/At Makers Summit/),
  },
  {
    name: 'unlockEvent',
    route: 'POST /events/unlock',
    outcome: 'keeps the typed code for a second try',
    prepare: asAttendee,
    act: ({phone, host}) => enterCode(phone, host.event.code),
    retry: ({phone}) => phone.press('Unlock'),
    check: ({phone}) => expect(phone).toHaveControl('Forget Makers Summit'),
  },
  {
    name: 'refreshEvents',
    route: 'POST /events/refresh',
    outcome: 'gets the change once the network is back',
    prepare: asAttendee,
    act: async ({phone, host}) => {
      await enterCode(phone, host.event.code);
      await host.edit({name: 'Makers Week'});
      await reopenApp(phone);
    },
    retry: null,
    check: ({phone}) => expect(phone).toShow('Makers Week'),
  },
  {
    name: 'countMatch',
    route: 'POST /events/matches',
    outcome: 'counts the pair once',
    prepare: async room => {
      await hostEvent(room);
      const phones = [await signedIn(room, 'Ana'), await signedIn(room, 'Ben')];
      return {phone: phones[0], phones};
    },
    act: async ({room, phones: [ana, ben]}) => {
      await setIntent(ana);
      await setIntent(ben);
      await room.wait(TIME_TO_MEET);
    },
    // Either phone may be the one that reports.
    retry: ({phones: [, ben]}) => reopenApp(ben),
    check: async ({room}) =>
      expect(await room.server.query('TABLE match_receipts')).toHaveLength(1),
  },
  {
    name: 'getOwnEvents',
    route: 'GET /events',
    outcome: 'says "No events yet" only once it knows',
    prepare: async room => ({phone: await openConsole(room)}),
    act: async ({phone}) => {
      await phone.press('Back', 'Organiser console');
      expect(phone).toShow('Could not load your events');
    },
    retry: null,
    check: ({phone}) => expect(phone).toShow('No events yet'),
  },
  {
    name: 'getMatchCount',
    route: 'GET /events/:id/stats',
    outcome: 'shows the count once the network is back',
    prepare: onOwnEvent,
    act: ({phone}) => phone.press('Count again'),
    retry: null,
    check: ({phone}) => expect(phone).toShow('0 matches'),
  },
  {
    name: 'createEvent',
    route: 'POST /events',
    outcome: 'makes one event, with a code that works',
    prepare: async room => ({phone: await openConsole(room)}),
    act: ({phone}) => createEvent(phone, 'Private'),
    retry: ({phone}) => phone.press('Save'),
    check: async ({room, phone}) => {
      expect(await room.server.query('TABLE events')).toHaveLength(1);
      expect(phone).toHaveControl('Share link');
    },
  },
  {
    name: 'updateEvent',
    route: 'PUT /events/:id',
    outcome: 'shows the saved name to someone who gives up',
    prepare: onOwnEvent,
    act: async ({phone}) => {
      await phone.press('Edit event');
      await phone.fill({'Event name': 'Makers Week'});
      await phone.press('Save', 'Back', 'Discard');
    },
    retry: null,
    check: ({phone}) => expect(phone).toShow('Makers Week'),
  },
  {
    name: 'deleteEvent',
    route: 'DELETE /events/:id',
    outcome: 'says that it is deleted once the network is back',
    prepare: onOwnEvent,
    act: ({phone}) => phone.press('Delete event', 'Delete'),
    retry: null,
    check: ({phone}) => expect(phone).toShow('This event has been deleted.'),
  },
  {
    name: 'renewEventCode',
    route: 'POST /events/:id/code',
    outcome: 'stops showing the dead code',
    prepare: onOwnEvent,
    act: ({phone}) => phone.press('New code', 'Make a new code'),
    retry: null,
    check: ({phone, code}) => expect(phone).not.toShow(code),
  },
  {
    name: 'addAnchor',
    route: 'POST /anchors',
    outcome: 'lists the beacon after a second try',
    prepare: onOwnEvent,
    act: async ({phone}) => {
      await fillInBeacon(phone);
      await phone.press('Register beacon');
    },
    retry: ({phone}) => phone.press('Register beacon'),
    check: ({phone}) => expect(phone).toHaveControl('Remove Main hall'),
  },
  {
    name: 'removeAnchor',
    route: 'DELETE /events/:id/anchors/:beaconId',
    outcome: 'shows it gone once the network is back',
    prepare: async room => ({
      phone: (await organiseEvent(room, 'Private')).olga,
    }),
    act: ({phone}) => phone.press('Remove Main hall', 'Remove'),
    retry: null,
    check: ({phone}) => expect(phone).not.toShow('Main hall'),
  },
];

export {eventRows};
