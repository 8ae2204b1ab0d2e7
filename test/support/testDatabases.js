import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  createDatabaseIfMissing,
  localDatabaseUrl,
  queryOnce,
} from '../../dev/database.js';

const {TEST_TEMPLATE_DATABASE: template, JEST_WORKER_ID: worker} = process.env;

// Leaves the rows that the migrations leave.
const EMPTY_TABLES = `
  DO $$
  DECLARE name text;
  BEGIN
    FOR name IN
      SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename <> 'migrations'
    LOOP
      EXECUTE format('DELETE FROM %I', name);
    END LOOP;
    DELETE FROM event_changes;
    INSERT INTO event_changes (number) VALUES (0);
  END $$`;

// The run's teardown drops every database that is named like this.
const testDatabaseUrl = suffix => localDatabaseUrl(`${template}_${suffix}`);

const newTestDatabaseUrl = () =>
  testDatabaseUrl(randomBytes(6).toString('hex'));

// For a test that changes more than rows, or adds thousands of them.
const createTestDatabase = async () => {
  const url = newTestDatabaseUrl();
  await createDatabase(url, template);
  return url;
};

const borrowed = new Set();

// Lends an empty database. Each Jest worker reuses a few, since PostgreSQL takes
// far longer to make and drop one than to empty it.
const borrowDatabase = async (number = 0) => {
  const url = testDatabaseUrl(`worker${worker}_${number}`);
  if (borrowed.has(url)) {
    return borrowDatabase(number + 1);
  }
  borrowed.add(url);
  await createDatabaseIfMissing(url, template);
  await queryOnce(url, EMPTY_TABLES);
  return url;
};

const returnDatabase = url => borrowed.delete(url);

export {borrowDatabase, createTestDatabase, newTestDatabaseUrl, returnDatabase};
