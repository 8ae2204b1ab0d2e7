import {parseHelpPage} from '../../../server/assistant/helpPages.js';
import {createHelpSearch} from '../../../server/assistant/helpSearch.js';
import {helpPages} from '../support/helpPages.js';

const search = createHelpSearch(helpPages);
const namesFor = question => search(question).map(({page}) => page.name);

it.each([
  ['How do I hide?', 'stealth'],
  ['HIDING', 'stealth'],
  ['whats stelth', 'stealth'],
  ['Why’s my batery draining?', 'battery'],
])('finds %j on the page %s', (question, name) => {
  expect(namesFor(question)).toEqual([name]);
});

it.each([
  'Who won the cup?',
  'Best car battery for winter',
  'How do I?',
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

it('mends two swapped letters', () => {
  expect(namesFor('stealht')).toEqual(['stealth']);
});

it('does not take a real word for a typo', () => {
  expect(search('massages')).toEqual([]);
});

it('finds a page by a synonym', () => {
  expect(namesFor('Can I go incognito?')).toEqual(['stealth']);
});

it('lets one foreign word outweigh two of ours', () => {
  expect(search('My car battery drains')).toEqual([]);
});

it('does not count a vague word as foreign', () => {
  expect(namesFor('Where do I hide?')).toEqual(['stealth']);
});

it('finds a passage by its keywords', () => {
  const page = parseHelpPage('range', '# Range\n\nA room.\n\n<!-- radius -->');

  expect(createHelpSearch([page])('radius')).toMatchObject([{page}]);
});

it('gives at most three pages', () => {
  const pages = ['a', 'b', 'c', 'd'].map(name =>
    parseHelpPage(name, '# Radar\n\nRadar lists matches.'),
  );

  expect(createHelpSearch(pages)('radar')).toHaveLength(3);
});
