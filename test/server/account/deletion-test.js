import {DAY, HOUR} from '@earshot/contract/time';
import {refusal, tallyStatuses} from '../support/answers.js';
import {busyAccount} from '../support/busyAccount.js';
import {
  atOnce,
  call,
  logIn,
  refresh,
  signUp,
  withSession,
} from '../support/client.js';
import {serverForFile, startServer} from '../support/servers.js';
import {everythingKept, readTables} from '../support/tables.js';

const server = serverForFile();

const DELETED = refusal(401, 'account_deleted');

const deletedAccount = async () => {
  const user = await signUp(server);
  await user.call('DELETE /account');
  return user;
};

describe('what stays of a busy account', () => {
  const deleteBusyAccount = async () => {
    const own = await startServer();
    const {user} = await busyAccount(own);
    await user.call('DELETE /account');
    return {own, user};
  };

  it('is the record of its deletion, counters, and its open report with no sender', async () => {
    const {own, user} = await deleteBusyAccount();

    expect(await readTables(own)).toEqual({
      deleted_accounts: [{user_id: user.userId}],
      recent_deletions: [expect.anything()],
      rate_limits: expect.anything(),
      reports: [expect.objectContaining({reporter_id: null})],
    });
  });

  it('has no counter but those of the network address', async () => {
    const {own} = await deleteBusyAccount();

    const counters = await own.query('SELECT rule FROM rate_limits');

    expect(counters.map(({rule}) => rule).sort()).toEqual([
      'passkeyChallenge',
      'signIn',
      'signup',
    ]);
  });

  it('holds no e-mail address', async () => {
    const {own, user} = await deleteBusyAccount();

    expect(await everythingKept(own)).not.toContain(user.email);
  });
});

it("leaves other people's rows", async () => {
  await busyAccount(server);
  const before = await readTables(server);

  await deletedAccount();

  expect(await readTables(server)).toEqual({
    ...before,
    deleted_accounts: expect.anything(),
    recent_deletions: expect.anything(),
    rate_limits: expect.anything(),
  });
});

it('refuses the old password', async () => {
  expect(await logIn(server, await deletedAccount())).toMatchObject(
    refusal(401, 'invalid_credentials'),
  );
});

it('tells a phone that still has an access token', async () => {
  const user = await deletedAccount();

  expect(await user.call('GET /profile')).toMatchObject(DELETED);
});

it('tells a phone that refreshes, however much later', async () => {
  const user = await deletedAccount();

  server.clock.advance(400 * DAY);

  expect(await refresh(server, user)).toMatchObject(DELETED);
});

it('tells the old phone even when the address has signed up again', async () => {
  const user = await deletedAccount();

  await signUp(server, {email: user.email});

  expect(await refresh(server, user)).toMatchObject(DELETED);
});

describe('a user whom the database does not know, as after a restore', () => {
  const UNAUTHORIZED = refusal(401, 'unauthorized');

  it('is not told of a deletion on a call', async () => {
    const stranger = withSession(
      server,
      await signUp(await startServer({clock: server.clock})),
    );

    expect(await stranger.call('GET /profile')).toMatchObject(UNAUTHORIZED);
  });

  it('is not told of a deletion on a refresh', async () => {
    const stranger = await signUp(await startServer({clock: server.clock}));

    expect(await refresh(server, stranger)).toMatchObject(UNAUTHORIZED);
  });
});

describe('the web form of an account that was just deleted', () => {
  const submit = ({email, password}) =>
    call(server, 'POST /delete-account', {
      email,
      password,
      confirmation: 'DELETE',
    });

  it('says that it is deleted', async () => {
    const {body} = await submit(await deletedAccount());

    expect(body).toContain('Account deleted');
  });

  it('says so to two presses at once', async () => {
    const user = await signUp(server);

    const answers = await atOnce(2, () => submit(user));

    expect(tallyStatuses(answers)).toEqual({200: 2});
  });

  it('tells nothing to someone without its password', async () => {
    const {email} = await deletedAccount();

    expect(await submit({email, password: 'a wrong guess'})).toMatchObject({
      status: 401,
    });
  });

  it('does not call a new account at that address deleted', async () => {
    const old = await deletedAccount();
    await signUp(server, {email: old.email, password: 'another password'});

    expect(await submit(old)).toMatchObject({status: 401});
  });

  it('forgets it after an hour', async () => {
    const user = await deletedAccount();

    server.clock.advance(HOUR);

    expect(await submit(user)).toMatchObject({status: 401});
  });
});
