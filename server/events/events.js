import {anchorNamespace} from '@earshot/contract/anchor';
import {ENDS_TOO_EARLY} from '@earshot/contract/event';
import {limits} from '@earshot/contract/limits';
import {randomBytes, randomUUID} from 'node:crypto';
import {
  Refusal,
  invalidInput,
  limitReached,
  notFound,
} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {unusedCode} from './codes.js';

const EVENT_KEY_BYTES = 16;

const OWN_EVENT_COLUMNS = `
  id, name, starts_at AS "startsAt", ends_at AS "endsAt",
  is_private AS "isPrivate", tags, event_key AS "eventKey",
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

const checkRoomForEvent = async (transaction, user, eventId) => {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    user.id,
  ]);
  const {count} = await transaction.queryOne(
    'SELECT count(*)::int FROM events WHERE organiser_id = $1 AND id <> $2',
    [user.id, eventId],
  );
  if (count >= limits.eventsPerOrganiser) {
    throw limitReached(
      `You can have at most ${limits.eventsPerOrganiser} events. Delete an old one first.`,
    );
  }
};

const detailValues = ({name, startsAt, endsAt, isPrivate, tags}) => [
  name,
  startsAt && new Date(startsAt),
  endsAt && new Date(endsAt),
  isPrivate,
  tags,
];

// A field that `changes` leaves out stays as it is. A public event's key is on
// every phone, so turning private takes a new one.
const applyChanges = async (transaction, user, eventId, changes) => {
  const event = describeEvent(
    await transaction.queryOne(
      `UPDATE events SET name = coalesce($1, name),
         starts_at = coalesce($2, starts_at), ends_at = coalesce($3, ends_at),
         is_private = coalesce($4, is_private), tags = coalesce($5, tags),
         event_key = CASE WHEN $4 AND NOT is_private THEN $6 ELSE event_key END
       WHERE id = $7 AND organiser_id = $8 RETURNING ${OWN_EVENT_COLUMNS}`,
      [...detailValues(changes), newEventKey(), eventId, user.id],
    ),
  );
  if (event.endsAt <= event.startsAt) {
    throw invalidInput(ENDS_TOO_EARLY, 'endsAt');
  }
  return event;
};

const updateEvent = ({database}, user, eventId, changes) =>
  database.inTransaction(transaction =>
    applyChanges(transaction, user, eventId, changes),
  );

// A caller who repeats an id has lost the first answer, and the code with it.
// They get the same event, with the details sent last and a new code.
const createEvent = async (context, user, {id = randomUUID(), ...details}) => {
  if (user.role !== 'organiser') {
    throw notOrganiser();
  }
  const {code, codeHash} = await unusedCode(context);
  const event = await context.database.inTransaction(async transaction => {
    await checkRoomForEvent(transaction, user, id);
    await transaction.query(
      `INSERT INTO events (name, starts_at, ends_at, is_private, tags, event_key,
         id, organiser_id, code_hash)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (id) DO UPDATE SET code_hash = $9
       WHERE events.organiser_id = $8`,
      [
        ...detailValues({tags: [], ...details}),
        newEventKey(),
        id,
        user.id,
        codeHash,
      ],
    );
    return applyChanges(transaction, user, id, details);
  });
  return {...event, code};
};

// Resolves to the event's `{name}`, or to undefined if there was none.
const removeEvent = ({database}, eventId) =>
  database.queryOne('DELETE FROM events WHERE id = $1 RETURNING name', [
    eventId,
  ]);

export {
  createEvent,
  describeAnchor,
  eventNotFound,
  listOwnEvents,
  readOwnEvent,
  removeEvent,
  updateEvent,
};
