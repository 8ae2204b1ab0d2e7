import {limits} from '@earshot/contract/limits';
import {Refusal, limitReached} from '../http/refusals.js';
import {describeAnchor} from './events.js';

const beaconTaken = () =>
  new Refusal(409, 'beacon_taken', 'This event already has that beacon.', {
    field: 'id',
  });

const checkRoomForAnchor = async (transaction, event, anchor) => {
  await transaction.query(
    'SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE',
    [event.id],
  );
  const {count} = await transaction.queryOne(
    'SELECT count(*)::int FROM anchors WHERE event_id = $1 AND beacon_id <> $2',
    [event.id, anchor.id],
  );
  if (count >= limits.anchorsPerEvent) {
    throw limitReached(
      `An event can have at most ${limits.anchorsPerEvent} beacons.`,
    );
  }
};

const addAnchor = ({database}, event, anchor) =>
  database.inTransaction(async transaction => {
    await checkRoomForAnchor(transaction, event, anchor);
    const added = await transaction.queryOne(
      `INSERT INTO anchors (event_id, beacon_id, label) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING RETURNING beacon_id`,
      [event.id, anchor.id, anchor.label],
    );
    if (!added) {
      throw beaconTaken();
    }
    return describeAnchor(event, anchor);
  });

const removeAnchor = ({database}, event, beaconId) =>
  database.query('DELETE FROM anchors WHERE event_id = $1 AND beacon_id = $2', [
    event.id,
    beaconId,
  ]);

export {addAnchor, removeAnchor};
