import {existsSync} from 'node:fs';
import os from 'node:os';
import pg from 'pg';
import {connectionSettings} from '../server/database/database.js';

const DEBIAN_SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

// Debian asks for a password over TCP but not over its socket. Homebrew asks
// for none on either.
const defaultServerUrl = () => {
  const user = encodeURIComponent(os.userInfo().username);
  const url = `postgres://${user}@localhost:5432/`;
  return existsSync(`${DEBIAN_SOCKET_FOLDER}/.s.PGSQL.5432`)
    ? `${url}?host=${DEBIAN_SOCKET_FOLDER}`
    : url;
};

const withDatabaseName = (databaseUrl, name) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
};

const localDatabaseUrl = name =>
  withDatabaseName(process.env.DATABASE_URL || defaultServerUrl(), name);

const queryOnce = async (url, sql, values) => {
  const client = new pg.Client(connectionSettings(url));
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

const quotedName = url =>
  pg.escapeIdentifier(decodeURI(new URL(url).pathname.slice(1)));

const createDatabase = (url, template = 'template0') =>
  queryOnce(
    withDatabaseName(url, 'postgres'),
    `CREATE DATABASE ${quotedName(url)}
     TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );

const dropDatabase = url =>
  queryOnce(
    withDatabaseName(url, 'postgres'),
    `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`,
  );

const createDatabaseIfMissing = async (url, template) => {
  try {
    await queryOnce(url, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await createDatabase(url, template);
  }
};

export {
  createDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  localDatabaseUrl,
  queryOnce,
};
