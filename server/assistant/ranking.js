import {termsOf} from './searchTerms.js';

// Query likelihood, with Jelinek-Mercer smoothing. Each word of a question is
// taken to come from one of a few sources, with these chances. A `phrase` is
// what follows the previous word in the passage. Measure a change with
// bench/assistant.js.
const ON_TOPIC = {phrase: 0.02, passage: 0.13, page: 0.25, english: 0.6};
const OFF_TOPIC = {examples: 0.3, english: 0.7};

// The chance of any word at all, such as a name that no list has. Like the
// "Netflix" in "reset my Netflix password", it points to another subject.
const ANY_WORD = {onTopic: 2e-6, offTopic: 2e-5};

const pairOf = (previous, term) => `${previous} ${term}`;

// Gives a function for the share of `items` that equal an item.
const frequenciesIn = items => {
  const counts = new Map();
  items.forEach(item => counts.set(item, (counts.get(item) ?? 0) + 1));
  return item => (counts.get(item) ?? 0) / items.length;
};

// A heading counts twice, since it is worded as people ask.
const termsOfPassage = (page, {heading, topics, keywords, text}) =>
  termsOf([page.title, heading, heading, ...topics, keywords, text].join('\n'));

const indexPage = page => {
  const termLists = page.passages.map(passage => termsOfPassage(page, passage));
  const inPage = frequenciesIn(termLists.flat());
  return termLists.map((terms, index) => ({
    page,
    passage: page.passages[index],
    inPage,
    inPassage: frequenciesIn(terms),
    inPairs: frequenciesIn(
      terms.slice(1).map((term, before) => pairOf(terms[before], term)),
    ),
  }));
};

const likelihoodOnTopic = (
  {inPage, inPassage, inPairs},
  {term, previous, inEnglish},
) => {
  const asPair = inPairs(pairOf(previous, term));
  const inPhrase = asPair === 0 ? 0 : asPair / inPassage(previous);
  return (
    ON_TOPIC.phrase * inPhrase +
    ON_TOPIC.passage * inPassage(term) +
    ON_TOPIC.page * inPage(term) +
    ON_TOPIC.english * inEnglish +
    ANY_WORD.onTopic
  );
};

const likelihoodOffTopic = ({inExamples, inEnglish}) =>
  OFF_TOPIC.examples * inExamples +
  OFF_TOPIC.english * inEnglish +
  ANY_WORD.offTopic;

// Gives `rank(question)`: every passage as `{page, passage, hasEveryTerm, odds}`,
// best first. The odds say how much likelier the question is from someone who
// wants that passage than from someone who is off topic.
const createRanking = ({pages, offTopicExamples, english}) => {
  const entries = pages.flatMap(indexPage);
  const inExamples = frequenciesIn(termsOf(offTopicExamples));

  return question => {
    const terms = termsOf(question);
    // A repeated word is no new evidence.
    const words = [...new Set(terms)].map(term => ({
      term,
      previous: terms[terms.indexOf(term) - 1],
      inEnglish: english.frequencyOf(term),
      inExamples: inExamples(term),
    }));
    return entries
      .map(entry => ({
        page: entry.page,
        passage: entry.passage,
        hasEveryTerm: terms.every(term => entry.inPassage(term) > 0),
        odds: words
          .map(
            word => likelihoodOnTopic(entry, word) / likelihoodOffTopic(word),
          )
          .reduce((product, odds) => product * odds, 1),
      }))
      .sort((a, b) => b.odds - a.odds);
  };
};

export {createRanking};
