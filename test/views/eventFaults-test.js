import {DAY, SECOND} from '@earshot/contract/time';
import {TSpan} from 'react-native-svg';
import {logIn, withSession} from '../server/support/client';
import {fromNow} from '../server/support/samples';
import {appRoomForEachTest} from '../support/appRoom';
import {loginOf, matchedWithBen, signedIn} from '../support/appSteps';
import {
  createEvent,
  enterCode,
  hostEvent,
  openConsole,
  organiseEvent,
  pickTime,
  reopenApp,
  shownCode,
} from '../support/eventSteps';
import {answerWith} from '../support/testInternet';

const room = appRoomForEachTest();

const TIME_TO_HEAR = 3 * SECOND;

const openLink = (phone, code) =>
  room.act(() => phone.openLink(`${room.server.url}/join#${code}`));

describe('the organiser of a private event', () => {
  let olga;
  beforeEach(async () => {
    olga = await openConsole(room);
    await createEvent(olga, 'Private');
  });

  it('can take back a change whose answer was lost', async () => {
    await olga.press('Edit event', 'Public');
    room.internet.cutAfter('PUT /events/:id');
    await olga.press('Save');
    room.internet.restore();

    await olga.press('Private', 'Save');

    expect(await room.server.query('SELECT is_private FROM events')).toEqual([
      {is_private: true},
    ]);
  });

  it('keeps a field that was put back when the form next refreshes', async () => {
    await olga.press('Edit event');
    await olga.fill({'Event name': 'Makers Week'});
    room.internet.cutAfter('PUT /events/:id');
    await olga.press('Save');
    await olga.fill({'Event name': 'Makers Summit'});

    room.internet.restore();
    await reopenApp(olga);

    expect(olga.field('Event name')).toHaveDisplayValue('Makers Summit');
  });

  it('is warned about the old code while the answer to New code is lost', async () => {
    room.internet.cutAfter('POST /events/:id/code');

    await olga.press('New code', 'Make a new code');

    expect(olga).toShow(/may have been replaced/);
  });

  it('is not asked to unlock it on scanning its picture', async () => {
    await openLink(olga, shownCode(olga));

    expect(olga).not.toShow('Unlock this event?');
  });

  it("loses the server's error on the end when the start is corrected", async () => {
    const {'E-mail': email, Password: password} = loginOf('Olga');
    const {body: session} = await logIn(room.server, {email, password});
    const [{id}] = await room.server.query('SELECT id FROM events');
    await olga.press('Edit event');
    await withSession(room.server, session).call(`PUT /events/${id}`, {
      startsAt: fromNow(room.server, 7 * DAY),
      endsAt: fromNow(room.server, 8 * DAY),
    });
    await pickTime(room, olga.field('Ends'), 2 * DAY);
    await olga.press('Save');
    expect(olga).toShow('The event must end after it starts.');

    await pickTime(room, olga.field('Starts'), DAY);

    expect(olga).not.toShow('The event must end after it starts.');
  });
});

it('tells an organiser that Bluetooth is why no beacon is heard', async () => {
  const {olga} = await organiseEvent(room, 'Private');

  await olga.setBluetooth(false);
  await room.wait(TIME_TO_HEAR);

  expect(olga).toShow(/Bluetooth (is )?off/);
});

describe('an attendee', () => {
  let host, ana;
  beforeEach(async () => {
    host = await hostEvent(room, {isPrivate: true});
    ana = await signedIn(room, 'Ana');
  });

  it('is told on Events that Bluetooth is why no beacon is heard', async () => {
    host.beacon.isOn = false;
    await ana.setBluetooth(false);

    await enterCode(ana, host.event.code);

    expect(ana).toShow(/Bluetooth (is )?off/);
  });

  it('gets back in by the link when version 1.0 left them with no pass', async () => {
    const {id, code, ...details} = host.event;
    const asReleased = JSON.stringify({...details, eventId: id});
    room.internet.intercept = answerWith(200, asReleased);
    await enterCode(ana, code);
    room.internet.intercept = null;
    await host.edit({isPrivate: false});
    await host.edit({isPrivate: true});
    await reopenApp(ana);

    await openLink(ana, code);

    expect(ana).toShow('Unlock this event?');
  });

  it('can open a link that has text after its code', async () => {
    await openLink(ana, `${host.event.code}?utm_source=mail`);

    expect(ana).toShow('Unlock this event?');
  });

  it('can paste a link that ends a sentence', async () => {
    await enterCode(ana, `${room.server.url}/join#${host.event.code}.`);

    expect(ana).toShow('Event unlocked');
  });
});

it("drops a deleted event's name from a match's card", async () => {
  const host = await hostEvent(room);
  const {ana} = await matchedWithBen(room);

  await host.cancel();
  await reopenApp(ana);
  await room.wait(30 * SECOND);

  expect(ana).not.toShow(/Makers Summit/);
});

it("gives an event's picture no inline size on iOS, where that crashes", async () => {
  const olga = await signedIn(room, 'Olga', {hardware: {platform: 'ios'}});
  await olga.press('Events', 'Organiser console', 'Become an organiser');

  await createEvent(olga, 'Private');

  const spans = olga.view().UNSAFE_getAllByType(TSpan);
  expect(spans.map(span => span.props.inlineSize).filter(Boolean)).toEqual([]);
});

it('takes an event link with the other of http and https', async () => {
  const {event} = await hostEvent(room, {isPrivate: true});
  const ana = await signedIn(room, 'Ana');
  const {protocol, host} = new URL(room.server.url);
  const scheme = protocol === 'https:' ? 'http' : 'https';

  await room.act(() => ana.openLink(`${scheme}://${host}/join#${event.code}`));

  expect(ana).toShow('Unlock this event?');
});
