import MiniSearch from 'minisearch';
import {hasEnoughEvidence} from './evidence.js';
import {isEveryday, isPair, searchTerms, termPairs} from './searchTerms.js';
import {createTypoMender} from './typos.js';

// How passages rank. Measure a change with bench/assistant.js.
const REPEATS = {title: 1, heading: 3, keywords: 2, text: 1};
const BOOSTS = {pair: 0.25, everyday: 0.7, usual: 1};
const BM25 = {k: 2, b: 0.5, d: 0};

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
  if (isPair(term)) {
    return BOOSTS.pair;
  }
  return isEveryday(term) ? BOOSTS.everyday : BOOSTS.usual;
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
    tokenize: text => [...searchTerms(text), ...termPairs(text)],
    searchOptions: {bm25: BM25, boostTerm: boostOf},
  });
  index.addAll(contents.map((content, id) => ({id, content})));

  return typed => {
    const question = mendTypos(typed);
    const fits = ({queryTerms: foundTerms}) =>
      hasEnoughEvidence(question, {foundTerms, knownTerms});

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
