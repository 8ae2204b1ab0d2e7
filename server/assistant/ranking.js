import {termsOf} from './searchTerms.js';

// Query likelihood. Someone who has a text in mind takes this share of their
// words from it, and the rest from everyday English.
const FROM_TEXT = 0.3;
// The chance that they also follow a passage's order of words.
const IN_ORDER = 0.02;
// The chance of a word from nowhere, like the "Netflix" in "my Netflix password".
const STRAY_WORD = {onTopic: 2e-6, offTopic: 2e-5};

const pairOf = (previous, term) => `${previous} ${term}`;

// Gives a function for how often a term, or a pair of terms, comes up in a text.
const frequenciesIn = text => {
  const terms = termsOf(text);
  const pairs = terms.slice(1).map((term, at) => pairOf(terms[at], term));
  const counts = new Map();
  for (const key of [...terms, ...pairs]) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return key => (counts.get(key) ?? 0) / terms.length;
};

// Gives `rank(question)`: the entries, best first. An entry's `odds` say how
// much likelier the question is from someone who has its `content` in mind than
// from someone who is off topic.
const createRanking = ({entries, offTopicExamples, inEnglish}) => {
  const inEntries = entries.map(({content}) => frequenciesIn(content));
  const inExamples = frequenciesIn(offTopicExamples);

  const chanceOf = (term, inText) =>
    FROM_TEXT * inText(term) + (1 - FROM_TEXT) * inEnglish(term);

  const oddsOf = (term, previous, inText) => {
    const asPair = inText(pairOf(previous, term));
    const inOrder = asPair === 0 ? 0 : (IN_ORDER * asPair) / inText(previous);
    const onTopic = chanceOf(term, inText) + inOrder + STRAY_WORD.onTopic;
    return onTopic / (chanceOf(term, inExamples) + STRAY_WORD.offTopic);
  };

  const weigh = (terms, inText) => ({
    hasEveryTerm: terms.every(term => inText(term) > 0),
    // A repeated word is no new evidence.
    odds: [...new Set(terms)]
      .map(term => oddsOf(term, terms[terms.indexOf(term) - 1], inText))
      .reduce((product, odds) => product * odds, 1),
  });

  return question => {
    const terms = termsOf(question);
    return entries
      .map((entry, index) => ({...entry, ...weigh(terms, inEntries[index])}))
      .sort((a, b) => b.odds - a.odds);
  };
};

export {createRanking};
