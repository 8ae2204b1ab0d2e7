import {DAY, MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {signedIn} from '../support/appSteps';
import {scriptedSocket} from '../support/scriptedSocket';

const room = appRoomForEachTest();
const QUESTION = 'What does stealth do?';

let ana;
beforeEach(async () => {
  ana = await signedIn(room, 'Ana');
  await ana.press('Settings', 'Assistant');
});

const askWithScript = (...events) => {
  room.internet.ScriptedSocket = scriptedSocket(events);
  return ana.press(QUESTION);
};

it('labels a reply as AI-generated', async () => {
  await ana.press(QUESTION);

  expect(ana.count('AI-generated')).toBe(1);
});

it('opens a report of a reply', async () => {
  await ana.press(QUESTION, 'Report this reply');

  expect(ana).toShow('Report reply');
});

it('shows a reply as it streams in', async () => {
  await askWithScript(
    {type: 'token', text: 'Stealth '},
    {type: 'token', text: 'hides'},
  );

  expect(ana).toShow('Stealth hides');
});

it('keeps the history and the count through a restart', async () => {
  await askWithScript(
    {type: 'token', text: 'It hides you.'},
    {type: 'done', remaining: 7},
  );

  await ana.setOnline(false);
  await ana.restart();
  await ana.press('Settings', 'Assistant');

  expect(ana).toShow('It hides you.');
  expect(ana).toShow('7 questions left today');
});

it('counts the questions that another phone has asked', async () => {
  await ana.press(QUESTION, 'Back');
  await room.server.query('UPDATE assistant_quotas SET used = 5');

  await ana.press('Assistant');

  expect(ana).toShow('15 questions left today');
});

it('says at what local time the count starts again', async () => {
  const midnightUtc = new Date('2030-05-15T00:00:00Z');

  await askWithScript({type: 'done', remaining: 0});

  const localTime = midnightUtc.toTimeString().slice(0, 5);
  expect(ana).toShow(new RegExp(`You can ask again at ${localTime}`));
});

it('has all 20 questions again the next day', async () => {
  await askWithScript({type: 'done', remaining: 0});

  await room.skip(DAY);

  expect(ana).toShow('20 questions left today');
});

it('learns from the server that another phone used up the questions', async () => {
  await askWithScript({type: 'error', error: 'daily_limit'});

  expect(ana).toShow('0 questions left today');
});

it.each([
  ['an error', [{type: 'error', error: 'unavailable'}]],
  ['a cut stream', [{type: 'token', text: 'Stealth'}, 'close']],
  ['rubbish', [{type: 'surprise'}]],
  ['silence', []],
])(
  'says that it is unavailable and keeps the question after %s',
  async (_, events) => {
    await askWithScript(...events);
    await room.wait(2 * MINUTE);

    expect(ana).toShow('Assistant unavailable, try later');
    expect(ana.field('Question')).toHaveDisplayValue(QUESTION);
  },
);

it('is disabled offline', async () => {
  await ana.setOnline(false);

  expect(ana.field('Question')).toBeDisabled();
});

it('meets an expired token with one refresh and no error', async () => {
  // The phone's own syncing must not get there first.
  room.internet.intercept = ({call, pass}) =>
    call.startsWith('GET') ? Promise.reject(new Error()) : pass();
  await room.skip(20 * MINUTE);

  await ana.press(QUESTION);

  expect(
    room.internet.calls.filter(call => call === 'POST /auth/refresh'),
  ).toHaveLength(1);
  expect(ana).toShow('19 questions left today');
});
