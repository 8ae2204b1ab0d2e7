import {anchorNamespace} from '@earshot/contract/anchor';
import {limits} from '@earshot/contract/limits';
import {randomBytes} from 'node:crypto';
import {Refusal, limitReached, notFound} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {unusedCode} from './codes.js';

const EVENT_KEY_BYTES = 16;

const OWN_EVENT_COLUMNS = `
  id, name, starts_at AS "startsAt", ends_at AS "endsAt",
  is_private AS "isPrivate", event_key AS "eventKey",
  ARRAY(SELECT json_build_object('id', beacon_id, 'label', label) FROM anchors
        WHERE event_id = events.id ORDER BY label, beacon_id) AS anchors`;

const eventNotFound = () => notFound('That event no longer exists.');

const notOrganiser = () =>
  new Refusal(
    409,
    'not_organiser',
    'Become an organiser in Settings to create events.',
  );

const newEventKey = () => randomBytes(EVENT_KEY_BYTES).toString('hex');

const describeAnchor = ({eventKey}, {id, label}) => ({
  id,
  label,
  namespace: anchorNamespace(keyedHash, eventKey, id),
});

const describeEvent = row => {
  if (!row) {
    throw eventNotFound();
  }
  return {
    ...row,
    anchors: row.anchors.map(anchor => describeAnchor(row, anchor)),
  };
};

const listOwnEvents = async ({database}, user) => {
  const rows = await database.query(
    `SELECT ${OWN_EVENT_COLUMNS} FROM events WHERE organiser_id = $1
     ORDER BY starts_at DESC, id`,
    [user.id],
  );
  return rows.map(describeEvent);
};

const readOwnEvent = async ({database}, user, eventId) =>
  describeEvent(
    await database.queryOne(
      `SELECT ${OWN_EVENT_COLUMNS} FROM events WHERE id = $1 AND organiser_id = $2`,
      [eventId, user.id],
    ),
  );

const checkRoomForEvent = async (transaction, user) => {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    user.id,
  ]);
  const {count} = await transaction.queryOne(
    'SELECT count(*)::int FROM events WHERE organiser_id = $1',
    [user.id],
  );
  if (count >= limits.eventsPerOrganiser) {
    throw limitReached(
      `You can have at most ${limits.eventsPerOrganiser} events. Delete an old one first.`,
    );
  }
};

const detailValues = ({name, startsAt, endsAt, isPrivate}) => [
  name,
  new Date(startsAt),
  new Date(endsAt),
  isPrivate,
];

const createEvent = async (context, user, details) => {
  if (user.role !== 'organiser') {
    throw notOrganiser();
  }
  const {code, codeHash} = await unusedCode(context);
  const row = await context.database.inTransaction(async transaction => {
    await checkRoomForEvent(transaction, user);
    return transaction.queryOne(
      `INSERT INTO events (name, starts_at, ends_at, is_private, event_key,
         code_hash, organiser_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${OWN_EVENT_COLUMNS}`,
      [...detailValues(details), newEventKey(), codeHash, user.id],
    );
  });
  return {...describeEvent(row), code};
};

// A public event's key is on every phone, so turning private takes a new one.
const updateEvent = async ({database}, event, details) =>
  describeEvent(
    await database.queryOne(
      `UPDATE events SET name = $1, starts_at = $2, ends_at = $3, is_private = $4,
         event_key = CASE WHEN $4 AND NOT is_private THEN $5 ELSE event_key END
       WHERE id = $6 RETURNING ${OWN_EVENT_COLUMNS}`,
      [...detailValues(details), newEventKey(), event.id],
    ),
  );

const deleteEvent = ({database}, event) =>
  database.query('DELETE FROM events WHERE id = $1', [event.id]);

export {
  createEvent,
  deleteEvent,
  describeAnchor,
  eventNotFound,
  listOwnEvents,
  readOwnEvent,
  updateEvent,
};
