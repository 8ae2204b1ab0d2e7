import {notFound} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {limitGuesses} from '../rateLimits/rateLimits.js';
import {ATTENDEE_COLUMNS, IS_VISIBLE} from './attendeeSql.js';
import {hashCode} from './codes.js';

const PASS_BYTES = 16;

const SELECT_EVENTS = `
  SELECT ${ATTENDEE_COLUMNS}, is_private AS "isPrivate",
    organiser_id AS "organiserId"
  FROM events WHERE ${IS_VISIBLE}`;

// Shows that a phone once had a code. It outlasts a new code and a new key, and
// is the same for every attendee, so it tells no one apart. It covers the
// organiser because someone else could take a deleted event's id.
const passOf = (keys, organiserId, eventId) =>
  keyedHash(keys.eventPass, `${organiserId} ${eventId}`).toString(
    'hex',
    0,
    PASS_BYTES,
  );

const unlockEvent = async (context, user, code) => {
  const {database, keys} = context;
  const row = await limitGuesses(context, 'eventCodeGuess', user.id, () =>
    database.queryOne(`${SELECT_EVENTS} AND code_hash = $1`, [
      hashCode(keys, code),
    ]),
  );
  if (!row) {
    throw notFound('No event has that code. Check it and try again.', 'code');
  }
  const {organiserId, ...event} = row;
  return {...event, pass: passOf(keys, organiserId, event.eventId)};
};

// The current details of each event whose pass or key the caller holds.
const refreshEvents = async ({database, keys}, heldEvents) => {
  const rows = await database.query(`${SELECT_EVENTS} AND id = ANY($1)`, [
    heldEvents.map(({eventId}) => eventId),
  ]);
  const secrets = new Set(
    heldEvents.flatMap(({eventKey, pass}) => [eventKey, pass]),
  );
  return rows
    .filter(
      ({organiserId, eventId, eventKey}) =>
        secrets.has(passOf(keys, organiserId, eventId)) ||
        secrets.has(eventKey),
    )
    .map(({organiserId, ...event}) => event);
};

export {refreshEvents, unlockEvent};
