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

it('lets a word of another subject outweigh two of ours', () => {
  expect(search('Does it drain a car battery?')).toEqual([]);
});

it('lets two of our words outweigh an unknown one', () => {
  expect(namesFor('Does it drain a Fairphone battery?')).toEqual(['battery']);
});

it('lets several unknown words outweigh two of ours', () => {
  expect(search('Does it drain a forklift lithium battery?')).toEqual([]);
});

it('does not count scene-setting against a question', () => {
  const question =
    'I am at our booth until Friday lunchtime. Will it drain my battery?';

  expect(namesFor(question)).toEqual(['battery']);
});

it('does not count a word of another page against a question', () => {
  expect(namesFor('Does it drain my battery on Radar?')[0]).toBe('battery');
});

it('refuses a question that only touches on a page', () => {
  expect(search('Hide a ticket')).toEqual([]);
});

it('counts a pointer to a person in favour of a question', () => {
  expect(namesFor('Hide from him at lunch')).toEqual(['stealth']);
});

it('refuses a question that shares only filler with a page', () => {
  expect(search('Is it true that you are her boss?')).toEqual([]);
});

it('does not read “signal in” as “sign in”', () => {
  const page = parseHelpPage('offline', '# Offline\n\nNo signal is needed.');

  expect(createHelpSearch([page])('no signal in here')).toHaveLength(1);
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
