// What an attendee learns of an event, from its code or from the public list.
const ATTENDEE_COLUMNS = `
  id AS "eventId", name, event_key AS "eventKey",
  starts_at AS "startsAt", ends_at AS "endsAt"`;

export {ATTENDEE_COLUMNS};
