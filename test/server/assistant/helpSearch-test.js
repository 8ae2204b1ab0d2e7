import {parseHelpPage} from '../../../server/assistant/helpPages.js';
import {createHelpSearch} from '../../../server/assistant/helpSearch.js';
import {
  DOUBTFUL_QUESTION,
  OFF_TOPIC_QUESTION,
  helpPages,
} from '../support/helpPages.js';

const search = createHelpSearch(helpPages);
const namesFor = (question, options) =>
  search(question, options).map(({page}) => page.name);

it.each([
  ['How do I hide from everyone?', 'stealth'],
  ['HIDING', 'stealth'],
  ['whats stelth', 'stealth'],
  ['stealht', 'stealth'],
  ['Why’s my batery draining?', 'battery'],
])('finds %j on the page %s', (question, name) => {
  expect(namesFor(question)).toEqual([name]);
});

it.each([
  'Who won the cup?',
  'Best car battery for winter',
  'How do I?',
  'Is it true that you are her boss?',
  '🎧',
  '???',
])('finds nothing for %j', question => {
  expect(search(question)).toEqual([]);
});

it('picks the passage that fits best', () => {
  expect(search('messages in stealth')[0].passage.heading).toBe(
    'Queued messages',
  );
});

it('gives a passage without its Markdown', () => {
  expect(search('hide')[0].passage.text).toBe(
    'Tap Stealth on Radar to hide from everyone.',
  );
});

it('does not take a real word for a typo', () => {
  expect(search('massages')).toEqual([]);
});

describe('a question that only touches on a page', () => {
  it('finds nothing', () => {
    expect(search(DOUBTFUL_QUESTION)).toEqual([]);
  });

  it('finds its page for a caller that takes doubtful ones', () => {
    expect(namesFor(DOUBTFUL_QUESTION, {includeDoubtful: true})).toEqual([
      'battery',
    ]);
  });
});

it('has no doubt about a question that shares only common words with the pages', () => {
  expect(search(OFF_TOPIC_QUESTION, {includeDoubtful: true})).toEqual([]);
});

it('finds a passage by its keywords', () => {
  const page = parseHelpPage('range', '# Range\n\nA room.\n\n<!-- radius -->');

  expect(createHelpSearch([page])('radius')).toMatchObject([{page}]);
});

it('gives at most three pages', () => {
  const pages = ['a', 'b', 'c', 'd'].map(name =>
    parseHelpPage(name, '# Radar\n\nRadar lists matches.'),
  );

  expect(createHelpSearch(pages)('list of matches')).toHaveLength(3);
});
