import {DAY, MINUTE} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {openDatabase} from '../../../server/database/database.js';
import {publicListReader} from '../../../server/events/publicListCache.js';
import {atOnce, signUp} from '../support/client.js';
import {
  addPublicEvents,
  organiseEvent,
  setSuspended,
} from '../support/events.js';
import {BEACON_ID, fromNow, sampleAnchor} from '../support/samples.js';
import {
  afterThisTest,
  serverForFile,
  startSecondServer,
} from '../support/servers.js';

const server = serverForFile();

let attendee;
beforeEach(async () => {
  await server.query('TRUNCATE events CASCADE');
  attendee = await signUp(server);
});

const fetchList = (query, headers) =>
  attendee.call(`GET /events/public?${new URLSearchParams(query)}`, undefined, {
    headers,
  });

const readList = async query => (await fetchList(query)).body;
const namesIn = ({events}) => events.map(({name}) => name);

const inDays = days => ({
  startsAt: fromNow(server, days * DAY),
  endsAt: fromNow(server, (days + 1) * DAY),
});

it.each(['gzip', 'identity'])(
  'gives keys, tags and beacon IDs, encoded as %s',
  async encoding => {
    const {organiser, event} = await organiseEvent(server, {tags: ['ai']});
    await organiser.call('POST /anchors', sampleAnchor(event));

    const {body} = await fetchList({}, {'accept-encoding': encoding});

    const {id, name, eventKey, startsAt, endsAt} = event;
    expect(body.events).toEqual([
      {
        eventId: id,
        name,
        eventKey,
        startsAt,
        endsAt,
        tags: ['ai'],
        beaconIds: [BEACON_ID],
      },
    ]);
  },
);

it('lists the coming month, and no later, past or private event', async () => {
  await organiseEvent(server, {name: 'Coming', ...inDays(30)});
  await organiseEvent(server, {name: 'Later', ...inDays(31)});
  await organiseEvent(server, {name: 'Past', ...inDays(-30)});
  await organiseEvent(server, {name: 'Private', isPrivate: true});

  expect(namesIn(await readList())).toEqual(['Coming']);
});

it('drops an event that ends', async () => {
  await organiseEvent(server, {endsAt: fromNow(server, MINUTE)});
  await readList();

  server.clock.advance(MINUTE);

  expect(namesIn(await readList())).toEqual([]);
});

it('answers 304 while the list is the same', async () => {
  const {headers} = await fetchList();
  await organiseEvent(server, {isPrivate: true});

  expect(await fetchList({}, {'if-none-match': headers.etag})).toMatchObject({
    status: 304,
  });
});

it.each([{since: 'yesterday'}, {after: '\0'}])('refuses %j', async query => {
  expect(await fetchList(query)).toMatchObject({status: 400});
});

describe('a phone that has a version of the list', () => {
  let organiser, event, since;
  beforeEach(async () => {
    ({organiser, event} = await organiseEvent(server, inDays(20)));
    since = (await readList()).version;
  });

  const edit = changes => organiser.call(`PUT /events/${event.id}`, changes);

  it('gets only what has changed', async () => {
    await organiseEvent(server, {name: 'New'});

    expect(await readList({since})).toMatchObject({
      isWhole: false,
      events: [{name: 'New'}],
      removedIds: [],
    });
  });

  it('gets at once a change that was made through another server', async () => {
    await readList({since});

    await organiseEvent(await startSecondServer(server), {name: 'New'});

    expect(namesIn(await readList({since}))).toEqual(['New']);
  });

  it('gets a new beacon', async () => {
    await organiser.call('POST /anchors', sampleAnchor(event));

    expect(await readList({since})).toMatchObject({
      events: [{beaconIds: [BEACON_ID]}],
    });
  });

  it('gets an event that has come near without changing', async () => {
    await organiseEvent(server, {name: 'Later', ...inDays(35)});
    const {version} = await readList();

    server.clock.advance(5 * DAY);
    attendee = await signUp(server);

    expect(namesIn(await readList({since: version}))).toEqual(['Later']);
  });

  it.each([
    ['is deleted', () => organiser.call(`DELETE /events/${event.id}`)],
    ['turns private', () => edit({isPrivate: true})],
    ['moves to next year', () => edit(inDays(365))],
    ['loses its organiser', () => organiser.call('DELETE /account')],
    [
      'has its organiser suspended',
      () => setSuspended(server, organiser, true),
    ],
  ])('is told to drop an event that %s', async (_, change) => {
    await change();

    expect(await readList({since})).toMatchObject({
      events: [],
      removedIds: [event.id],
    });
  });

  it('gets the events of an organiser who is restored', async () => {
    await setSuspended(server, organiser, true);
    const {version} = await readList();

    await setSuspended(server, organiser, false);

    expect(namesIn(await readList({since: version}))).toEqual([event.name]);
  });

  it('gets the whole list from a database that never had that version', async () => {
    const unknown = `${randomUUID()}.2031-03-10`;

    expect(await readList({since: unknown})).toMatchObject({
      isWhole: true,
      events: [{name: event.name}],
    });
  });

  it('gets the whole list when it is 10,000 changes behind', async () => {
    await addPublicEvents(server, 5000);

    expect(await readList({since})).toMatchObject({isWhole: true});
  });
});

it('builds a page once for 500 people who ask together', async () => {
  await organiseEvent(server);
  const database = openDatabase(server.databaseUrl);
  afterThisTest(database.close);
  const read = publicListReader({database, clock: server.clock});

  const pages = await atOnce(500, () => read({}));

  expect(new Set(pages).size).toBe(1);
});
