import {randomInt} from 'node:crypto';

const randomCode = (alphabet, length) =>
  Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');

export {randomCode};
