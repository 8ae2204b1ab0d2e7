import {parseArgs} from 'node:util';
import {z} from 'zod';
import {openDatabase} from '../database/database.js';
import {runCommand} from '../runCommand.js';
import {readDatabaseUrl} from '../settings.js';
import {formatReport} from './formatReport.js';
import {listReportsSince} from './reports.js';

const readSince = () => {
  const {values} = parseArgs({
    options: {since: {type: 'string', default: '1970-01-01'}},
  });
  if (!z.iso.date().safeParse(values.since).success) {
    throw new Error('--since takes a date, such as 2027-01-31.');
  }
  return new Date(values.since);
};

runCommand('The reports cannot be read.', async () => {
  const since = readSince();
  const database = openDatabase(readDatabaseUrl(process.env));
  const reports = await listReportsSince({database}, since);
  await database.close();
  console.log(reports.map(formatReport).join('\n\n') || 'No reports.');
});
