import {stemmer} from 'stemmer';

// Words that say nothing of a question's subject.
const STOP_WORDS = new Set(
  `a about also am an and any are as at be been but by can cant could did didnt
   do does doesnt dont for from get got had has have hello here hey hi how i if
   im in into is isnt it its ive just me much my no not of on or our please
   really should so some tell than thanks that the their them then there these
   they this to us very want was way we were what whats when where which who why
   will with wont would you your`.split(/\s+/),
);

const searchTerms = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word && !STOP_WORDS.has(word))
    .map(stemmer);

export {searchTerms};
