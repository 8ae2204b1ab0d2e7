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
    // Whoever calls this reports the error that it rejects with.
    log: () => {},
  });

export {migrate};
