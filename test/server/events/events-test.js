import {limits} from '@earshot/contract/limits';
import {HOUR} from '@earshot/contract/time';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, signUp, signUpOrganiser} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {
  BEACON_ID,
  fromNow,
  sampleAnchor,
  sampleEvent,
} from '../support/samples.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

let organiser;
let event;
beforeEach(async () => {
  ({organiser, event} = await organiseEvent(server));
});

const create = (user, changes) =>
  user.call('POST /events', sampleEvent(server, changes));

const edit = async changes =>
  (
    await organiser.call(
      `PUT /events/${event.id}`,
      sampleEvent(server, changes),
    )
  ).body;

const ownEvents = async () => (await organiser.call('GET /events')).body.events;

it('answers a new event with its id, key and code', () => {
  expect(event).toEqual({
    ...sampleEvent(server),
    id: expect.any(String),
    eventKey: expect.stringMatching(/^[0-9a-f]{32}$/),
    anchors: [],
    code: expect.any(String),
  });
});

it("lists only one's own events, without their codes", async () => {
  await organiseEvent(server);

  expect(await ownEvents()).toEqual([{...event, code: undefined}]);
});

it('refuses an attendee without signing them out', async () => {
  expect(await create(await signUp(server))).toMatchObject(
    refusal(409, 'not_organiser'),
  );
});

it('refuses an event that ends before it starts', async () => {
  expect(
    await create(organiser, {endsAt: fromNow(server, -HOUR)}),
  ).toMatchObject(refusal(400, 'invalid_input', 'endsAt'));
});

it('holds an organiser to the limit, even with calls at once', async () => {
  const answers = await atOnce(limits.eventsPerOrganiser + 4, () =>
    create(organiser),
  );

  expect(tallyStatuses(answers)).toEqual({
    200: limits.eventsPerOrganiser - 1,
    409: 5,
  });
});

it('saves an edit and keeps the key', async () => {
  await edit({name: 'Makers Night'});

  expect(await ownEvents()).toMatchObject([
    {name: 'Makers Night', eventKey: event.eventKey},
  ]);
});

it('gives a time with an offset back in UTC', async () => {
  const {startsAt} = await edit({startsAt: '2031-03-10T09:00:00+05:30'});

  expect(startsAt).toBe('2031-03-10T03:30:00.000Z');
});

it('gives an event that turns private a new key and new namespaces', async () => {
  const {body: anchor} = await organiser.call(
    'POST /anchors',
    sampleAnchor(event),
  );

  const {eventKey, anchors} = await edit({isPrivate: true});

  expect(eventKey).not.toBe(event.eventKey);
  expect(anchors[0].namespace).not.toBe(anchor.namespace);
});

it('keeps the key of an event that stays private', async () => {
  const {eventKey} = await edit({isPrivate: true});

  expect(await edit({isPrivate: true, name: 'Dinner'})).toMatchObject({
    eventKey,
  });
});

it('deletes an event', async () => {
  await organiser.call(`DELETE /events/${event.id}`);

  expect(await ownEvents()).toEqual([]);
});

it.each([
  ['PUT /events/:id', () => sampleEvent(server, {name: 'Taken over'})],
  ['DELETE /events/:id', () => undefined],
  ['POST /events/:id/code', () => undefined],
  ['GET /events/:id/stats', () => undefined],
  ['POST /anchors', () => sampleAnchor(event, {id: 'ffffffffffff'})],
  [`DELETE /events/:id/anchors/${BEACON_ID}`, () => undefined],
])("answers %s on another's event with 404", async (route, body) => {
  await organiser.call('POST /anchors', sampleAnchor(event));
  const before = await ownEvents();
  const rival = await signUpOrganiser(server);

  const answer = await rival.call(route.replace(':id', event.id), body());

  expect(answer).toMatchObject(refusal(404, 'not_found'));
  expect(await ownEvents()).toEqual(before);
});
