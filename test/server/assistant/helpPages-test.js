import {readFileSync, readdirSync} from 'node:fs';
import {
  parseHelpPage,
  readHelpPages,
} from '../../../server/assistant/helpPages.js';
import {createHelpSearch} from '../../../server/assistant/helpSearch.js';
import {createTopicIndex} from '../../../server/assistant/topics.js';
import {serverPath} from '../../../server/serverPath.cjs';

const LONGEST_PASSAGE = 450;
const SCREEN_TITLE = /(?<=<(TitleBar|Page|FormPage)\s[^>]*?title=")[^"]+/g;

const pages = readHelpPages();
const passages = pages.flatMap(page => page.passages);
const search = createHelpSearch(pages);

it.each([
  ['Why do I have no matches?', 'no-matches'],
  ['What can others see about me?', 'what-others-see'],
  ['How do I swap contacts?', 'swap-contacts'],
  ['What does stealth do?', 'stealth'],
])('answers the starter %j with the opening of %s', (question, name) => {
  const [opening] = pages.find(page => page.name === name).passages;

  expect(search(question)[0].passage).toBe(opening);
});

it.each(['What is X?', 'How does X work?', 'How do I use X?'])(
  'answers %j with the passage that introduces X, for every topic',
  form => {
    const missed = passages.flatMap(passage =>
      passage.topics
        .map(topic => form.replace('X', topic))
        .filter(question => search(question)[0]?.passage !== passage),
    );

    expect(missed).toEqual([]);
  },
);

it.each([
  ['How do tags work?', 'tags'],
  ['whats the radar screen for', 'radar'],
  ['What are connections?', 'connections'],
  ['I am in danger', 'safety'],
  ['A guy keeps following me, what do I do?', 'safety'],
  ['My account was hacked', 'safety'],
  ['Who can see my email?', 'what-others-see'],
  ['Why is chat not working?', 'message-delivery'],
  [
    'I am stuck at our stall until Friday. Will it drain my battery?',
    'battery',
  ],
])('answers %j from the page %s', (question, name) => {
  expect(search(question)[0].page.name).toBe(name);
});

it("has a passage that introduces each of the app's screens", () => {
  const views = serverPath('..', 'src', 'views');
  const titles = readdirSync(views, {recursive: true})
    .filter(file => file.endsWith('.js'))
    .map(file => readFileSync(`${views}/${file}`, 'utf8'))
    .flatMap(source => source.match(SCREEN_TITLE) ?? []);
  const lookUp = createTopicIndex(passages.map(passage => ({passage})));

  expect(titles).toContain('Set intent');
  expect(titles.filter(title => !lookUp(`What is ${title}?`))).toEqual([]);
});

it('refuses a sum', () => {
  expect(search('What is 2+2?')).toEqual([]);
});

it("refuses 95% of the benchmark's off-topic questions", () => {
  const {offTopic} = JSON.parse(
    readFileSync(serverPath('..', 'bench', 'assistant', 'questions.json')),
  );

  const refused = offTopic.filter(question => search(question).length === 0);

  expect(refused.length / offTopic.length).toBeGreaterThanOrEqual(0.95);
});

it('finds each page by each of its headings', () => {
  const lost = pages.flatMap(page =>
    page.passages.filter(({heading}) => search(heading)[0]?.page !== page),
  );

  expect(lost.map(({heading}) => heading)).toEqual([]);
});

it('keeps every passage short enough for a chat bubble', () => {
  expect(passages.filter(({text}) => text.length > LONGEST_PASSAGE)).toEqual(
    [],
  );
});

it('leaves no markup in a passage', () => {
  expect(passages.filter(({text}) => /[*`|<>[\]]/.test(text))).toEqual([]);
});

it('keeps keywords out of what a person or a model reads', () => {
  const page = parseHelpPage('range', '# Range\n\nA room.\n\n<!-- radius -->');

  expect(page).toMatchObject({
    text: 'Range\n\nA room.',
    passages: [{text: 'A room.'}],
  });
});

it('links every page, and no other, from docs/help.md', () => {
  const index = readFileSync(serverPath('..', 'docs', 'help.md'), 'utf8');

  const linked = index.match(/(?<=assistant\/help\/)[\w-]+(?=\.md)/g);

  expect(linked.sort()).toEqual(pages.map(({name}) => name).sort());
});
