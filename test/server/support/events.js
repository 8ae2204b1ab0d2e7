import {DAY} from '@earshot/contract/time';
import {signUpOrganiser} from './client.js';
import {fromNow, sampleAnchor, sampleEvent} from './samples.js';

const organiseEvent = async (server, changes) => {
  const organiser = await signUpOrganiser(server);
  const {body} = await organiser.call(
    'POST /events',
    sampleEvent(server, changes),
  );
  return {organiser, event: body};
};

// An event with a beacon in a room's air.
const hostEvent = async ({server, air}, details) => {
  const {organiser, event} = await organiseEvent(server, details);
  const {body} = await organiser.call('POST /anchors', sampleAnchor(event));
  return {
    organiser,
    event,
    beacon: air.addBeacon({beaconId: body.id, namespace: body.namespace}),
    edit: changes => organiser.call(`PUT /events/${event.id}`, changes),
    renewCode: () => organiser.call(`POST /events/${event.id}/code`),
    cancel: () => organiser.call(`DELETE /events/${event.id}`),
  };
};

// Each with one anchor. By SQL, since so many would take long through calls.
const addPublicEvents = async (server, count) => {
  const {userId} = await signUpOrganiser(server);
  await server.query(
    `WITH added AS (
       INSERT INTO events (organiser_id, name, starts_at, ends_at, is_private,
         event_key, code_hash)
       SELECT $1, 'Meet-up ' || n, $2, $3, false, md5(n::text),
         uuid_send(gen_random_uuid())
       FROM generate_series(1, $4) AS n RETURNING id, event_key)
     INSERT INTO anchors SELECT id, left(md5(event_key), 12), 'Door' FROM added`,
    [userId, fromNow(server, 0), fromNow(server, DAY), count],
  );
};

const setSuspended = (server, {userId}, isSuspended) =>
  server.query('UPDATE users SET suspended_at = $2 WHERE id = $1', [
    userId,
    isSuspended ? fromNow(server, 0) : null,
  ]);

export {addPublicEvents, hostEvent, organiseEvent, setSuspended};
