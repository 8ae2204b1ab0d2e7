import {SECOND} from '@earshot/contract/time';
import os from 'node:os';
import pg from 'pg';
import {unavailable} from '../http/refusals.js';

const MAX_CONNECTIONS = 10;

// The app waits ten seconds. A call that waits for a connection and then for a
// statement still gets its 503 within that time.
const CONNECTION_TIMEOUT = 4 * SECOND;
const STATEMENT_TIMEOUT = 4 * SECOND;

// PostgreSQL itself ends a slow statement, which undoes it. Giving up on our
// side would cancel nothing, so we do that only when no answer comes at all.
const SILENCE_TIMEOUT = STATEMENT_TIMEOUT + SECOND;

// SQLSTATEs that pass: a broken connection, a deadlock, a server that is out of
// resources, starting or stopping, a slow statement, and a read-only database.
const PASSING_FAULT = /^(08|40|53|57|25006)/;

// The user or event was deleted during the call. A repeat gets the real reason.
const FOREIGN_KEY_VIOLATION = '23503';

const connectionSettings = databaseUrl => {
  // pg looks only at $USER, which a service manager may leave unset.
  if (!new pg.Client(databaseUrl).user) {
    pg.defaults.user = os.userInfo().username;
  }
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT,
  };
};

const isWorthRetrying = error =>
  !(error instanceof pg.DatabaseError) ||
  PASSING_FAULT.test(error.code) ||
  error.code === FOREIGN_KEY_VIOLATION;

const rethrow = error => {
  throw isWorthRetrying(error) ? unavailable(error) : error;
};

const queriesOn = client => {
  const query = async (sql, values) =>
    (await client.query(sql, values).catch(rethrow)).rows;
  const queryOne = async (sql, values) => (await query(sql, values))[0];
  return {query, queryOne};
};

const openDatabase = databaseUrl => {
  const pool = new pg.Pool({
    ...connectionSettings(databaseUrl),
    max: MAX_CONNECTIONS,
    query_timeout: SILENCE_TIMEOUT,
    // Not pg's option of this name, since PgBouncer refuses that at start-up.
    onConnect: client =>
      client.query(`SET statement_timeout = ${STATEMENT_TIMEOUT}`),
  });

  // An error event with no listener would end the process. The pool replaces a
  // dead connection by itself, and a query that was on it rejects.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const inTransaction = async work => {
    const client = await pool.connect().catch(rethrow);
    const transaction = queriesOn(client);
    try {
      await transaction.query('BEGIN');
      const result = await work(transaction);
      await transaction.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Not awaited: on a connection that hangs it would double the caller's
      // wait. Released with a failure, the connection is closed.
      client.query('ROLLBACK', failure => client.release(failure));
      throw error;
    }
  };

  return {...queriesOn(pool), inTransaction, close: () => pool.end()};
};

export {MAX_CONNECTIONS, connectionSettings, openDatabase};
