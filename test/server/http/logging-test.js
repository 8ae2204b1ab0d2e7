import {refusal} from '../support/answers.js';
import {busyAccount} from '../support/busyAccount.js';
import {call, signupForm} from '../support/client.js';
import {QUESTION} from '../support/helpPages.js';
import {BEACON_ID, sampleProfile, sampleReport} from '../support/samples.js';
import {startServer} from '../support/servers.js';

let server;
beforeEach(async () => {
  server = await startServer();
  server.logLines.length = 0;
});

it('logs a call by its route and result', async () => {
  await call(server, 'GET /events/an-id/stats?code=ACDE3479');

  expect(server.logLines.map(line => JSON.parse(line))).toMatchObject([
    {method: 'GET', route: '/events/:eventId/stats', status: 401},
  ]);
});

it('logs no secret and no personal detail', async () => {
  const {user, event} = await busyAccount(server);
  await call(server, `GET /nowhere/${user.email}`);

  const {displayName, contactEmail, contactPhone} = sampleProfile(server);
  const details = [
    ...[user.userId, user.email, user.password, user.birthDate],
    ...[user.accessToken, user.refreshToken],
    ...[displayName, contactEmail, contactPhone],
    ...[event.id, event.name, event.code, event.eventKey, BEACON_ID],
    ...[sampleReport().peerName, QUESTION, '127.0.0.1'],
  ];
  const log = server.logLines.join('');
  expect(details.filter(detail => log.includes(detail))).toEqual([]);
});

it("keeps a database error's text out of the answer and the log", async () => {
  server = await startServer({needsNewDatabase: true});
  await server.query('ALTER TABLE users ALTER email TYPE integer USING 0');
  const form = signupForm();

  const answer = await call(server, 'POST /auth/signup', form);

  expect(answer).toMatchObject(refusal(500, 'server_error'));
  expect(server.logLines.join('')).toContain('22P02');
  expect(server.logLines.join('') + answer.body.message).not.toContain(
    form.email,
  );
});
