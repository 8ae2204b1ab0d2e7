-- One row for each user and UTC day. The day ends at expires_at.
CREATE TABLE assistant_quotas (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  used integer NOT NULL,
  PRIMARY KEY (user_id, expires_at)
);
