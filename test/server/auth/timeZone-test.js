import {execFile} from 'node:child_process';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {serverPath} from '../../../server/serverPath.cjs';
import {TEST_SECRET} from '../../support/testServer.js';
import {signupForm} from '../support/client.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

// A time zone belongs to a process, so this sign-up gets one of its own.
const SIGN_UP_SCRIPT = `
  import {buildServer} from '${pathToFileURL(serverPath('app.js'))}';
  const {settings, now, payload} = JSON.parse(process.argv[1]);
  const app = await buildServer({settings, clock: {now: () => Date.parse(now)}});
  const {body} = await app.inject({method: 'POST', url: '/auth/signup', payload});
  await app.close();
  console.log(body);`;

// At these times the local date is not the UTC date, which is 10 March 2031.
describe.each([
  ['Pacific/Kiritimati', '2031-03-10T23:30:00Z'],
  ['Pacific/Pago_Pago', '2031-03-10T00:30:00Z'],
])('a server in %s', (TZ, now) => {
  const signUpBorn = async birthDate => {
    const settings = {databaseUrl: server.databaseUrl, secret: TEST_SECRET};
    const input = JSON.stringify({
      settings,
      now,
      payload: signupForm({birthDate}),
    });
    const {stdout} = await promisify(execFile)(
      process.execPath,
      ['--input-type=module', '--eval', SIGN_UP_SCRIPT, input],
      {env: {...process.env, TZ}},
    );
    return JSON.parse(stdout);
  };

  it('accepts someone who is 18 today', async () => {
    expect(await signUpBorn('2013-03-10')).toHaveProperty('userId');
  });

  it('refuses someone a day short', async () => {
    expect(await signUpBorn('2013-03-11')).toMatchObject({error: 'under_age'});
  });

  it('refuses 30 February', async () => {
    expect(await signUpBorn('1990-02-30')).toMatchObject({
      error: 'invalid_input',
    });
  });
});
