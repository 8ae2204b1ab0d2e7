import {eventNotFound} from './events.js';

const recordMatch = async ({database}, eventId, receipt) => {
  const event = await database.queryOne('SELECT id FROM events WHERE id = $1', [
    eventId,
  ]);
  if (!event) {
    throw eventNotFound();
  }
  await database.query(
    `INSERT INTO match_receipts (event_id, receipt) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [eventId, receipt],
  );
};

const readStats = ({database}, event) =>
  database.queryOne(
    'SELECT count(*)::int AS "matchCount" FROM match_receipts WHERE event_id = $1',
    [event.id],
  );

// PostgreSQL stamps a row with its transaction's number (xmin), which can lie next
// to that of the sender's session. Rewriting a receipt later replaces the stamp.
const restampReceipts = ({database}) =>
  database.query(
    'UPDATE match_receipts SET is_restamped = true WHERE NOT is_restamped',
  );

export {readStats, recordMatch, restampReceipts};
