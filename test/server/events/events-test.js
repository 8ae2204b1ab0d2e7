import {limits} from '@earshot/contract/limits';
import {HOUR} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {rateLimitRules} from '../../../server/rateLimits/rules.js';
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
  (await organiser.call(`PUT /events/${event.id}`, changes)).body;

const ownEvents = async () => (await organiser.call('GET /events')).body.events;

it('answers a new event with its id, key and code', () => {
  expect(event).toEqual({
    ...sampleEvent(server),
    id: expect.any(String),
    eventKey: expect.stringMatching(/^[0-9a-f]{32}$/),
    tags: [],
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

describe('an event that is sent again with its id', () => {
  it('is stored once, as it was sent last', async () => {
    await create(organiser, {id: event.id, name: 'Makers Night'});

    expect(await ownEvents()).toMatchObject([
      {name: 'Makers Night', eventKey: event.eventKey},
    ]);
  });

  it('is stored once when the two calls overlap', async () => {
    const id = randomUUID();

    const answers = await atOnce(2, () => create(organiser, {id}));

    expect(tallyStatuses(answers)).toEqual({200: 2});
    expect(await ownEvents()).toHaveLength(2);
  });

  it('comes with a code that works', async () => {
    const {code} = (await create(organiser, {id: event.id})).body;

    expect(await organiser.call('POST /events/unlock', {code})).toMatchObject({
      body: {eventId: event.id},
    });
  });

  it('cannot be taken over by another organiser', async () => {
    const rival = await signUpOrganiser(server);

    const answer = await create(rival, {id: event.id, name: 'Taken over'});

    expect(answer).toMatchObject(refusal(404, 'not_found'));
    expect(
      await rival.call('POST /events/unlock', {code: event.code}),
    ).toMatchObject({body: {name: event.name}});
  });
});

it('tidies suggested tags, and keeps one spelling of each', async () => {
  const {tags} = await edit({tags: [' Robotics ', '#AI', 'A.I.']});

  expect(tags).toEqual(['robotics', 'ai']);
});

it.each([
  ['six tags', [...'abcdef']],
  ['a long tag', ['x'.repeat(limits.tagLength + 1)]],
  ['an e-mail address as a tag', ['olga@example.com']],
])('refuses %s', async (_, tags) => {
  expect(await create(organiser, {tags})).toMatchObject(
    refusal(400, 'invalid_input', 'tags'),
  );
});

it('leaves alone the fields that an edit does not name', async () => {
  const before = await edit({isPrivate: true, tags: ['ai']});

  expect(await edit({name: 'Dinner'})).toEqual({...before, name: 'Dinner'});
});

it('refuses an edit that moves the start past the stored end', async () => {
  const answer = await edit({startsAt: fromNow(server, 48 * HOUR)});

  expect(answer).toMatchObject({error: 'invalid_input', field: 'endsAt'});
  expect(await ownEvents()).toMatchObject([{startsAt: event.startsAt}]);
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

it('refuses a flood of changes', async () => {
  await server.query('UPDATE rate_limits SET used = $1 WHERE rule = $2', [
    rateLimitRules.eventChange.max,
    'eventChange',
  ]);

  expect(await edit({name: 'Dinner'})).toMatchObject({error: 'rate_limited'});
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
