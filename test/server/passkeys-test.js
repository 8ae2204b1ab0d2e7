import {MINUTE} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {generate} from 'selfsigned';
import {refusal} from './support/answers.js';
import {createAuthenticator} from './support/authenticator.js';
import {atOnce, call, signUp, suspend} from './support/client.js';
import {fromNow} from './support/samples.js';
import {serverForFile} from './support/servers.js';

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

  it('takes a packed self-attestation', async () => {
    expect(await register({...IOS, fmt: 'packed'})).toMatchObject({
      status: 200,
    });
  });

  it('refuses an attestation that holds certificates', async () => {
    const subject = {
      C: 'GB',
      O: 'Maker',
      OU: 'Authenticator Attestation',
      CN: 'Key',
    };
    const maker = await generate(
      Object.entries(subject).map(([shortName, value]) => ({shortName, value})),
      {keyType: 'ec', algorithm: 'sha256'},
    );

    expect(await register({...IOS, fmt: 'packed', maker})).toMatchObject(
      NOT_ADDED,
    );
  });

  it('refuses an answer from a frame in another site', async () => {
    expect(await register({...IOS, crossOrigin: true})).toMatchObject(
      NOT_ADDED,
    );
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

  it('refuses an answer from a frame in another site', async () => {
    const answer = await answerChallenge({...IOS, crossOrigin: true});

    expect(await logInWith(answer)).toMatchObject(NOT_ACCEPTED);
  });

  it.each([
    ['no user handle', undefined],
    ["another user's handle", Buffer.from(randomUUID()).toString('base64url')],
  ])('refuses an answer with %s', async (_, userHandle) => {
    const answer = await answerChallenge(IOS);
    answer.response.userHandle = userHandle;

    expect(await logInWith(answer)).toMatchObject(NOT_ACCEPTED);
  });

  it('refuses a suspended account', async () => {
    await suspend(server, user);

    expect(await logInWith(await answerChallenge(IOS))).toMatchObject(
      refusal(403, 'account_suspended'),
    );
  });

  it('refuses the passkey of a deleted account', async () => {
    await user.call('DELETE /account');

    expect(await logInWith(await answerChallenge(IOS))).toMatchObject(
      NOT_ACCEPTED,
    );
  });
});

describe("an account's passkeys", () => {
  beforeEach(() => register(IOS));

  const list = async owner =>
    (await owner.call('GET /auth/passkeys')).body.passkeys;
  const remove = (owner, {id}) => owner.call('POST /auth/passkey/remove', {id});

  it('are listed with when each was added and last used', async () => {
    server.clock.advance(MINUTE);
    const answer = await answerChallenge(IOS);

    await logInWith(answer);

    expect(await list(user)).toEqual([
      {
        id: answer.id,
        createdAt: fromNow(server, -MINUTE),
        lastUsedAt: fromNow(server, 0),
      },
    ]);
  });

  it('are not listed to anyone else', async () => {
    expect(await list(await signUp(server))).toEqual([]);
  });

  it('no longer sign in once removed', async () => {
    const [added] = await list(user);

    await remove(user, added);

    expect(await logInWith(await answerChallenge(IOS))).toMatchObject(
      NOT_ACCEPTED,
    );
  });

  it('cannot be removed by anyone else', async () => {
    const [added] = await list(user);

    await remove(await signUp(server), added);

    expect(await list(user)).toEqual([added]);
  });
});
