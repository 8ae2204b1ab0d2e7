// What an attendee learns of an event, from its code or from the public list.
const ATTENDEE_COLUMNS = `
  id AS "eventId", name, event_key AS "eventKey",
  starts_at AS "startsAt", ends_at AS "endsAt", tags`;

// While an organiser is suspended, their events look deleted to everyone else.
const IS_VISIBLE = `NOT EXISTS (
  SELECT FROM users
  WHERE users.id = events.organiser_id AND suspended_at IS NOT NULL)`;

export {ATTENDEE_COLUMNS, IS_VISIBLE};
