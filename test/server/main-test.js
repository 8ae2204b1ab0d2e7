import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {generate} from 'selfsigned';
import {createDatabase} from '../../dev/database.js';
import {newTestDatabaseUrl} from '../support/testServer.js';
import {openSocket} from './support/assistantSocket.js';
import {atOnce, logIn, signUp, signupForm} from './support/client.js';
import {afterThisTest, runScript} from './support/servers.js';
import {loopbackVariables, whenListening} from './support/startScript.js';

let databaseUrl;
beforeEach(async () => {
  databaseUrl = newTestDatabaseUrl();
  await createDatabase(databaseUrl);
});

const runMain = changes =>
  runScript('main.js', {...loopbackVariables(databaseUrl), ...changes});

const startMain = changes => whenListening(runMain(changes));

const writeCertificate = async () => {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'earshot-'));
  afterThisTest(() => rm(folder, {recursive: true}));
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    algorithm: 'sha256',
  });
  const files = {
    TLS_CERT_FILE: path.join(folder, 'cert.pem'),
    TLS_KEY_FILE: path.join(folder, 'key.pem'),
  };
  await writeFile(files.TLS_CERT_FILE, pems.cert);
  await writeFile(files.TLS_KEY_FILE, pems.private);
  return {files, ca: pems.cert};
};

it('migrates an empty database once when servers start together', async () => {
  const [first, second] = await atOnce(3, () => startMain());

  const user = await signUp(first);

  expect(await logIn(second, user)).toMatchObject({
    body: {userId: user.userId},
  });
});

it('serves TLS', async () => {
  const {files, ca} = await writeCertificate();
  const {url} = await startMain({...files, TRUSTED_PROXY: ''});

  const request = https.get(`${url}/health`, {ca, servername: 'localhost'});

  const [response] = await once(request, 'response');
  expect(await json(response)).toEqual({status: 'ok'});
});

it('refuses to start with a weak secret, and does not print it', async () => {
  const {exitCode, output} = await runMain({SERVER_SECRET: 'hunter2'}).finished;

  expect(exitCode).toBe(1);
  expect(output).toContain('SERVER_SECRET');
  expect(output).not.toContain('hunter2');
});

it('says in two lines that the database is not there', async () => {
  const {output} = await runMain({DATABASE_URL: newTestDatabaseUrl()}).finished;

  expect(output).toMatch(/^.*DATABASE_URL.*\n.*earshot_test.*\n$/);
});

it('finishes a call that is under way before it stops', async () => {
  const server = await startMain();
  const request = http.request(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
    agent: new http.Agent({keepAlive: true}),
  });
  await once(request, 'continue');

  server.stop();
  await server.waitForOutput(/stopping/);
  request.end(JSON.stringify(signupForm()));

  const [response] = await once(request, 'response');
  expect(await json(response)).toHaveProperty('accessToken');
  expect(await server.finished).toMatchObject({exitCode: 0});
});

it('says goodbye to open sockets when it stops', async () => {
  const server = await startMain();
  const {closed} = await openSocket(server);

  expect(await server.stop()).toMatchObject({exitCode: 0});
  expect(await closed).toBe(1001);
});
