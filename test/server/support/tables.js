const BOOKKEEPING = ['migrations', 'event_changes'];

// Every table that holds a row, by name.
const readTables = async server => {
  const tables = await server.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL($1)`,
    [BOOKKEEPING],
  );
  const filled = {};
  for (const {tablename} of tables) {
    const rows = await server.query(`SELECT * FROM ${tablename}`);
    if (rows.length > 0) {
      filled[tablename] = rows;
    }
  }
  return filled;
};

const asText = value =>
  Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);

// All that someone could read in the database and the log.
const everythingKept = async server => {
  const rows = Object.values(await readTables(server)).flat();
  return [...rows.flatMap(Object.values).map(asText), ...server.logLines].join(
    '\n',
  );
};

export {everythingKept, readTables};
