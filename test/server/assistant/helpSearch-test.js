import {readHelpPages} from '../../../server/assistant/helpPages.js';
import {createHelpSearch} from '../../../server/assistant/helpSearch.js';
import {helpPages} from '../support/helpPages.js';

const search = createHelpSearch(helpPages);

it.each([
  ['How do I hide?', 'stealth'],
  ['HIDING', 'stealth'],
  ['whats stelth', 'stealth'],
  ['Why’s my batery draining?', 'battery'],
])('finds %j on the page %s', (question, name) => {
  expect(search(question).map(({page}) => page.name)).toEqual([name]);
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

it('finds each real help page by its title', () => {
  const pages = readHelpPages();
  const searchReal = createHelpSearch(pages);

  const lost = pages.filter(
    page => !searchReal(page.title).some(found => found.page === page),
  );

  expect(pages).not.toEqual([]);
  expect(lost.map(({name}) => name)).toEqual([]);
});
