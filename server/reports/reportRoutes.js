import {reportSchema} from '@earshot/contract/report';
import {requireUser} from '../auth/requireUser.js';
import {logFault} from '../http/logging.js';
import {countTry} from '../rateLimits/rateLimits.js';
import {findReport, saveReport} from './reports.js';

// Room for the longest report, even if it is all emoji written as JSON escapes.
const REPORT_LIMIT_BYTES = 256 * 1024;

// Mail is copied and kept where we cannot delete it, so it holds only the id.
const mailSupport = async ({settings: {supportEmail}, sendMail}, {id}) => {
  if (supportEmail && sendMail) {
    await sendMail({
      to: supportEmail,
      subject: 'A new Earshot report',
      text: `Report ${id} is waiting. Read it on the server with: npm run reports`,
    });
  }
};

const reportRoutes = async (app, context) => {
  app.addHook('onRequest', requireUser(context));

  app.post(
    '/reports',
    {bodyLimit: REPORT_LIMIT_BYTES, schema: {body: reportSchema}},
    async ({user, body: report, log}) => {
      // A phone that missed our answer sends the report again, at no cost.
      if (await findReport(context, user, report.id)) {
        return {};
      }
      await countTry(context, 'report', user.id);
      if (await saveReport(context, user, report)) {
        // Not awaited: the report is safe, whatever the mail server does.
        mailSupport(context, report).catch(error => logFault(log, error));
      }
      return {};
    },
  );
};

export {reportRoutes};
