import MiniSearch from 'minisearch';
import {
  VAGUE_TERMS,
  createTypoMender,
  searchTerms,
  wordPairs,
} from './searchTerms.js';

// How passages rank. Measure a change with bench/assistant.js.
const REPEATS = {title: 1, heading: 3, keywords: 2, text: 1};
const BOOSTS = {pair: 0.25, vague: 0.7, usual: 1};
const BM25 = {k: 3, b: 0.5, d: 0};

// A passage fits when it holds more than this share of the question's weight.
// A term that no page has weighs most: it is the "car" in "my car's Bluetooth".
const FITTING_SHARE = 0.5;
const WEIGHTS = {vague: 0.5, usual: 1, foreign: 2};

const MAX_PAGES = 3;

// One field with repeats, and not several with boosts. MiniSearch judges rarity
// field by field, and even a common word is rare among headings.
const contentOf = ({page, passage}) => {
  const parts = {title: page.title, ...passage};
  return Object.entries(REPEATS)
    .map(([part, times]) => `${parts[part]}\n`.repeat(times))
    .join('');
};

const boostOf = term => {
  if (term.includes(' ')) {
    return BOOSTS.pair;
  }
  return VAGUE_TERMS.has(term) ? BOOSTS.vague : BOOSTS.usual;
};

// MiniSearch multiplies by the number of terms found, which favours small words.
const scoreOf = ({score, queryTerms}) => score / queryTerms.length;

// Gives `search(question)`: the pages that fit, best first, each as
// `{page, passage}` with its best passage. None means that it is off topic.
const createHelpSearch = pages => {
  const entries = pages.flatMap(page =>
    page.passages.map(passage => ({page, passage})),
  );
  const contents = entries.map(contentOf);
  const knownTerms = new Set(contents.flatMap(searchTerms));
  const mendTypos = createTypoMender(contents.join(''));
  const index = new MiniSearch({
    fields: ['content'],
    tokenize: text => [...searchTerms(text), ...wordPairs(text)],
    searchOptions: {bm25: BM25, boostTerm: boostOf},
  });
  index.addAll(contents.map((content, id) => ({id, content})));

  const weightOf = term => {
    if (VAGUE_TERMS.has(term)) {
      return WEIGHTS.vague;
    }
    return knownTerms.has(term) ? WEIGHTS.usual : WEIGHTS.foreign;
  };
  const weigh = terms => terms.reduce((sum, term) => sum + weightOf(term), 0);

  return typed => {
    const question = mendTypos(typed);
    const terms = [...new Set(searchTerms(question))];
    const fits = ({queryTerms}) =>
      weigh(terms.filter(term => queryTerms.includes(term))) >
      FITTING_SHARE * weigh(terms);

    const ranked = index
      .search(question)
      .sort((a, b) => scoreOf(b) - scoreOf(a));
    // Only the best passage decides. Among so many, some other often fits by luck.
    if (ranked.length === 0 || !fits(ranked[0])) {
      return [];
    }
    const fitting = ranked.filter(fits).map(({id}) => entries[id]);
    return fitting
      .filter(entry => entry === fitting.find(({page}) => page === entry.page))
      .slice(0, MAX_PAGES);
  };
};

export {createHelpSearch};
