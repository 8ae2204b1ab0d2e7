const EXPIRING_TABLES = [
  'sessions',
  'password_resets',
  'passkey_challenges',
  'rate_limits',
  'assistant_quotas',
  'recent_deletions',
  'reports',
];

// One statement for a large backlog would time out, and be undone, every time.
const BATCH_SIZE = 5000;

const deleteExpiredRows = async ({database, clock}) => {
  for (const table of EXPIRING_TABLES) {
    let deleted;
    do {
      deleted = await database.query(
        `DELETE FROM ${table} WHERE expires_at <= $1 AND ctid = ANY(ARRAY(
           SELECT ctid FROM ${table} WHERE expires_at <= $1 LIMIT $2))
         RETURNING true`,
        [new Date(clock.now()), BATCH_SIZE],
      );
    } while (deleted.length === BATCH_SIZE);
  }
};

export {deleteExpiredRows};
