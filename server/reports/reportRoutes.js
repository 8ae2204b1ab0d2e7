import {reportSchema} from '@earshot/contract/report';
import {requireUser} from '../auth/requireUser.js';
import {countTry} from '../rateLimits/rateLimits.js';
import {saveReport} from './reports.js';

// Room for the longest report, even if it is all emoji written as JSON escapes.
const REPORT_LIMIT_BYTES = 256 * 1024;

const reportRoutes = async (app, context) => {
  app.addHook('onRequest', requireUser(context));

  app.post(
    '/reports',
    {bodyLimit: REPORT_LIMIT_BYTES, schema: {body: reportSchema}},
    async ({user, body}) => {
      await countTry(context, 'report', user.id);
      await saveReport(context, user, body);
      return {};
    },
  );
};

export {reportRoutes};
