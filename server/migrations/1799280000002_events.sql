CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organiser_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  is_private boolean NOT NULL,
  event_key text NOT NULL,
  code_hash bytea NOT NULL UNIQUE
);
CREATE INDEX ON events (organiser_id);
CREATE INDEX ON events (ends_at) WHERE NOT is_private;

-- A beacon ID is unique only within its event, so no one can claim another's.
CREATE TABLE anchors (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  beacon_id text NOT NULL,
  label text NOT NULL,
  PRIMARY KEY (event_id, beacon_id)
);

-- No user and no time, so that a row cannot place anyone at an event.
CREATE TABLE match_receipts (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  receipt uuid NOT NULL,
  PRIMARY KEY (event_id, receipt)
);

-- One row, which tells each server whether its copy of the public list is old.
CREATE TABLE events_revision (revision bigint NOT NULL);
INSERT INTO events_revision VALUES (0);

CREATE FUNCTION raise_events_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events_revision SET revision = revision + 1;
  RETURN NULL;
END
$$;

CREATE TRIGGER raise_revision AFTER INSERT OR UPDATE OR DELETE ON events
  FOR EACH STATEMENT EXECUTE FUNCTION raise_events_revision();
CREATE TRIGGER raise_revision AFTER INSERT OR UPDATE OR DELETE ON anchors
  FOR EACH STATEMENT EXECUTE FUNCTION raise_events_revision();
