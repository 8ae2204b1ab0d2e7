import {refusal} from '../support/answers.js';
import {
  askForResetCode,
  atOnce,
  call,
  logIn,
  refresh,
  signUp,
} from '../support/client.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

const NEW_PASSWORD = 'a brand new password';

let user;
beforeEach(async () => {
  user = await signUp(server);
});

const change = (currentPassword = user.password) =>
  user.call('POST /account/password', {
    currentPassword,
    password: NEW_PASSWORD,
  });

it('tells a phone its sign-in e-mail', async () => {
  const {body} = await user.call('GET /account');

  expect(body).toEqual({email: user.email, role: 'attendee'});
});

describe('changing the password', () => {
  it('lets the new one in', async () => {
    await change();

    expect(
      await logIn(server, {...user, password: NEW_PASSWORD}),
    ).toMatchObject({status: 200});
  });

  it('keeps the old one out', async () => {
    await change();

    expect(await logIn(server, user)).toMatchObject({status: 401});
  });

  it('keeps this phone signed in', async () => {
    await change();

    expect(await refresh(server, user)).toMatchObject({status: 200});
  });

  it('signs the other phones out', async () => {
    const {body: otherPhone} = await logIn(server, user);

    await change();

    expect(await refresh(server, otherPhone)).toMatchObject({status: 401});
  });

  it('stops a reset code that was mailed before', async () => {
    const code = await askForResetCode(server, user);

    await change();

    expect(
      await call(server, 'POST /auth/password/reset', {...user, code}),
    ).toMatchObject(refusal(400, 'invalid_code'));
  });

  it('needs the current one', async () => {
    expect(await change('a wrong guess')).toMatchObject(
      refusal(400, 'invalid_input', 'currentPassword'),
    );
  });

  it("shares sign-in's limit on guessing", async () => {
    await atOnce(10, () => change('a wrong guess'));

    expect(await logIn(server, user)).toMatchObject(
      refusal(429, 'rate_limited'),
    );
  });

  it('says of a repeat that it is already the password', async () => {
    await change();

    expect((await change()).body.message).toBe(
      'That is already your password.',
    );
  });
});
