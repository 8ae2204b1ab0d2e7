import {notFound} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {randomCode} from '../randomCode.js';
import {limitGuesses} from '../rateLimits/rateLimits.js';
import {ATTENDEE_COLUMNS} from './attendeeColumns.js';

// Codes are read off slides and badges, so none of 0 O Q, 1 I L, 2 Z, 5 S, 6 G,
// 8 B or U V is used.
const CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const CODE_LENGTH = 8;

const findEventByCode = ({database, keys}, code) =>
  database.queryOne(
    `SELECT ${ATTENDEE_COLUMNS} FROM events WHERE code_hash = $1`,
    [keyedHash(keys.eventCode, code)],
  );

const unusedCode = async context => {
  const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
  if (await findEventByCode(context, code)) {
    return unusedCode(context);
  }
  return {code, codeHash: keyedHash(context.keys.eventCode, code)};
};

// The key stays, so phones that have unlocked the event keep it.
const replaceCode = async (context, event) => {
  const {code, codeHash} = await unusedCode(context);
  await context.database.query(
    'UPDATE events SET code_hash = $2 WHERE id = $1',
    [event.id, codeHash],
  );
  return code;
};

const unlockEvent = async (context, user, code) => {
  const event = await limitGuesses(context, 'eventCodeGuess', user.id, () =>
    findEventByCode(context, code),
  );
  if (!event) {
    throw notFound('No event has that code. Check it and try again.', 'code');
  }
  return event;
};

export {replaceCode, unlockEvent, unusedCode};
