import {MINUTE} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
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
import {everythingKept} from '../support/tables.js';

const server = serverForFile();

const NEW_PASSWORD = 'a brand new password';
const WRONG_CODE = refusal(400, 'invalid_code', 'code');

const reset = ({email}, code, requestId) =>
  call(server, 'POST /auth/password/reset', {
    email,
    code,
    password: NEW_PASSWORD,
    requestId,
  });

describe('a reset', () => {
  let user;
  let code;
  beforeEach(async () => {
    user = await signUp(server);
    code = await askForResetCode(server, user);
  });

  it('signs the person in', async () => {
    const {body} = await reset(user, code);

    expect(await refresh(server, body)).toMatchObject({
      body: {userId: user.userId},
    });
  });

  it('replaces the password', async () => {
    await reset(user, code);

    expect(await logIn(server, user)).toMatchObject({status: 401});
    expect(
      await logIn(server, {...user, password: NEW_PASSWORD}),
    ).toMatchObject({status: 200});
  });

  it('ends the other sessions', async () => {
    await reset(user, code);

    expect(await refresh(server, user)).toMatchObject({status: 401});
    expect(await user.call('GET /events')).toMatchObject({status: 401});
  });

  it('leaves no session to someone who signs in at the same moment', async () => {
    const keepSigningIn = async (sessions = []) => {
      const {status, body} = await logIn(server, user);
      return status === 200 ? keepSigningIn([...sessions, body]) : sessions;
    };

    const [won] = await Promise.all([
      atOnce(5, () => keepSigningIn()),
      reset(user, code),
    ]);

    const answers = await Promise.all(
      won.flat().map(session => refresh(server, session)),
    );
    expect(answers.filter(({status}) => status === 200)).toEqual([]);
  });

  it('removes the passkeys', async () => {
    await server.query("INSERT INTO passkeys VALUES ('id', $1, '', 0)", [
      user.userId,
    ]);

    await reset(user, code);

    expect(await server.query('SELECT id FROM passkeys')).toEqual([]);
  });

  it('lifts a lock that wrong passwords caused', async () => {
    await atOnce(10, () => logIn(server, {...user, password: 'a wrong guess'}));

    await reset(user, code);

    expect(
      await logIn(server, {...user, password: NEW_PASSWORD}),
    ).toMatchObject({status: 200});
  });

  it('takes a code once', async () => {
    await reset(user, code);

    expect(await reset(user, code)).toMatchObject(WRONG_CODE);
  });

  it('can be repeated with the same request id', async () => {
    const requestId = randomUUID();
    await reset(user, code, requestId);

    expect(await reset(user, code, requestId)).toMatchObject({status: 200});
  });

  it('refuses a used code under another request id', async () => {
    await reset(user, code, randomUUID());

    expect(await reset(user, code, randomUUID())).toMatchObject(WRONG_CODE);
  });

  it('refuses a code after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE);

    expect(await reset(user, code)).toMatchObject(WRONG_CODE);
  });

  it('refuses a code once a newer one is sent', async () => {
    await askForResetCode(server, user);

    expect(await reset(user, code)).toMatchObject(WRONG_CODE);
  });

  it("refuses another account's code", async () => {
    expect(await reset(await signUp(server), code)).toMatchObject(WRONG_CODE);
  });

  it('refuses even the right code after five guesses', async () => {
    await atOnce(5, index => reset(user, `0000000${index}`));

    expect(await reset(user, code)).toMatchObject(refusal(429, 'rate_limited'));
  });

  it('keeps no readable code', async () => {
    expect(await everythingKept(server)).not.toContain(code);
  });
});
