import {openDatabase} from './database/database.js';
import {readDatabaseUrl} from './settings.js';

// An error and its causes, a line each. A failed connection to "localhost" is one
// error for each of its addresses.
const explain = error => {
  const cause = error.cause ?? error.errors?.[0];
  return [error.message, cause && explain(cause)].filter(Boolean).join('\n');
};

// Runs one of the operator's commands. A failure is a line, not a stack trace.
const runCommand = (failure, command) =>
  command().catch(error => {
    console.error(`${failure}\n${explain(error)}`);
    process.exit(1);
  });

// For a command that needs only DATABASE_URL. It gives the text to print.
const runDatabaseCommand = (failure, command) =>
  runCommand(failure, async () => {
    const database = openDatabase(readDatabaseUrl(process.env));
    console.log(await command({database, clock: {now: Date.now}}));
    await database.close();
  });

export {runCommand, runDatabaseCommand};
