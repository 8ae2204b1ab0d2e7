import {HOUR} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, call, logIn, signUp, signupForm} from '../support/client.js';
import {serverForFile, startServer} from '../support/servers.js';

// The server's day is 10 March 2031.
const server = serverForFile();

const trySignup = changes =>
  call(server, 'POST /auth/signup', signupForm(changes));

it('answers a sign-up with a session', async () => {
  const {body} = await trySignup();

  expect(body).toEqual({
    userId: expect.any(String),
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

it('accepts someone who is 18 today', async () => {
  expect(await trySignup({birthDate: '2013-03-10'})).toMatchObject({
    status: 200,
  });
});

it('refuses someone who is 18 tomorrow', async () => {
  expect(await trySignup({birthDate: '2013-03-11'})).toMatchObject(
    refusal(400, 'under_age', 'birthDate'),
  );
});

describe("the age gate, by the person's own date", () => {
  const signUpAt = async (utcHour, changes) => {
    const own = await startServer();
    own.clock.advance((utcHour - 12) * HOUR);
    return call(own, 'POST /auth/signup', signupForm(changes));
  };

  it('refuses someone in Los Angeles on the eve of turning 18', async () => {
    expect(
      await signUpAt(1, {birthDate: '2013-03-10', utcOffset: -480}),
    ).toMatchObject(refusal(400, 'under_age'));
  });

  it('accepts someone in Sydney on their birthday morning', async () => {
    expect(
      await signUpAt(21, {birthDate: '2013-03-11', utcOffset: 660}),
    ).toMatchObject({status: 200});
  });
});

it.each([
  ['utcOffset', 24 * 60],
  ['birthDate', '1990-02-30'],
  ['email', 'ana.example.com'],
  ['password', 'short'],
])('names the field when %s is %j', async (field, value) => {
  expect(await trySignup({[field]: value})).toMatchObject(
    refusal(400, 'invalid_input', field),
  );
});

it('takes an address with spaces and capitals for the same account', async () => {
  const ana = await signUp(server, {email: ' Ana@Example.com '});

  const {body} = await logIn(server, {...ana, email: 'ana@example.com'});

  expect(body.userId).toBe(ana.userId);
});

it('refuses an address that has an account', async () => {
  const {email} = await signUp(server);

  expect(await trySignup({email: email.toUpperCase()})).toMatchObject(
    refusal(409, 'email_taken', 'email'),
  );
});

describe('a sign-up that is repeated with its request id', () => {
  let first;
  beforeEach(async () => {
    first = await signUp(server, {requestId: randomUUID()});
  });

  const repeat = changes =>
    trySignup({email: first.email, requestId: first.requestId, ...changes});

  it('signs in to the account that it made', async () => {
    expect(await repeat()).toMatchObject({body: {userId: first.userId}});
  });

  it('still needs the same password', async () => {
    expect(await repeat({password: 'another password'})).toMatchObject(
      refusal(409, 'email_taken'),
    );
  });
});

it('lets one of twenty sign-ups at once have an address', async () => {
  const answers = await atOnce(20, () =>
    trySignup({email: 'rush@example.com'}),
  );

  expect(tallyStatuses(answers)).toEqual({200: 1, 409: 19});
});

it('stores the password as an argon2id hash', async () => {
  const {userId} = await signUp(server);

  const [user] = await server.query('SELECT * FROM users WHERE id = $1', [
    userId,
  ]);

  expect(user.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('refuses a wrong password', async () => {
  const {email} = await signUp(server);

  expect(
    await logIn(server, {email, password: 'not my password'}),
  ).toMatchObject(refusal(401, 'invalid_credentials'));
});

it('refuses an unknown address as it does a wrong password', async () => {
  expect(await logIn(server, signupForm())).toMatchObject(
    refusal(401, 'invalid_credentials'),
  );
});

describe("a venue's allowance", () => {
  const readCounters = () =>
    server.query(
      "SELECT rule, used FROM rate_limits WHERE rule IN ('signup', 'signIn') ORDER BY rule",
    );

  it.each([
    ['an empty sign-up', 'POST /auth/signup', {}],
    [
      'an under-age sign-up',
      'POST /auth/signup',
      signupForm({birthDate: '2020-01-01'}),
    ],
    ['an empty sign-in', 'POST /auth/login', {}],
    ['an empty request for a code', 'POST /auth/password/forgot', {}],
    ['an empty reset', 'POST /auth/password/reset', {}],
    ['an empty passkey', 'POST /auth/passkey/login', {}],
    ['a passkey challenge', 'POST /auth/passkey/login/options', {}],
    ['an empty web form', 'POST /delete-account', {}],
  ])('is not used up by %s', async (_, route, body) => {
    const before = await readCounters();

    await call(server, route, body);

    expect(await readCounters()).toEqual(before);
  });
});
