import {deriveKeys, keyedHash} from '../../../server/keys.js';
import {TEST_SECRET} from '../../support/testServer.js';
import {refusal} from '../support/answers.js';
import {atOnce, signUp} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {serverForFile} from '../support/servers.js';
import {everythingKept, readTables} from '../support/tables.js';

const server = serverForFile();

let organiser;
let event;
let attendee;
beforeEach(async () => {
  ({organiser, event} = await organiseEvent(server, {
    isPrivate: true,
    tags: ['robotics'],
  }));
  attendee = await signUp(server);
});

const unlock = code => attendee.call('POST /events/unlock', {code});

const newCode = async () =>
  (await organiser.call(`POST /events/${event.id}/code`)).body.code;

it('gives the name, times, tags and key for a code', async () => {
  const {id, name, eventKey, startsAt, endsAt} = event;

  const {body} = await unlock(event.code);

  expect(body).toEqual({
    eventId: id,
    name,
    eventKey,
    startsAt,
    endsAt,
    tags: ['robotics'],
    isPrivate: true,
    pass: expect.any(String),
  });
});

it('takes " ab3d-ef7h " for AB3DEF7H', async () => {
  await server.query('UPDATE events SET code_hash = $2 WHERE id = $1', [
    event.id,
    keyedHash(deriveKeys(TEST_SECRET).eventCode, 'AB3DEF7H'),
  ]);

  expect(await unlock(' ab3d-ef7h ')).toMatchObject({
    body: {eventId: event.id},
  });
});

it('answers an unknown code with 404', async () => {
  expect(await unlock('NOSUCH01')).toMatchObject(
    refusal(404, 'not_found', 'code'),
  );
});

it('makes codes with no look-alike characters', async () => {
  const codes = await atOnce(50, newCode);

  expect(codes.join('')).toMatch(/^[^0O1IL2Z5S8B]{400}$/);
});

it('stops the old code when a new one is made', async () => {
  await newCode();

  expect(await unlock(event.code)).toMatchObject({status: 404});
});

it('gives the same key for a new code', async () => {
  expect(await unlock(await newCode())).toMatchObject({
    body: {eventKey: event.eventKey},
  });
});

it('keeps no readable code in a table or the log', async () => {
  await unlock(event.code);

  expect(await everythingKept(server)).not.toContain(event.code);
});

it('keeps nothing of an unlock but a count of guesses', async () => {
  const before = await readTables(server);

  await unlock(event.code);

  expect(await readTables(server)).toEqual({
    ...before,
    rate_limits: expect.anything(),
  });
});
