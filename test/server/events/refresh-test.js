import {limits} from '@earshot/contract/limits';
import {refusal} from '../support/answers.js';
import {signUp} from '../support/client.js';
import {organiseEvent, setSuspended} from '../support/events.js';
import {serverForFile} from '../support/servers.js';
import {readTables} from '../support/tables.js';

const server = serverForFile();

let organiser, event, attendee, held;

const unlock = user => user.call('POST /events/unlock', {code: event.code});
const edit = changes => organiser.call(`PUT /events/${event.id}`, changes);
const refresh = events => attendee.call('POST /events/refresh', {events});
const refreshed = async changes =>
  (await refresh([{...held, ...changes}])).body.events;

beforeEach(async () => {
  ({organiser, event} = await organiseEvent(server));
  attendee = await signUp(server);
  const {eventId, eventKey, pass} = (await unlock(attendee)).body;
  held = {eventId, eventKey, pass};
});

it('gives a change that follows a new code', async () => {
  await organiser.call(`POST /events/${event.id}/code`);
  await edit({name: 'Makers Week'});

  expect(await refreshed()).toMatchObject([{name: 'Makers Week'}]);
});

it('takes the key from a phone that has no pass', async () => {
  expect(await refreshed({pass: undefined})).toHaveLength(1);
});

it("gives nothing for the event's id alone", async () => {
  expect(await refreshed({eventKey: '00', pass: '00'})).toEqual([]);
});

it('gives the new key of an event that turns private to those who had a code', async () => {
  const {eventKey} = (await edit({isPrivate: true})).body;

  expect(await refreshed()).toMatchObject([{eventKey}]);
});

it('keeps that key from those who had only the public list', async () => {
  const [whilePublic] = await refreshed({pass: undefined});

  await edit({isPrivate: true});

  expect(await refreshed({pass: whilePublic.pass})).toEqual([]);
});

it("leaves out another organiser's event that took a deleted one's id", async () => {
  await organiser.call(`DELETE /events/${event.id}`);
  await organiseEvent(server, {id: event.id});

  expect(await refreshed()).toEqual([]);
});

it('gives every attendee the same pass', async () => {
  const {body} = await unlock(await signUp(server));

  expect(body.pass).toBe(held.pass);
});

it('stores nothing about who asked', async () => {
  const before = await readTables(server);

  await refreshed();

  expect(await readTables(server)).toEqual(before);
});

it.each([
  [limits.eventsPerRefresh, {status: 200}],
  [limits.eventsPerRefresh + 1, refusal(400, 'invalid_input', 'events')],
])('holds a list of %d events to the limit', async (count, answer) => {
  expect(await refresh(Array(count).fill(held))).toMatchObject(answer);
});

describe("a suspended organiser's event", () => {
  beforeEach(() => setSuspended(server, organiser, true));

  it('is left out', async () => {
    expect(await refreshed()).toEqual([]);
  });

  it('cannot be unlocked', async () => {
    expect(await unlock(attendee)).toMatchObject({status: 404});
  });

  it('is back when they are restored', async () => {
    await setSuspended(server, organiser, false);

    expect(await refreshed()).toHaveLength(1);
  });
});
