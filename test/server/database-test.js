import {DAY} from '@earshot/contract/time';
import net from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';
import {openDatabase} from '../../server/database/database.js';
import {deleteExpiredRows} from '../../server/database/deleteExpiredRows.js';
import {refusal} from './support/answers.js';
import {ask} from './support/assistantSocket.js';
import {busyAccount} from './support/busyAccount.js';
import {call, logIn, refresh, signUp} from './support/client.js';
import {QUESTION} from './support/helpPages.js';
import {
  afterThisTest,
  listenOnLoopback,
  serverForFile,
  startServer,
} from './support/servers.js';
import {readTables} from './support/tables.js';

const direct = serverForFile();

// A relay in front of PostgreSQL, which a test can cut and mend.
const startRelay = async databaseUrl => {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const clients = [];
  let isCut = false;
  const relay = net.createServer(client => {
    if (isCut) {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect(target);
    clients.push(client);
    pipeline(client, upstream, client, () => {});
  });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', await listenOnLoopback(relay));
  return {
    databaseUrl: url.href,
    cut: () => {
      isCut = true;
      clients.forEach(client => client.destroy());
    },
    mend: () => {
      isCut = false;
    },
  };
};

const openForThisTest = databaseUrl => {
  const database = openDatabase(databaseUrl);
  afterThisTest(database.close);
  return database;
};

describe('with PostgreSQL away', () => {
  let relay;
  let server;
  let user;
  beforeEach(async () => {
    relay = await startRelay(direct.databaseUrl);
    server = await startServer({settings: {databaseUrl: relay.databaseUrl}});
    user = await signUp(server);
    relay.cut();
  });

  it.each([
    ['the health check', () => call(server, 'GET /health')],
    ['signing in', () => logIn(server, user)],
    ['a refresh', () => refresh(server, user)],
    ['a signed-in call', () => user.call('GET /events')],
  ])('%s gets 503', async (_, act) => {
    expect(await act()).toMatchObject(refusal(503, 'unavailable'));
  });

  it('the assistant says that it is unavailable', async () => {
    expect(await ask(server, user, QUESTION)).toMatchObject({
      error: 'unavailable',
    });
  });

  it('the pages are still served', async () => {
    expect(await call(server, 'GET /support')).toMatchObject({status: 200});
  });

  it('the server recovers by itself once it is back', async () => {
    await refresh(server, user);

    relay.mend();

    expect(await refresh(server, user)).toMatchObject({status: 200});
    expect(await call(server, 'GET /health')).toMatchObject({
      body: {status: 'ok'},
    });
  });
});

it('gives 503 when the connection breaks inside a transaction', async () => {
  const relay = await startRelay(direct.databaseUrl);

  const work = openForThisTest(relay.databaseUrl).inTransaction(transaction => {
    relay.cut();
    return transaction.query('SELECT 1');
  });

  await expect(work).rejects.toMatchObject({status: 503});
});

it('undoes a transaction that fails', async () => {
  const database = openForThisTest(direct.databaseUrl);

  const work = database.inTransaction(async transaction => {
    await transaction.query('CREATE TABLE half_done ()');
    throw new Error('Changed my mind');
  });

  await expect(work).rejects.toThrow('Changed my mind');
  await expect(database.query('CREATE TABLE half_done ()')).resolves.toEqual(
    [],
  );
});

it('clears counters, codes and challenges once they have expired', async () => {
  const server = await startServer();
  await busyAccount(server);
  const before = await readTables(server);
  server.clock.advance(DAY);

  await deleteExpiredRows({
    database: openForThisTest(server.databaseUrl),
    clock: server.clock,
  });

  const after = await readTables(server);
  expect(
    Object.keys(before)
      .filter(table => !after[table])
      .sort(),
  ).toEqual([
    'assistant_quotas',
    'passkey_challenges',
    'password_resets',
    'rate_limits',
  ]);
});

it('clears a backlog that is larger than one batch', async () => {
  const server = await startServer();
  await server.query(
    `INSERT INTO rate_limits
     SELECT int4send(n), 'signIn', 1, $1 FROM generate_series(1, 12000) AS n`,
    [new Date(server.clock.now())],
  );

  await deleteExpiredRows({
    database: openForThisTest(server.databaseUrl),
    clock: server.clock,
  });

  expect(await server.query('SELECT FROM rate_limits')).toHaveLength(0);
});
