import {runner} from 'node-pg-migrate';
import {serverPath} from '../serverPath.cjs';
import {connectionSettings} from './database.js';

const migrate = databaseUrl =>
  runner({
    databaseUrl: connectionSettings(databaseUrl),
    dir: serverPath('migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    // Silent, since a failure also rejects, and the caller reports it.
    log: () => {},
  });

export {migrate};
