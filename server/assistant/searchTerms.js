import {stemmer} from 'stemmer';

// With the apostrophe or without, as people type them.
const NEGATION =
  /\b(ca|wo|do|does|did|is|are|was|has|have|\w+ould)n['’]?t\b|\bcannot\b/g;
const CONTRACTION = /['’](s|m|d|re|ve|ll)\b/g;
// So that "e-mail" is "email", and "Wi-Fi" is "wifi".
const HYPHEN = /(?<=\b\p{L}{1,2})-/gu;

const wordsOf = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(NEGATION, 'not')
    .replace(CONTRACTION, '')
    .replace(HYPHEN, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

// A term is a word without its ending, so that "hide" finds "hiding". Single
// letters and digits say nothing of a subject.
const termsOf = text =>
  wordsOf(text)
    .filter(word => word.length > 1)
    .map(stemmer);

export {termsOf, wordsOf};
