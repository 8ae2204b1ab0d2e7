import {MINUTE} from '@earshot/contract/time';
import {refusal} from './support/answers.js';
import {createAuthenticator} from './support/authenticator.js';
import {atOnce, call, signUp} from './support/client.js';
import {serverForFile, startServer} from './support/servers.js';

const FINGERPRINT =
  'FA:C6:17:45:DC:09:03:78:6F:B9:ED:E6:2A:96:2B:39:9F:73:48:F0:BB:6F:89:9B:83:32:66:75:91:03:3B:9C';
const ANDROID = {
  origin: 'android:apk-key-hash:-sYXRdwJA3hvue3mKpYrOZ9zSPC7b4mbgzJmdZEDO5w',
};
const IOS = {origin: 'https://earshot.example'};

const NOT_ADDED = refusal(400, 'invalid_passkey');
const NOT_ACCEPTED = refusal(401, 'invalid_credentials');

const server = serverForFile({
  settings: {
    publicUrl: 'https://earshot.example',
    androidCertSha256: [FINGERPRINT],
    appleTeamId: 'ABCDE12345',
  },
});

let user;
let passkey;
beforeEach(async () => {
  user = await signUp(server);
  passkey = createAuthenticator();
});

const askToRegister = () => user.call('POST /auth/passkey/register/options');

const register = async (phone, authenticator = passkey) => {
  const {body: options} = await askToRegister();
  return user.call(
    'POST /auth/passkey/register',
    authenticator.create(options, phone),
  );
};

const answerChallenge = async phone => {
  const {body: options} = await call(
    server,
    'POST /auth/passkey/login/options',
  );
  return passkey.get(options, phone);
};

const logInWith = answer => call(server, 'POST /auth/passkey/login', answer);

it.each([ANDROID, IOS])('registers and signs in from $origin', async phone => {
  await register(phone);

  const {body} = await logInWith(await answerChallenge(phone));

  expect(body.userId).toBe(user.userId);
});

describe('adding a passkey', () => {
  it('refuses an Android app that someone else signed', async () => {
    const origin = `android:apk-key-hash:${'A'.repeat(43)}`;

    expect(await register({origin})).toMatchObject(NOT_ADDED);
  });

  it('refuses any attestation but none', async () => {
    expect(await register({...IOS, fmt: 'packed'})).toMatchObject(NOT_ADDED);
  });

  it("refuses another account's challenge", async () => {
    const {body: options} = await askToRegister();
    const other = await signUp(server);

    expect(
      await other.call(
        'POST /auth/passkey/register',
        passkey.create(options, IOS),
      ),
    ).toMatchObject(NOT_ADDED);
  });

  it('refuses a passkey that another account has', async () => {
    await register(IOS);
    user = await signUp(server);

    expect(await register(IOS)).toMatchObject(NOT_ADDED);
  });

  it('refuses an eleventh', async () => {
    await atOnce(10, () => register(IOS, createAuthenticator()));

    expect(await askToRegister()).toMatchObject(refusal(409, 'limit_reached'));
  });
});

describe('signing in', () => {
  beforeEach(() => register(IOS));

  it('refuses an answer that is sent again', async () => {
    const answer = await answerChallenge(IOS);
    await logInWith(answer);

    expect(await logInWith(answer)).toMatchObject(NOT_ACCEPTED);
  });

  it('refuses a challenge after five minutes', async () => {
    const answer = await answerChallenge(IOS);

    server.clock.advance(5 * MINUTE);

    expect(await logInWith(answer)).toMatchObject(NOT_ACCEPTED);
  });

  it('refuses a signature made for another challenge', async () => {
    const answer = await answerChallenge(IOS);
    answer.response.signature = (await answerChallenge(IOS)).response.signature;

    expect(await logInWith(answer)).toMatchObject(NOT_ACCEPTED);
  });

  it('refuses a phone that did not check who holds it', async () => {
    const answer = await answerChallenge({...IOS, isVerified: false});

    expect(await logInWith(answer)).toMatchObject(NOT_ACCEPTED);
  });

  it('refuses the passkey of a deleted account', async () => {
    await user.call('DELETE /account');

    expect(await logInWith(await answerChallenge(IOS))).toMatchObject(
      NOT_ACCEPTED,
    );
  });
});

describe('the association files', () => {
  it('name the Android app and its certificate', async () => {
    const {body} = await call(server, 'GET /.well-known/assetlinks.json');

    expect(body).toEqual([
      {
        relation: expect.arrayContaining([
          'delegate_permission/common.get_login_creds',
        ]),
        target: {
          namespace: 'android_app',
          package_name: 'app.earshot',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it('name the iOS app and its team', async () => {
    const {body} = await call(
      server,
      'GET /.well-known/apple-app-site-association',
    );

    expect(body).toEqual({webcredentials: {apps: ['ABCDE12345.app.earshot']}});
  });

  it('are absent until their settings are given', async () => {
    expect(
      await call(await startServer(), 'GET /.well-known/assetlinks.json'),
    ).toMatchObject(refusal(404, 'not_found'));
  });
});
