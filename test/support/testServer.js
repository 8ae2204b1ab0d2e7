import {queryOnce} from '../../dev/database.js';
import {
  borrowDatabase,
  createTestDatabase,
  newTestDatabaseUrl,
  returnDatabase,
} from './testDatabases.js';
import {TEST_SECRET} from './testSecret.js';

// Node loads the server, as in production, and only once for each Jest worker.
// Jest's own loader would do it again for every test file.
const nodeRequire = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);
const {buildServer} = nodeRequire('../../server/app.js');

// A real server on a loopback port, over an empty database unless `settings`
// names one. `query` gives rows. Pass `sendMail: null` to turn mail off.
const startTestServer = async ({
  clock = {now: Date.now},
  settings: chosen = {},
  needsNewDatabase = false,
  ...overrides
} = {}) => {
  const databaseUrl =
    chosen.databaseUrl ??
    (await (needsNewDatabase ? createTestDatabase() : borrowDatabase()));
  const settings = {databaseUrl, secret: TEST_SECRET, ...chosen};
  const mails = [];
  const logLines = [];
  const app = await buildServer({
    settings,
    clock,
    sendMail: async mail => mails.push(mail),
    logger: {stream: {write: line => logLines.push(line)}},
    ...overrides,
  });
  await app.listen({host: '127.0.0.1', port: 0});

  // By name, because a passkey cannot belong to an IP address.
  const url = `http://localhost:${app.server.address().port}`;
  settings.publicUrl ??= url;

  const close = async () => {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    if (!chosen.databaseUrl) {
      returnDatabase(databaseUrl);
    }
  };
  const query = (sql, values) => queryOnce(databaseUrl, sql, values);
  return {url, databaseUrl, clock, mails, logLines, query, close};
};

export {TEST_SECRET, newTestDatabaseUrl, startTestServer};
