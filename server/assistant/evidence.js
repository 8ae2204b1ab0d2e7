import {
  isEveryday,
  isPair,
  searchTerms,
  termOf,
  wordsOf,
} from './searchTerms.js';
import {OTHER_SUBJECTS, POINTERS} from './wordLists.js';

// What speaks for and against a passage. Measure a change with bench/assistant.js.
const POINTS = {
  termInPassage: 5,
  everydayInPassage: 3,
  pairInPassage: 1,
  pointer: 6,
  unknownTerm: -3,
  otherSubject: -9,
};
const POINTS_NEEDED = 11;

const OTHER_SUBJECT_TERMS = new Set(OTHER_SUBJECTS.map(termOf));

const pointsOfTerm = (term, {foundTerms, knownTerms}) => {
  if (foundTerms.includes(term)) {
    return isEveryday(term) ? POINTS.everydayInPassage : POINTS.termInPassage;
  }
  // People say where they are and how they feel, and that must cost nothing.
  if (isEveryday(term) || knownTerms.has(term)) {
    return 0;
  }
  return OTHER_SUBJECT_TERMS.has(term)
    ? POINTS.otherSubject
    : POINTS.unknownTerm;
};

const countPointers = words =>
  POINTERS.filter(line => line.some(word => words.includes(word))).length;

// Whether a passage answers the question. `foundTerms` are the terms and pairs
// that the two share, and `knownTerms` are the terms of all the pages.
const hasEnoughEvidence = (question, {foundTerms, knownTerms}) => {
  const terms = [...new Set(searchTerms(question))];
  const isFound = term => foundTerms.includes(term);
  if (!terms.some(isFound)) {
    return false;
  }
  // A word or two cannot earn many points, and need none if nothing is amiss.
  if (terms.every(isFound)) {
    return true;
  }
  const points = [
    ...terms.map(term => pointsOfTerm(term, {foundTerms, knownTerms})),
    foundTerms.filter(isPair).length * POINTS.pairInPassage,
    countPointers(wordsOf(question)) * POINTS.pointer,
  ];
  return points.reduce((sum, each) => sum + each) >= POINTS_NEEDED;
};

export {hasEnoughEvidence};
