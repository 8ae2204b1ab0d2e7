import {DAY} from '@earshot/contract/time';
import {refusal} from '../support/answers.js';
import {busyAccount} from '../support/busyAccount.js';
import {logIn, refresh, signUp} from '../support/client.js';
import {serverForFile, startServer} from '../support/servers.js';
import {readTables} from '../support/tables.js';

const server = serverForFile();

const DELETED = refusal(401, 'account_deleted');

const deletedAccount = async () => {
  const user = await signUp(server);
  await user.call('DELETE /account');
  return user;
};

it('removes every row of the user', async () => {
  const own = await startServer();
  const {user} = await busyAccount(own);
  expect(Object.keys(await readTables(own))).toHaveLength(13);

  await user.call('DELETE /account');

  const {rate_limits: counters, ...rest} = await readTables(own);
  expect(rest).toEqual({});
  // These two count a network address, not an account.
  expect(counters.map(({rule}) => rule).sort()).toEqual(['signIn', 'signup']);
});

it("leaves other people's rows", async () => {
  await busyAccount(server);
  const before = await readTables(server);

  await deletedAccount();

  expect(await readTables(server)).toEqual({
    ...before,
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
