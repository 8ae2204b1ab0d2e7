-- A phone wipes its chats only for an id that is listed here. A user who is
-- merely missing, as after a restore from a backup, is asked to sign in.
CREATE TABLE deleted_accounts (user_id uuid PRIMARY KEY);

-- Kept briefly, so that the web page can answer a second press of Delete.
CREATE TABLE recent_deletions (
  email_hash bytea PRIMARY KEY,
  password_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A phone that got no answer repeats its call with the same request id.
ALTER TABLE users ADD signup_request_id uuid;
ALTER TABLE password_resets ADD mail_request_id uuid, ADD reset_request_id uuid;

-- Null for a passkey that is older than these columns.
ALTER TABLE passkeys ADD created_at timestamptz, ADD last_used_at timestamptz;

-- The last edit of each field, as {field: {time, sessionId}}.
ALTER TABLE profiles ADD last_edits jsonb NOT NULL DEFAULT '{}';
