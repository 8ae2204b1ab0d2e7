import {MINUTE} from '@earshot/contract/time';
import {rateLimitRules} from '../../server/rateLimits/rules.js';
import {refusal, tallyStatuses} from './support/answers.js';
import {atOnce, call, logIn, signUp, signupForm} from './support/client.js';
import {organiseEvent} from './support/events.js';
import {
  serverForFile,
  startSecondServer,
  startServer,
} from './support/servers.js';

const server = serverForFile();

const LIMITED = refusal(429, 'rate_limited');

const guessPassword = (target, {email}) =>
  logIn(target, {email, password: 'a wrong guess'});

const lockedAccount = async () => {
  const user = await signUp(server);
  await atOnce(10, () => guessPassword(server, user));
  return user;
};

describe('guessing a password', () => {
  it('gets ten tries, even at once over two servers', async () => {
    const user = await signUp(server);
    const servers = [server, await startSecondServer(server)];

    const answers = await atOnce(30, index =>
      guessPassword(servers[index % 2], user),
    );

    expect(tallyStatuses(answers)).toEqual({401: 10, 429: 20});
  });

  it('then refuses the right one too, and says for how long', async () => {
    const answer = await logIn(server, await lockedAccount());

    expect(answer).toMatchObject({...LIMITED, headers: {'retry-after': '900'}});
    expect(answer.body.message).toContain('15 minutes');
  });

  it('locks the account for 15 minutes only', async () => {
    const user = await lockedAccount();

    server.clock.advance(15 * MINUTE);

    expect(await logIn(server, user)).toMatchObject({status: 200});
  });

  it('does not lock others at the same address', async () => {
    await lockedAccount();

    expect(await logIn(server, await signUp(server))).toMatchObject({
      status: 200,
    });
  });

  it('does not count the right password', async () => {
    const user = await signUp(server);
    await atOnce(10, () => logIn(server, user));

    expect(await logIn(server, user)).toMatchObject({status: 200});
  });
});

it('gives an account twenty guesses at event codes', async () => {
  const user = await signUp(server);

  const answers = await atOnce(25, index =>
    user.call('POST /events/unlock', {code: `GUESS${index}`}),
  );

  expect(tallyStatuses(answers)).toEqual({404: 20, 429: 5});
});

it('lets 500 people behind one address sign up and unlock an event', async () => {
  const {event} = await organiseEvent(server, {isPrivate: true});
  const arrive = async () => {
    const user = await signUp(server);
    return user.call('POST /events/unlock', {code: event.code});
  };

  const answers = [];
  while (answers.length < 500) {
    answers.push(...(await atOnce(50, arrive)));
  }

  expect(tallyStatuses(answers)).toEqual({200: 500});
});

describe('an address that has used up its sign-ups', () => {
  const statusOfNext = async (trustedProxy, first, next) => {
    const own = await startServer({settings: {trustedProxy}});
    const signUpFrom = address =>
      call(own, 'POST /auth/signup', signupForm(), {
        headers: {'x-forwarded-for': address},
      });
    await signUpFrom(first);
    await own.query('UPDATE rate_limits SET used = $1', [
      rateLimitRules.signup.max,
    ]);
    return (await signUpFrom(next)).status;
  };

  it.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['192.0.2.1', '192.0.2.2', 200],
    ['2001:db8::1', '2001:db8::2', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 200],
  ])(
    'when %s, behind the proxy, gives %s a %i',
    async (first, next, status) => {
      expect(await statusOfNext(['127.0.0.1'], first, next)).toBe(status);
    },
  );

  it('cannot pose as another by sending the header itself', async () => {
    expect(await statusOfNext(['10.0.0.1'], '192.0.2.1', '192.0.2.2')).toBe(
      429,
    );
  });
});
