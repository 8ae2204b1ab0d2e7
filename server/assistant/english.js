import {dictionary} from '@zxcvbn-ts/language-en';
import {stemmer} from 'stemmer';

// Words from film subtitles, the commonest first. One further down the list is
// more often a slip than meant.
const RANKED_WORDS = dictionary['commonWords-en'].slice(0, 30000);

// The Zipf-Mandelbrot law. These frequencies add up to about 1.
const frequencyAtRank = rank => 1.2 / (rank + 15) ** 1.4;

// The list leaves out numbers and single letters, which are as common as any word.
const LEFT_OUT = /^(\d.*|[a-z])$/;

// What everyday English is like, to hold a question against.
const loadEnglish = () => {
  const words = new Set(RANKED_WORDS);
  const frequencies = new Map();
  RANKED_WORDS.map(stemmer).forEach((term, rank) =>
    frequencies.set(term, (frequencies.get(term) ?? 0) + frequencyAtRank(rank)),
  );

  return {
    hasWord: word => words.has(word),
    frequencyOf: term =>
      LEFT_OUT.test(term) ? frequencyAtRank(0) : (frequencies.get(term) ?? 0),
  };
};

export {loadEnglish};
