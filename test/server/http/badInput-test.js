import {randomUUID} from 'node:crypto';
import {refusal} from '../support/answers.js';
import {createAuthenticator} from '../support/authenticator.js';
import {call, signupForm} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {
  sampleAnchor,
  sampleEvent,
  sampleProfile,
  sampleReport,
} from '../support/samples.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

const ODD_VALUES = [
  undefined,
  null,
  true,
  -1,
  1e308,
  '',
  ' ',
  '\0',
  'nul\0inside',
  'a\0@example.com',
  'half \uD83C an emoji',
  'x'.repeat(5000),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  [],
  ['\0'],
  [[null]],
  [{fromSelf: true, body: '\0'}],
  {},
  {length: 1e9, toString: 1},
];

const passkeyAnswer = () =>
  createAuthenticator().create(
    {rp: {id: 'localhost'}, challenge: '\0'},
    {origin: server.url},
  );

const GOOD_BODIES = {
  'POST /auth/signup': () =>
    signupForm({utcOffset: 60, requestId: randomUUID()}),
  'POST /auth/login': () => signupForm(),
  'POST /auth/refresh': () => ({refreshToken: 'a.b.c'}),
  'POST /auth/logout': () => ({refreshToken: 'a.b.c'}),
  'POST /auth/password/forgot': () => signupForm(),
  'POST /auth/password/reset': () => signupForm({code: '12345678'}),
  'POST /auth/passkey/register': passkeyAnswer,
  'POST /auth/passkey/login': passkeyAnswer,
  'POST /delete-account': () => signupForm({confirmation: 'DELETE'}),
  'POST /account/password': () => ({
    currentPassword: 'a wrong guess',
    password: 'another password',
  }),
  'POST /auth/passkey/remove': () => ({id: 'abc'}),
  'POST /reset-password': () => signupForm(),
  'POST /new-password': () => signupForm({code: '12345678'}),
  'PUT /profile': () => sampleProfile(server, {editAges: {headline: 0}}),
  'POST /events': () => sampleEvent(server, {id: randomUUID(), tags: ['ai']}),
  'PUT /events/:id': () => sampleEvent(server, {tags: ['ai']}),
  'POST /events/unlock': () => ({code: 'ACDE3479'}),
  'POST /events/refresh': () => ({
    events: [{eventId: event.id, eventKey: event.eventKey}],
  }),
  'POST /events/matches': () => ({eventId: event.id, receipt: randomUUID()}),
  'POST /anchors': () => sampleAnchor(event),
  'POST /peer-keys': () => ({
    publicKey: 'ab'.repeat(32),
    proof: 'ab'.repeat(32),
  }),
  'POST /reports': () => sampleReport(),
};

let organiser;
let event;
beforeEach(async () => {
  ({organiser, event} = await organiseEvent(server));
});

describe.each(Object.entries(GOOD_BODIES))('%s', (pattern, goodBody) => {
  const send = (body, options) =>
    organiser.call(pattern.replace(':id', event.id), body, options);

  it('gives no 5xx for an odd body or field', async () => {
    const oddFields = Object.keys(goodBody()).flatMap(field =>
      ODD_VALUES.map(value => ({...goodBody(), [field]: value})),
    );
    const failures = [];

    for (const body of [...ODD_VALUES, ...oddFields]) {
      if ((await send(body)).status >= 500) {
        failures.push(body);
      }
    }

    expect(failures).toEqual([]);
  });

  it('refuses broken JSON', async () => {
    expect(await send(null, {raw: '{"email": '})).toMatchObject({status: 400});
  });

  it('refuses a huge body', async () => {
    expect(await send({text: 'x'.repeat(300000)})).toMatchObject({status: 413});
  });
});

it.each([
  'application/xml',
  'application/x-www-form-urlencoded',
  'text/plain',
  ';',
])('refuses a body of the type %s', async type => {
  const headers = {'content-type': type};

  expect(
    await call(server, 'POST /auth/login', signupForm(), {headers}),
  ).toMatchObject(refusal(400, 'invalid_input'));
});

it('refuses a body that sets a prototype', async () => {
  const raw = '{"refreshToken": "a", "__proto__": {"role": "organiser"}}';

  expect(await call(server, 'POST /auth/refresh', null, {raw})).toMatchObject(
    refusal(400, 'invalid_input'),
  );
});

it.each([
  ['a word', 'mine'],
  ['a NUL', '%00'],
  ['a broken escape', '%E0%A4%A'],
  ['too long', 'a'.repeat(500)],
])('refuses an event id that is %s', async (_, id) => {
  expect(await organiser.call(`GET /events/${id}/stats`)).toMatchObject(
    refusal(400, 'invalid_input'),
  );
});

it.each(['', 'Bearer', 'Bearer a.b.c', 'Bearer ..', 'Basic YTpi'])(
  'refuses the authorization %j',
  async authorization => {
    expect(
      await call(server, 'GET /profile', undefined, {headers: {authorization}}),
    ).toMatchObject(refusal(401, 'unauthorized'));
  },
);

it.each([
  'PUT /profile',
  'GET /account',
  'DELETE /account',
  'POST /account/password',
  'GET /auth/passkeys',
  'POST /auth/passkey/remove',
  'POST /account/organiser',
  'POST /auth/passkey/register/options',
  'POST /auth/passkey/register',
  'GET /events',
  'GET /events/public',
  'GET /events/:id/stats',
  'POST /events/unlock',
  'POST /events/refresh',
  'POST /events/matches',
  'POST /anchors',
  'POST /reports',
])('refuses %s with no token', async pattern => {
  expect(await call(server, pattern.replace(':id', event.id))).toMatchObject(
    refusal(401, 'unauthorized'),
  );
});
