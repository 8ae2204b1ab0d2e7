import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {ATTENDEE_COLUMNS} from './attendeeColumns.js';

const gzip = promisify(zlib.gzip);

const buildList = async (database, now) => {
  const events = await database.query(
    `SELECT ${ATTENDEE_COLUMNS},
       ARRAY(SELECT beacon_id FROM anchors WHERE event_id = events.id
             ORDER BY beacon_id) AS "beaconIds"
     FROM events WHERE NOT is_private AND ends_at > $1 ORDER BY starts_at, id`,
    [now],
  );
  const json = Buffer.from(JSON.stringify({events}));
  return {
    json,
    gzipped: await gzip(json),
    etag: `"${createHash('sha256').update(json).digest('base64url')}"`,
  };
};

// The list changes only when someone writes, or when the next event ends.
const readVersion = async (database, now) =>
  JSON.stringify(
    await database.queryOne(
      `SELECT revision,
         (SELECT min(ends_at) FROM events WHERE NOT is_private AND ends_at > $1)
       FROM events_revision`,
      [now],
    ),
  );

// Every phone wants the same bytes, so each version is built once, and callers
// who come meanwhile wait for that one build.
const publicListReader = ({database, clock}) => {
  let cached = null;
  return async () => {
    const now = new Date(clock.now());
    const version = await readVersion(database, now);
    if (cached?.version !== version) {
      cached = {version, list: buildList(database, now)};
    }
    try {
      return await cached.list;
    } catch (error) {
      cached = null;
      throw error;
    }
  };
};

export {publicListReader};
