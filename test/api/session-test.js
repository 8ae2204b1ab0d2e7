import {HOUR, SECOND} from '@earshot/contract/time';
import {createDisk} from '../../dev/standIns/disk';
import {createVirtualClock} from '../../dev/standIns/virtualClock';
import {createApi} from '../../src/api/api';
import {Unreachable} from '../../src/api/apiErrors';
import {SessionEnded} from '../../src/api/session';
import {atOnce, signupForm} from '../server/support/client';
import {MORNING} from '../support/radioRoom';
import {createTestCrypto} from '../support/testCrypto';
import {
  answerWith,
  createTestInternet,
  neverAnswer,
} from '../support/testInternet';
import {startTestServer} from '../support/testServer';

const REFRESH = 'POST /auth/refresh';
const clock = createVirtualClock(MORNING);

let server, internet, api, onRefused;
beforeAll(async () => {
  server = await startTestServer({clock});
});
afterAll(() => server.close());

// Each test starts with an access token that has expired.
beforeEach(async () => {
  internet = createTestInternet();
  onRefused = jest.fn();
  api = createApi(
    {
      clock,
      crypto: createTestCrypto('Ana'),
      keystore: createDisk().keystore,
      server: {url: server.url, fetch: internet.fetch},
    },
    onRefused,
  );
  await api.session.begin(await api.signUp(signupForm()));
  await clock.advance(HOUR);
});

const countRefreshes = () =>
  internet.calls.filter(call => call === REFRESH).length;

it('refreshes once for five calls that meet an expired token together', async () => {
  await atOnce(5, api.getProfile);

  expect(countRefreshes()).toBe(1);
});

it('repeats a refresh whose answer was lost', async () => {
  internet.intercept = ({call, pass}) =>
    call === REFRESH
      ? pass().then(() => Promise.reject(new Error('Lost')))
      : pass();
  await api.becomeOrganiser().catch(() => {});

  internet.intercept = null;

  expect(await api.becomeOrganiser()).toEqual({role: 'organiser'});
});

it.each([401, 403])(
  'gives up after one refresh when our server answers %d',
  async status => {
    const refuse = answerWith(
      status,
      '{"error": "unauthorized", "message": "No."}',
    );
    internet.intercept = ({call, pass}) =>
      call === REFRESH ? pass() : refuse();

    await api.getProfile().catch(() => {});

    expect([countRefreshes(), onRefused.mock.calls]).toEqual([
      1,
      [[expect.objectContaining({code: 'unauthorized'})]],
    ]);
  },
);

it.each([
  [200, '<html>Log in to Venue Wi-Fi</html>'],
  [403, '<html>Log in to Venue Wi-Fi</html>'],
  [200, '{"portal": true}'],
  [403, '{"portal": true}'],
  [502, '{"error": "bad_gateway", "message": "No."}'],
])(
  'takes a refresh that is answered with %d %s for being offline',
  async (status, text) => {
    internet.intercept = ({call, pass}) =>
      call === REFRESH ? answerWith(status, text)() : pass();

    await expect(api.getProfile()).rejects.toThrow(Unreachable);
  },
);

it.each([
  [502, '<html>Bad Gateway</html>', /server is not answering/],
  [504, '', /server is not answering/],
  [503, '{"error": "mail_failed", "message": "No mail."}', 'No mail.'],
  [511, '<html>Log in to Venue Wi-Fi</html>', /Needs connection/],
  [200, '<html>Log in to Venue Wi-Fi</html>', /Needs connection/],
])('words the answer %d %j as %s', async (status, text, message) => {
  internet.intercept = answerWith(status, text);

  await expect(api.getProfile()).rejects.toThrow(message);
});

it("keeps the network's error as the cause", async () => {
  const cause = new TypeError('Network request failed');
  internet.intercept = () => Promise.reject(cause);

  await expect(api.getProfile()).rejects.toMatchObject({cause});
});

it('gives up on a call after 10 seconds', async () => {
  internet.intercept = neverAnswer;
  const failure = api.getProfile().catch(error => error);

  await clock.advance(10 * SECOND);

  expect(await failure).toBeInstanceOf(Unreachable);
});

it("does not hand one account's answer to the next", async () => {
  const nextTokens = await api.signUp(signupForm());
  const failure = api.becomeOrganiser().catch(error => error);

  await api.session.begin(nextTokens);

  expect(await failure).toBeInstanceOf(SessionEnded);
});
