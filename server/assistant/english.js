import {dictionary} from '@zxcvbn-ts/language-en';
import {stemmer} from 'stemmer';

// Gives a function for how often a term comes up in everyday English. The
// library ranks words by use, and the Zipf-Mandelbrot law makes a rank a frequency.
const loadEnglish = () => {
  const frequencies = new Map();
  dictionary['commonWords-en'].map(stemmer).forEach((term, rank) => {
    const frequency = 1.2 / (rank + 15) ** 1.4;
    frequencies.set(term, (frequencies.get(term) ?? 0) + frequency);
  });
  return term => frequencies.get(term) ?? 0;
};

export {loadEnglish};
