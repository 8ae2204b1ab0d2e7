import {DAY, MINUTE} from '@earshot/contract/time';
import {refusal, tallyStatuses} from '../support/answers.js';
import {
  atOnce,
  call,
  logIn,
  refresh,
  signUp,
  withSession,
} from '../support/client.js';
import {serverForFile, startSecondServer} from '../support/servers.js';
import {everythingKept} from '../support/tables.js';

const server = serverForFile();

const ACCEPTED = {status: 200};
const REFUSED = refusal(401, 'unauthorized');

const callWith = accessToken =>
  withSession(server, {accessToken}).call('GET /events');

const logOut = ({refreshToken}) =>
  call(server, 'POST /auth/logout', {refreshToken});

describe('an access token', () => {
  it('expires after 15 minutes', async () => {
    const {accessToken} = await signUp(server);

    server.clock.advance(15 * MINUTE);

    expect(await callWith(accessToken)).toMatchObject(REFUSED);
  });

  it('is renewed by a refresh', async () => {
    const user = await signUp(server);
    server.clock.advance(DAY);

    const {body} = await refresh(server, user);

    expect(await callWith(body.accessToken)).toMatchObject(ACCEPTED);
  });

  it('works on another server of the same database', async () => {
    const {accessToken} = await signUp(await startSecondServer(server));

    expect(await callWith(accessToken)).toMatchObject(ACCEPTED);
  });

  it('is refused when signed with another secret', async () => {
    const forger = await startSecondServer(server, {
      settings: {secret: 'other'},
    });
    const {accessToken} = await signUp(forger);

    expect(await callWith(accessToken)).toMatchObject(REFUSED);
  });

  it('is refused when it claims to need no signature', async () => {
    const {accessToken} = await signUp(server);
    const header = Buffer.from('{"alg":"none"}').toString('base64url');

    expect(
      await callWith(`${header}.${accessToken.split('.')[1]}.`),
    ).toMatchObject(REFUSED);
  });

  it('cannot be replaced by the refresh token', async () => {
    const {refreshToken} = await signUp(server);

    expect(await callWith(refreshToken)).toMatchObject(REFUSED);
  });
});

describe('a refresh token', () => {
  it('can be used again when the answer was lost', async () => {
    const user = await signUp(server);
    await refresh(server, user);

    const {body: repeated} = await refresh(server, user);

    expect(await refresh(server, repeated)).toMatchObject(ACCEPTED);
  });

  it('ends once a token issued from it is used', async () => {
    const user = await signUp(server);
    const {body: next} = await refresh(server, user);

    await refresh(server, next);

    expect(await refresh(server, user)).toMatchObject(REFUSED);
  });

  it('from a lost answer ends once the phone moves on', async () => {
    const user = await signUp(server);
    const {body: lost} = await refresh(server, user);
    const {body: kept} = await refresh(server, user);

    await refresh(server, kept);

    expect(await refresh(server, lost)).toMatchObject(REFUSED);
  });

  it('serves five refreshes at once', async () => {
    const user = await signUp(server);

    const answers = await atOnce(5, () => refresh(server, user));

    expect(tallyStatuses(answers)).toEqual({200: 5});
  });

  it('leaves a bounded number of rows however often it is repeated', async () => {
    const user = await signUp(server);

    await atOnce(30, () => refresh(server, user));

    const rows = await server.query(
      `SELECT FROM refresh_tokens JOIN sessions ON sessions.id = session_id
       WHERE user_id = $1`,
      [user.userId],
    );
    expect(rows).toHaveLength(11);
  });

  it('expires after 90 days without use', async () => {
    const user = await signUp(server);

    server.clock.advance(90 * DAY);

    expect(await refresh(server, user)).toMatchObject(REFUSED);
  });

  it('gets another 90 days with each use', async () => {
    const user = await signUp(server);
    server.clock.advance(89 * DAY);
    const {body: next} = await refresh(server, user);

    server.clock.advance(89 * DAY);

    expect(await refresh(server, next)).toMatchObject(ACCEPTED);
  });

  it('is not stored in a readable form', async () => {
    const {refreshToken} = await signUp(server);

    expect(await everythingKept(server)).not.toContain(
      refreshToken.split('.')[2],
    );
  });
});

describe('signing out', () => {
  it('ends both tokens', async () => {
    const user = await signUp(server);

    await logOut(user);

    expect(await refresh(server, user)).toMatchObject(REFUSED);
    expect(await callWith(user.accessToken)).toMatchObject(REFUSED);
  });

  it('leaves another phone signed in', async () => {
    const user = await signUp(server);
    const {body: otherPhone} = await logIn(server, user);

    await logOut(user);

    expect(await refresh(server, otherPhone)).toMatchObject(ACCEPTED);
  });
});
