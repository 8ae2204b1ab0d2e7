import {parseArgs} from 'node:util';
import {z} from 'zod';
import {runDatabaseCommand} from '../runCommand.js';
import {formatReport} from './formatReport.js';
import {listReports} from './reports.js';

const readFilter = () => {
  const {values} = parseArgs({
    options: {
      since: {type: 'string', default: '1970-01-01'},
      all: {type: 'boolean', default: false},
    },
  });
  if (!z.iso.date().safeParse(values.since).success) {
    throw new Error('--since takes a date, such as 2027-01-31.');
  }
  return {since: new Date(values.since), withResolved: values.all};
};

runDatabaseCommand('The reports cannot be read.', async context => {
  const reports = await listReports(context, readFilter());
  return reports.map(formatReport).join('\n\n') || 'No reports.';
});
