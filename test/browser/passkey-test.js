import {addVirtualAuthenticator} from '../../dev/virtualAuthenticator.js';
import {refusal} from '../server/support/answers.js';
import {call, signUp} from '../server/support/client.js';
import {serverForFile, startSecondServer} from '../server/support/servers.js';
import {chromiumForFile} from '../support/chromium.js';

const server = serverForFile();
const openPage = chromiumForFile();

let user;
let page;
beforeEach(async () => {
  user = await signUp(server);
  page = await openPage(`${server.url}/support`);
  await addVirtualAuthenticator(page);
});

const register = async () => {
  const {body} = await user.call('POST /auth/passkey/register/options');
  const credential = await page.evaluate(options => {
    const publicKey =
      window.PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return navigator.credentials
      .create({publicKey})
      .then(made => made.toJSON());
  }, body);
  return user.call('POST /auth/passkey/register', credential);
};

const newChallenge = async () =>
  (await call(server, 'POST /auth/passkey/login/options')).body;

const signIn = async challenge => {
  const credential = await page.evaluate(options => {
    const publicKey =
      window.PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return navigator.credentials.get({publicKey}).then(found => found.toJSON());
  }, challenge);
  return call(server, 'POST /auth/passkey/login', credential);
};

// Another port of the same host, so Chromium still offers the passkey there.
const visitAnotherOrigin = async () => {
  const {url} = await startSecondServer(server);
  await page.goto(`${url}/support`);
};

it('registers a passkey and signs in with no e-mail address', async () => {
  await register();

  expect(await signIn(await newChallenge())).toMatchObject({
    body: {userId: user.userId},
  });
});

it('refuses a fresh signature over a used challenge', async () => {
  await register();
  const challenge = await newChallenge();
  await signIn(challenge);

  expect(await signIn(challenge)).toMatchObject(
    refusal(401, 'invalid_credentials'),
  );
});

it('refuses a sign-in from another origin', async () => {
  await register();
  await visitAnotherOrigin();

  expect(await signIn(await newChallenge())).toMatchObject(
    refusal(401, 'invalid_credentials'),
  );
});

it('refuses a passkey made at another origin', async () => {
  await visitAnotherOrigin();

  expect(await register()).toMatchObject(refusal(400, 'invalid_passkey'));
});
