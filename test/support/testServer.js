import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  localDatabaseUrl,
  queryOnce,
} from '../../dev/database.js';
import {buildServer} from '../../server/app.js';

const TEST_SECRET = 'a secret that only the tests use, 0123456789';

// The run's teardown drops every database that is named like this.
const newTestDatabaseUrl = () =>
  localDatabaseUrl(
    `${process.env.TEST_TEMPLATE_DATABASE}_${randomBytes(6).toString('hex')}`,
  );

const cloneTemplate = async () => {
  const url = newTestDatabaseUrl();
  await createDatabase(url, process.env.TEST_TEMPLATE_DATABASE);
  return url;
};

// A real server on a loopback port, over a fresh database unless `settings`
// names one. `query` gives rows. Pass `sendMail: null` to turn mail off.
const startTestServer = async ({
  clock = {now: Date.now},
  settings: chosen = {},
  ...overrides
} = {}) => {
  const databaseUrl = chosen.databaseUrl ?? (await cloneTemplate());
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
      await dropDatabase(databaseUrl);
    }
  };
  const query = (sql, values) => queryOnce(databaseUrl, sql, values);
  return {url, databaseUrl, clock, mails, logLines, query, close};
};

export {TEST_SECRET, newTestDatabaseUrl, startTestServer};
