ALTER TABLE events ADD COLUMN tags text[] NOT NULL DEFAULT '{}';

-- See restampReceipts.
ALTER TABLE match_receipts ADD is_restamped boolean NOT NULL DEFAULT false;
UPDATE match_receipts SET is_restamped = true;
CREATE INDEX ON match_receipts (event_id) WHERE NOT is_restamped;

DROP FUNCTION raise_events_revision CASCADE;
DROP TABLE events_revision;

-- Which public events have changed lately, so that a phone fetches only those.
-- A phone names the last change that it has by `token`. A restored backup uses
-- a number again, but never a token.
CREATE TABLE event_changes (
  number bigint PRIMARY KEY,
  token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- No foreign key, since a deletion is a change too.
  event_id uuid
);
INSERT INTO event_changes (number) VALUES (0);

CREATE FUNCTION log_event_change(changed_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  next_number bigint;
BEGIN
  -- Held until commit, so that changes become visible in the order of their numbers.
  PERFORM pg_advisory_xact_lock('event_changes'::regclass::bigint);
  SELECT max(number) + 1 INTO next_number FROM event_changes;
  INSERT INTO event_changes (number, event_id) VALUES (next_number, changed_id);
  -- A phone that is further behind than this gets the whole list.
  DELETE FROM event_changes WHERE number = next_number - 10000;
END
$$;

CREATE FUNCTION log_changed_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.is_private IS FALSE OR NEW.is_private IS FALSE THEN
    PERFORM log_event_change(coalesce(NEW.id, OLD.id));
  END IF;
  RETURN NULL;
END
$$;

CREATE FUNCTION log_changed_anchor() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM log_event_change(id) FROM events
    WHERE id = coalesce(NEW.event_id, OLD.event_id) AND NOT is_private;
  RETURN NULL;
END
$$;

CREATE FUNCTION log_changed_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM log_event_change(id) FROM events
    WHERE organiser_id = NEW.id AND NOT is_private;
  RETURN NULL;
END
$$;

CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION log_changed_event();
CREATE TRIGGER log_change AFTER INSERT OR DELETE ON anchors
  FOR EACH ROW EXECUTE FUNCTION log_changed_anchor();
CREATE TRIGGER log_change AFTER UPDATE OF suspended_at ON users
  FOR EACH ROW EXECUTE FUNCTION log_changed_suspension();
