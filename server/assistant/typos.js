import editDistance from 'damerau-levenshtein';
import {stemmer} from 'stemmer';
import {wordsOf} from './searchTerms.js';

// One slip is forgiven in four letters, and two in eight.
const LEAST_SIMILARITY = 0.75;

const nearestWord = (typo, words) =>
  words
    .filter(
      word => word[0] === typo[0] && Math.abs(word.length - typo.length) <= 2,
    )
    .map(word => ({word, ...editDistance(typo, word)}))
    .filter(({similarity}) => similarity >= LEAST_SIMILARITY)
    .sort((a, b) => b.similarity - a.similarity)[0]?.word;

// Gives a function that mends a question's typos with the words of `knownText`.
// Real words stay, or "massage" would become "message".
const createTypoMender = (knownText, inEnglish) => {
  const knownWords = [...new Set(wordsOf(knownText))];
  const knownTerms = new Set(knownWords.map(stemmer));

  const mend = word =>
    inEnglish(stemmer(word)) > 0 || knownTerms.has(stemmer(word))
      ? word
      : (nearestWord(word, knownWords) ?? word);
  return question => wordsOf(question).map(mend).join(' ');
};

export {createTypoMender};
