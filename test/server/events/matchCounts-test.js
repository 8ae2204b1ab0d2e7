import {randomUUID} from 'node:crypto';
import {rateLimitRules} from '../../../server/rateLimits/rules.js';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, signUp} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {serverForFile} from '../support/servers.js';
import {readTables} from '../support/tables.js';

const server = serverForFile();

let organiser;
let event;
beforeEach(async () => {
  ({organiser, event} = await organiseEvent(server));
});

const report = (user, receipt = randomUUID()) =>
  user.call('POST /events/matches', {eventId: event.id, receipt});

const stats = async () =>
  (await organiser.call(`GET /events/${event.id}/stats`)).body;

it('gives the exact count when twenty phones each report twice', async () => {
  await atOnce(20, async () => {
    const phone = await signUp(server);
    const receipt = randomUUID();
    await atOnce(2, () => report(phone, receipt));
  });

  expect(await stats()).toEqual({matchCount: 20});
});

it('counts each event apart', async () => {
  await report(organiser);

  ({organiser, event} = await organiseEvent(server));

  expect(await stats()).toEqual({matchCount: 0});
});

it("takes a receipt that lacks a UUID's version bits", async () => {
  await report(organiser, '01234567-89ab-cdef-0123-456789abcdef');

  expect(await stats()).toEqual({matchCount: 1});
});

it('stores the event and the receipt, with no user and no time', async () => {
  const receipt = randomUUID();

  await report(await signUp(server), receipt);

  expect(
    await server.query('SELECT * FROM match_receipts WHERE event_id = $1', [
      event.id,
    ]),
  ).toEqual([{event_id: event.id, receipt, is_restamped: false}]);
});

it("writes no other row, whose xmin would lie next to the receipt's", async () => {
  const sender = await signUp(server);
  const before = await readTables(server);

  await report(sender);

  expect(await readTables(server)).toEqual({
    ...before,
    match_receipts: expect.anything(),
  });
});

it('holds each account to its own limit of reports', async () => {
  const {max} = rateLimitRules.matchReceipt;
  const [flooder, other] = await atOnce(2, () => signUp(server));
  const receipt = randomUUID();
  const answers = [];

  while (answers.length <= max) {
    answers.push(await report(flooder, receipt));
  }

  expect(tallyStatuses(answers)).toEqual({200: max, 429: 1});
  expect(await report(other)).toMatchObject({status: 200});
});

it('answers a report for a deleted event with 404', async () => {
  await organiser.call(`DELETE /events/${event.id}`);

  expect(await report(organiser)).toMatchObject(refusal(404, 'not_found'));
});
