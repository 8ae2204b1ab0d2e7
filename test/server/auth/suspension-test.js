import {refusal} from '../support/answers.js';
import {
  askForResetCode,
  call,
  logIn,
  refresh,
  signUp,
  signupForm,
  suspend,
} from '../support/client.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

const SUSPENDED = refusal(403, 'account_suspended');

let user;
beforeEach(async () => {
  user = await signUp(server);
  await suspend(server, user, 'Threats in a chat');
});

const reset = async () =>
  call(server, 'POST /auth/password/reset', {
    email: user.email,
    code: await askForResetCode(server, user),
    password: 'a brand new password',
  });

it.each([
  ['a password', () => logIn(server, user)],
  ['an access token', () => user.call('GET /profile')],
  ['a refresh token', () => refresh(server, user)],
  ['a reset code', reset],
])('refuses %s', async (_, comeIn) => {
  expect(await comeIn()).toMatchObject(SUSPENDED);
});

it('tells a phone whose session it ended', async () => {
  await server.query('DELETE FROM sessions WHERE user_id = $1', [user.userId]);

  expect(await user.call('GET /profile')).toMatchObject(SUSPENDED);
});

it('gives the reason', async () => {
  const {body} = await logIn(server, user);

  expect(body.message).toContain('Threats in a chat');
});

it('tells nothing to someone without the password', async () => {
  expect(
    await logIn(server, {...user, password: 'a wrong guess'}),
  ).toMatchObject(refusal(401, 'invalid_credentials'));
});

it('keeps the address taken, even after a try at deleting on the web', async () => {
  await call(server, 'POST /delete-account', {...user, confirmation: 'DELETE'});

  expect(
    await call(server, 'POST /auth/signup', signupForm({email: user.email})),
  ).toMatchObject(refusal(409, 'email_taken'));
});

it('lets the same password in once it is lifted', async () => {
  await reset();

  await server.query('UPDATE users SET suspended_at = NULL');

  expect(await logIn(server, user)).toMatchObject({status: 200});
});
