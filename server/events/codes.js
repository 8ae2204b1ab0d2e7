import {keyedHash} from '../keys.js';
import {randomCode} from '../randomCode.js';

// Codes are read off slides and badges, so none of 0 O Q, 1 I L, 2 Z, 5 S, 6 G,
// 8 B or U V is used.
const CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const CODE_LENGTH = 8;

const hashCode = (keys, code) => keyedHash(keys.eventCode, code);

const unusedCode = async ({database, keys}) => {
  const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
  const codeHash = hashCode(keys, code);
  const taken = await database.queryOne(
    'SELECT id FROM events WHERE code_hash = $1',
    [codeHash],
  );
  return taken ? unusedCode({database, keys}) : {code, codeHash};
};

// The key stays, so phones that have unlocked the event keep it.
const replaceCode = async ({database, keys}, event) => {
  const {code, codeHash} = await unusedCode({database, keys});
  await database.query('UPDATE events SET code_hash = $2 WHERE id = $1', [
    event.id,
    codeHash,
  ]);
  return code;
};

export {hashCode, replaceCode, unusedCode};
