import {appRoomForEachTest} from '../support/appRoom';
import {signedIn} from '../support/appSteps';
import {enterCode, hostEvent} from '../support/eventSteps';

const room = appRoomForEachTest();

const typeTag = async (text, profile) => {
  const ana = await signedIn(room, 'Ana', profile);
  await ana.press('Set intent');
  await ana.fill({'Add your own tag': text});
  return ana;
};

const chips = (phone, state) =>
  phone
    .view()
    .getAllByRole('checkbox', state)
    .map(chip => chip.props.accessibilityLabel);

it('saves a typed tag that was not yet added', async () => {
  const ana = await typeTag(' #Rust ');

  await ana.press('Save');

  expect(ana).toShow('Scanning');
  expect(ana).toShow('rust');
});

it('adds each tag of a typed list once', async () => {
  const ana = await typeTag('A.I., café, cafe');

  await ana.press('Add tag');

  expect(chips(ana, {checked: true})).toEqual(['ai', 'café']);
});

it('refuses a sixth tag, and keeps its text', async () => {
  const ana = await typeTag('rust');

  await ana.press('ai', 'jobs', 'coffee', 'design', 'speaker', 'Add tag');

  expect(ana).toShow(/at most 5 tags/);
  expect(ana.field('Add your own tag')).toHaveDisplayValue('rust');
});

it("puts an event's tags first while it is on, each only once", async () => {
  const {event} = await hostEvent(room, {
    isPrivate: true,
    tags: ['robotics', 'Cofounder'],
  });
  const ana = await signedIn(room, 'Ana');
  await enterCode(ana, event.code);

  await ana.press('Radar', 'Set intent');

  expect(chips(ana).slice(0, 3)).toEqual(['robotics', 'cofounder', 'ai']);
});

it('tells an iPhone user what a locked iPhone cannot do', async () => {
  const ana = await typeTag('', {hardware: {platform: 'ios'}});

  expect(ana).toShow(/Two iPhones cannot find each other/);
});

describe('Back', () => {
  it.each([
    ['a tag', '', ['ai']],
    ['a duration', '', ['8 h']],
    ['typed text', 'rust', []],
  ])('asks before it drops %s', async (_, text, presses) => {
    const ana = await typeTag(text);

    await ana.press(...presses, 'Back');

    expect(ana).toShow('Discard your changes?');
  });

  it('does not ask when nothing has changed', async () => {
    const ana = await typeTag('');

    await ana.press('ai', 'ai', 'Back');

    expect(ana).toShow('No tags on');
  });
});
