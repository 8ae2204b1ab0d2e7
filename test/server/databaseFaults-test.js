import pg from 'pg';
import {
  MAX_CONNECTIONS,
  connectionSettings,
} from '../../server/database/database.js';
import {refusal, tallyStatuses} from './support/answers.js';
import {atOnce, call, logIn, signUp} from './support/client.js';
import {sampleProfile} from './support/samples.js';
import {
  afterThisTest,
  startSecondServer,
  startServer,
} from './support/servers.js';

let server;
let user;
beforeEach(async () => {
  server = await startServer({needsNewDatabase: true});
  user = await signUp(server);
});

const connect = async () => {
  const client = new pg.Client(connectionSettings(server.databaseUrl));
  await client.connect();
  afterThisTest(() => client.end());
  return client;
};

// Gives the function that unlocks it.
const lockTable = async table => {
  const client = await connect();
  await client.query(`BEGIN; LOCK TABLE ${table}`);
  return () => client.query('COMMIT');
};

const saveProfile = () => user.call('PUT /profile', sampleProfile(server));

describe('with a table locked', () => {
  it('no connection is left waiting for a call that got 503', async () => {
    await lockTable('profiles');

    const answers = await atOnce(MAX_CONNECTIONS, saveProfile);

    expect(tallyStatuses(answers)).toEqual({503: MAX_CONNECTIONS});
    expect(
      await server.query(
        `SELECT query FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    ).toEqual([]);
  });

  it('a call that got 503 does not commit later', async () => {
    const unlock = await lockTable('profiles');
    expect(await saveProfile()).toMatchObject(refusal(503, 'unavailable'));

    await unlock();
    // A second lock is granted only after any write that was still waiting.
    const unlockAgain = await lockTable('profiles');
    await unlockAgain();

    expect(await server.query('SELECT FROM profiles')).toEqual([]);
  });

  it('a password that could not be checked is not counted as wrong', async () => {
    await lockTable('users');

    expect(await logIn(server, user)).toMatchObject({status: 503});

    expect(
      await server.query(
        "SELECT used FROM rate_limits WHERE rule = 'passwordGuess'",
      ),
    ).toEqual([{used: 0}]);
  });
});

describe('with the database read-only', () => {
  let setReadOnly;
  beforeEach(async () => {
    const admin = await connect();
    setReadOnly = isOn =>
      admin.query(
        `ALTER DATABASE ${admin.database}
         SET default_transaction_read_only = ${isOn}`,
      );
    await setReadOnly(true);
    // Only new connections take the setting, so this needs a new server.
    server = await startSecondServer(server);
  });

  it.each([
    ['the health check', () => call(server, 'GET /health')],
    ['signing in', () => logIn(server, user)],
  ])('%s gets 503', async (_, act) => {
    expect(await act()).toMatchObject(refusal(503, 'unavailable'));
  });

  it('the server recovers by itself once it can write', async () => {
    await call(server, 'GET /health');

    await setReadOnly(false);

    expect(await call(server, 'GET /health')).toMatchObject({status: 200});
  });
});
