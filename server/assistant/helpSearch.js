import MiniSearch from 'minisearch';
import {searchTerms} from './searchTerms.js';

// A passage fits when it holds more than this share of the question's terms.
// One word in common is how an off-topic question usually looks.
const FITTING_SHARE = 0.5;

// A shorter word is one letter away from too many others to count as a typo.
const SHORTEST_TYPO = 5;

const MAX_PAGES = 3;

// Gives `search(question)`: the pages that fit, best first, each as
// `{page, passage}` with its best passage. None means that it is off topic.
const createHelpSearch = pages => {
  const entries = pages.flatMap(page =>
    page.passages.map(passage => ({page, passage})),
  );
  const index = new MiniSearch({
    fields: ['title', 'heading', 'text'],
    tokenize: searchTerms,
    searchOptions: {
      boost: {title: 2, heading: 2},
      fuzzy: term => (term.length >= SHORTEST_TYPO ? 0.2 : false),
    },
  });
  index.addAll(
    entries.map(({page, passage}, id) => ({id, title: page.title, ...passage})),
  );

  return question => {
    const termCount = new Set(searchTerms(question)).size;
    const fitting = index
      .search(question)
      .filter(({queryTerms}) => queryTerms.length / termCount > FITTING_SHARE)
      .map(({id}) => entries[id]);
    return fitting
      .filter(entry => entry === fitting.find(({page}) => page === entry.page))
      .slice(0, MAX_PAGES);
  };
};

export {createHelpSearch};
