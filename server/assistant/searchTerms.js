import {stemmer} from 'stemmer';
import {EVERYDAY, FILLER, SYNONYMS} from './wordLists.js';

const FILLER_WORDS = new Set(FILLER);

const MAIN_TERMS = new Map(
  SYNONYMS.flatMap(words =>
    words.map(word => [stemmer(word), stemmer(words[0])]),
  ),
);

// Expressions that would lose their meaning if split or stemmed.
const PHRASES = [
  [/\b(logg?|sign)(s|ed|ing)? (me |myself |back )?(in|into|on)\b/g, 'login'],
  [/\b(logg?|sign)(s|ed|ing)? (me |myself )?(out|off)\b/g, 'logout'],
  [/\bsign(s|ed|ing)? up\b/g, 'signup'],
  [/\be mail/g, 'email'],
  [/\bwi fi\b/g, 'wifi'],
  [/\bfinger print/g, 'fingerprint'],
  [/\bblue tooth/g, 'bluetooth'],
  [/\bset ?up\b/g, 'setup'],
  [/\bno one\b/g, 'nobody'],
  [/\bflight mode/g, 'airplane mode'],
  [/\bnews\b/g, 'newspaper'],
  [/\bads?\b/g, 'advert'],
];

// "Can't" gives "cant", as people type it. "I'd" must not give "id".
const wordsOf = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’](d\b)?/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const joinPhrases = words =>
  PHRASES.reduce(
    (text, [phrase, word]) => text.replace(phrase, word),
    words.join(' '),
  ).split(' ');

const termOf = word => MAIN_TERMS.get(stemmer(word)) ?? stemmer(word);

const searchTerms = text =>
  joinPhrases(wordsOf(text))
    .filter(word => word && !FILLER_WORDS.has(word))
    .map(termOf);

// Neighbours, filler included: "back up" is not "take back".
const termPairs = text => {
  const terms = wordsOf(text).map(termOf);
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
};

const isPair = term => term.includes(' ');

const EVERYDAY_TERMS = new Set(EVERYDAY.map(termOf));

const isEveryday = term => EVERYDAY_TERMS.has(term) || /^\d+$/.test(term);

export {isEveryday, isPair, searchTerms, termOf, termPairs, wordsOf};
