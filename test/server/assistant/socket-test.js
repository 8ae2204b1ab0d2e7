import {limits} from '@earshot/contract/limits';
import {HOUR, MINUTE} from '@earshot/contract/time';
import {REFUSAL} from '../../../server/assistant/answerQuestion.js';
import {tally} from '../support/answers.js';
import {ask, openSocket, startAsking} from '../support/assistantSocket.js';
import {atOnce, signUp} from '../support/client.js';
import {OFF_TOPIC_QUESTION, QUESTION, helpPages} from '../support/helpPages.js';
import {
  serverForFile,
  startSecondServer,
  startServer,
} from '../support/servers.js';
import {everythingKept} from '../support/tables.js';

const POLICY_VIOLATION = 1008;
const TOO_BIG = 1009;

// So long that a socket which closes did not close for silence.
const timeouts = {signIn: HOUR, idle: HOUR};

const server = serverForFile({assistant: {helpPages, timeouts}});

let user;
beforeEach(async () => {
  user = await signUp(server);
});

describe('with no model', () => {
  it('replies with the best passage and names its page', async () => {
    expect(await ask(server, user, QUESTION)).toEqual({
      type: 'done',
      text: 'Tap Stealth on Radar to hide from everyone.\n\nFrom the help page “Stealth”.',
      remaining: 19,
      refused: false,
    });
  });

  it('replies to an off-topic question with the refusal', async () => {
    expect(await ask(server, user, OFF_TOPIC_QUESTION)).toEqual({
      type: 'done',
      text: REFUSAL,
      remaining: 19,
      refused: true,
    });
  });
});

describe('a question', () => {
  it('can be 500 emoji', async () => {
    const question = '🎧'.repeat(limits.questionLength);

    expect(await ask(server, user, question)).toMatchObject({type: 'done'});
  });

  it.each([
    ['too long', 'x'.repeat(limits.questionLength + 1)],
    ['blank', ' \n'],
    ['a NUL', '\0'],
  ])('that is %s is refused and not counted', async (_, question) => {
    expect(await ask(server, user, question)).toMatchObject({
      error: 'invalid_question',
    });
    expect(await ask(server, user, QUESTION)).toMatchObject({remaining: 19});
  });

  it('is not stored or logged', async () => {
    await ask(server, user, 'Can I hide from Bartholomew?');

    expect(await everythingKept(server)).not.toContain('Bartholomew');
  });
});

describe('the daily limit', () => {
  it('answers exactly 20 of forty questions at once over two servers', async () => {
    const servers = [server, await startSecondServer(server)];

    const replies = await atOnce(40, index =>
      ask(servers[index % 2], user, QUESTION),
    );

    expect(tally(replies.map(({type, error}) => error ?? type))).toEqual({
      done: 20,
      daily_limit: 20,
    });
  });

  it.each([0, 2])(
    'can be read without asking, after %d questions',
    async asked => {
      await atOnce(asked, () => ask(server, user, QUESTION));

      const {body} = await user.call('GET /assistant/quota');

      expect(body).toEqual({remaining: 20 - asked});
    },
  );

  it('starts again at midnight UTC', async () => {
    const own = await startServer();
    own.clock.advance(12 * HOUR - MINUTE);
    const nightOwl = await signUp(own);
    await atOnce(20, () => ask(own, nightOwl, QUESTION));

    own.clock.advance(MINUTE);

    expect(await ask(own, nightOwl, QUESTION)).toMatchObject({remaining: 19});
  });
});

describe('a socket', () => {
  it.each([
    ['has expired', () => server.clock.advance(15 * MINUTE)],
    ['is of a deleted account', () => user.call('DELETE /account')],
    [
      'is of a suspended account',
      () =>
        server.query('UPDATE users SET suspended_at = now() WHERE id = $1', [
          user.userId,
        ]),
    ],
  ])('is told when its token %s, and closed', async (_, spoilToken) => {
    await spoilToken();

    const {events, closed} = await startAsking(server, user, QUESTION);

    await closed;
    expect(events).toEqual([{type: 'error', error: 'unauthorized'}]);
  });

  it.each([
    [
      'asks without signing in',
      '{"type": "ask", "text": "hide"}',
      POLICY_VIOLATION,
    ],
    ['sends broken JSON', '{"type":', POLICY_VIOLATION],
    ['sends null', 'null', POLICY_VIOLATION],
    ['sends an unknown type', '{"type": "shout"}', POLICY_VIOLATION],
    ['sends bytes', Buffer.from([0, 255, 3]), POLICY_VIOLATION],
    ['sends an oversized frame', 'x'.repeat(10000), TOO_BIG],
  ])('is closed when it %s', async (_, frame, code) => {
    const {socket, closed} = await openSocket(server);

    socket.send(frame);

    expect(await closed).toBe(code);
  });

  it('is closed when it floods', async () => {
    const {send, closed} = await startAsking(server, user, QUESTION);

    await atOnce(200, () => send({type: 'ask', text: QUESTION}));

    expect(await closed).toBe(POLICY_VIOLATION);
  });

  it('is closed when it does not sign in', async () => {
    const impatient = await startSecondServer(server, {
      assistant: {timeouts: {...timeouts, signIn: 1}},
    });

    const {closed} = await openSocket(impatient);

    expect(await closed).toBe(POLICY_VIOLATION);
  });

  it('is closed when it is left open after a reply', async () => {
    const impatient = await startSecondServer(server, {
      assistant: {timeouts: {...timeouts, idle: 1}},
    });

    const {closed} = await startAsking(impatient, user, QUESTION);

    expect(await closed).toBe(POLICY_VIOLATION);
  });
});
