import {runDatabaseCommand} from '../runCommand.js';
import {moderate} from './commands.js';

runDatabaseCommand('That cannot be done.', context =>
  moderate(context, process.argv.slice(2)),
);
