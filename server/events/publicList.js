import {DAY, utcDay} from '@earshot/contract/time';
import {z} from 'zod';
import {ATTENDEE_COLUMNS, IS_VISIBLE} from './attendeeSql.js';

// Long enough for someone who installs the app when they book, and next opens
// it in a hall with no internet.
const LOOK_AHEAD = 31 * DAY;

// About 35 kB, and at most 600 kB when every event has all the beacons that it
// may. So a page comes within the app's time-out at 0.5 Mbit/s.
const EVENTS_PER_PAGE = 500;

// $1 is the time now, and $2 the end of the look-ahead.
const IS_LISTED = `NOT is_private AND ends_at > $1 AND starts_at < $2 AND ${IS_VISIBLE}`;

// A version is the latest change's token and the day, since events also enter
// the list as they come near.
const versionSchema = z.templateLiteral([z.guid(), '.', z.iso.date()]);

const readVersion = async (database, now) => {
  const {token} = await database.queryOne(
    'SELECT token FROM event_changes ORDER BY number DESC LIMIT 1',
  );
  return `${token}.${utcDay(now)}`;
};

const lookAheadEnd = day => new Date(Date.parse(day) + LOOK_AHEAD);

// Null for a version that is too old, or that a restored database never had.
const findVersion = async (database, version) => {
  const [token, day] = version.split('.');
  const change = await database.queryOne(
    'SELECT number FROM event_changes WHERE token = $1',
    [token],
  );
  return change ? {number: change.number, listedTo: lookAheadEnd(day)} : null;
};

const readEvents = (database, {now, known, after}) =>
  database.query(
    `SELECT ${ATTENDEE_COLUMNS},
       ARRAY(SELECT beacon_id FROM anchors WHERE event_id = events.id
             ORDER BY beacon_id) AS "beaconIds"
     FROM events
     WHERE ${IS_LISTED}
       AND ($3::uuid IS NULL OR id > $3)
       AND ($4::bigint IS NULL
            OR id IN (SELECT event_id FROM event_changes WHERE number > $4)
            OR starts_at >= $5)
     ORDER BY id LIMIT ${EVENTS_PER_PAGE}`,
    [now, lookAheadEnd(utcDay(now)), after, known?.number, known?.listedTo],
  );

const readRemovedIds = async (database, {now, known}) => {
  const rows = await database.query(
    `SELECT event_id AS id FROM event_changes WHERE number > $3
     AND NOT EXISTS (SELECT FROM events WHERE id = event_id AND ${IS_LISTED})
     GROUP BY event_id`,
    [now, lookAheadEnd(utcDay(now)), known.number],
  );
  return rows.map(({id}) => id);
};

// One page of what has changed from the version `since` to `version`, or of the
// whole list. `after` is the `next` of the page before.
const readPage = async (database, {now, version, since, after}) => {
  const known = since ? await findVersion(database, since) : null;
  const events = await readEvents(database, {now, known, after});
  return {
    version,
    day: utcDay(now),
    isWhole: !known,
    events,
    removedIds:
      known && !after ? await readRemovedIds(database, {now, known}) : [],
    next: events.length === EVENTS_PER_PAGE ? events.at(-1).eventId : null,
  };
};

export {readPage, readVersion, versionSchema};
