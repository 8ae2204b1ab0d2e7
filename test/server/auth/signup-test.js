import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, call, logIn, signUp, signupForm} from '../support/client.js';
import {serverForFile} from '../support/servers.js';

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

it.each([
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
