CREATE TABLE reports (
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  peer_key text NOT NULL,
  peer_name text NOT NULL,
  peer_headline text NOT NULL,
  messages jsonb NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (reporter_id, id)
);
