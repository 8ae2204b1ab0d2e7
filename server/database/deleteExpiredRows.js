const EXPIRING_TABLES = [
  'sessions',
  'password_resets',
  'passkey_challenges',
  'rate_limits',
  'assistant_quotas',
];

const deleteExpiredRows = async ({database, clock}) => {
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [
      new Date(clock.now()),
    ]);
  }
};

export {deleteExpiredRows};
