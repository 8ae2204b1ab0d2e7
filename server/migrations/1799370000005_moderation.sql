ALTER TABLE users
  ADD suspended_at timestamptz,
  -- The moderator's own words, which the suspended person is shown.
  ADD suspension_reason text;

-- What phones know each other by: the SHA-256 of a public key, in hex.
CREATE TABLE peer_keys (
  peer_key text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON peer_keys (user_id);

ALTER TABLE reports
  ADD kind text NOT NULL DEFAULT 'person'
    CHECK (kind IN ('person', 'event', 'assistantReply')),
  -- Only a report of a person has these.
  ALTER peer_key DROP NOT NULL,
  ALTER peer_name DROP NOT NULL,
  ALTER peer_headline DROP NOT NULL,
  ALTER messages DROP NOT NULL,
  -- The event or the reply, as the reporter saw it.
  ADD reported_text text,
  -- No foreign key, since the report outlives an event that is removed.
  ADD event_id uuid,
  ADD organiser_id uuid REFERENCES users ON DELETE SET NULL,
  -- Null while the report is open. Resolving it sets when it will be deleted.
  ADD expires_at timestamptz;
CREATE INDEX ON reports (peer_key);
CREATE INDEX ON reports (organiser_id);

-- A report outlives both accounts, so that deleting one ends no inquiry.
ALTER TABLE reports
  DROP CONSTRAINT reports_pkey,
  DROP CONSTRAINT reports_reporter_id_fkey;
ALTER TABLE reports
  ALTER reporter_id DROP NOT NULL,
  ADD UNIQUE (reporter_id, id),
  ADD FOREIGN KEY (reporter_id) REFERENCES users ON DELETE SET NULL,
  -- The reported account's address, if it was deleted while the report was open.
  ADD deleted_email text;
