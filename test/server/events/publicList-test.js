import {DAY, MINUTE} from '@earshot/contract/time';
import {openDatabase} from '../../../server/database/database.js';
import {publicListReader} from '../../../server/events/publicList.js';
import {atOnce, signUp} from '../support/client.js';
import {addPublicEvents, organiseEvent} from '../support/events.js';
import {
  BEACON_ID,
  fromNow,
  sampleAnchor,
  sampleEvent,
} from '../support/samples.js';
import {
  afterThisTest,
  startSecondServer,
  startServer,
} from '../support/servers.js';

let server;
let attendee;
beforeEach(async () => {
  server = await startServer();
  attendee = await signUp(server);
});

const fetchList = headers =>
  attendee.call('GET /events/public', undefined, {headers});

const listedNames = async () =>
  (await fetchList()).body.events.map(({name}) => name);

it.each(['gzip', 'identity'])(
  'gives keys and beacon IDs, encoded as %s',
  async encoding => {
    const {organiser, event} = await organiseEvent(server);
    await organiser.call('POST /anchors', sampleAnchor(event));

    const {body} = await fetchList({'accept-encoding': encoding});

    const {id, name, eventKey, startsAt, endsAt} = event;
    expect(body).toEqual({
      events: [
        {eventId: id, name, eventKey, startsAt, endsAt, beaconIds: [BEACON_ID]},
      ],
    });
  },
);

it('lists coming events, but not private or past ones', async () => {
  const inDays = days => ({
    startsAt: fromNow(server, days * DAY),
    endsAt: fromNow(server, (days + 1) * DAY),
  });
  await organiseEvent(server, {name: 'Coming', ...inDays(30)});
  await organiseEvent(server, {name: 'Past', ...inDays(-30)});
  await organiseEvent(server, {name: 'Private', isPrivate: true});

  expect(await listedNames()).toEqual(['Coming']);
});

it('answers 304 while the list is the same', async () => {
  const {headers} = await fetchList();
  await organiseEvent(server, {isPrivate: true});

  expect(await fetchList({'if-none-match': headers.etag})).toMatchObject({
    status: 304,
  });
});

it('shows at once an anchor that was added through another server', async () => {
  const {organiser, event} = await organiseEvent(
    await startSecondServer(server),
  );
  const {headers} = await fetchList();

  await organiser.call('POST /anchors', sampleAnchor(event));

  expect(await fetchList({'if-none-match': headers.etag})).toMatchObject({
    body: {events: [{beaconIds: [BEACON_ID]}]},
  });
});

it.each([
  ['ends', () => server.clock.advance(MINUTE)],
  ['is deleted', (user, id) => user.call(`DELETE /events/${id}`)],
  [
    'turns private',
    (user, id) =>
      user.call(`PUT /events/${id}`, sampleEvent(server, {isPrivate: true})),
  ],
  ['loses its organiser', user => user.call('DELETE /account')],
])('drops an event that %s', async (_, change) => {
  const {organiser, event} = await organiseEvent(server, {
    endsAt: fromNow(server, MINUTE),
  });
  expect(await listedNames()).toEqual([event.name]);

  await change(organiser, event.id);

  expect(await listedNames()).toEqual([]);
});

it('builds a list of 5,000 events once for 500 people who ask together', async () => {
  await addPublicEvents(server, 5000);
  const database = openDatabase(server.databaseUrl);
  afterThisTest(database.close);

  const lists = await atOnce(
    500,
    publicListReader({database, clock: server.clock}),
  );

  expect(new Set(lists).size).toBe(1);
  expect(JSON.parse(lists[0].json).events).toHaveLength(5000);
});
