import {once} from 'node:events';
import {startTestServer} from '../../support/testServer.js';
import {startScript} from './startScript.js';

// Far from the real date, so that any use of the system's clock shows.
const START = Date.parse('2031-03-10T12:00:00Z');

const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

const afterThisTest = cleanUp => cleanUps.push(cleanUp);

const manualClock = () => {
  let time = START;
  return {
    now: () => time,
    advance: ms => {
      time += ms;
    },
  };
};

// A server that lasts until the end of the test that starts it.
const startServer = async options => {
  const server = await startTestServer({clock: manualClock(), ...options});
  afterThisTest(server.close);
  return server;
};

const startSecondServer = ({clock, databaseUrl}, {settings, ...options} = {}) =>
  startServer({clock, settings: {databaseUrl, ...settings}, ...options});

// One server for all the tests of a file. It is filled in before the first.
const serverForFile = options => {
  const server = {};
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({clock: manualClock(), ...options}),
    );
  });
  afterAll(() => server.close());
  return server;
};

const listenOnLoopback = async netServer => {
  await once(netServer.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => netServer.close());
  return netServer.address().port;
};

const runScript = (file, env, args) => {
  const script = startScript(file, env, args);
  afterThisTest(script.stop);
  return script;
};

export {
  afterThisTest,
  listenOnLoopback,
  runScript,
  serverForFile,
  startSecondServer,
  startServer,
};
