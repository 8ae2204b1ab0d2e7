import {MINUTE} from '@earshot/contract/time';
import {accountRoutes} from './account/accountRoutes.js';
import {deletePageRoutes} from './account/deletePageRoutes.js';
import {assistantRoutes} from './assistant/assistantRoutes.js';
import {authRoutes} from './auth/authRoutes.js';
import {openDatabase} from './database/database.js';
import {deleteExpiredRows} from './database/deleteExpiredRows.js';
import {healthRoutes} from './database/healthRoutes.js';
import {attendeeRoutes} from './events/attendeeRoutes.js';
import {restampReceipts} from './events/matchCounts.js';
import {organiserRoutes} from './events/organiserRoutes.js';
import {createHttpServer} from './http/createHttpServer.js';
import {logFault} from './http/logging.js';
import {deriveKeys} from './keys.js';
import {pageRoutes} from './pages/pageRoutes.js';
import {passkeyRoutes} from './passkeys/passkeyRoutes.js';
import {peerKeyRoutes} from './peerKeys/peerKeyRoutes.js';
import {profileRoutes} from './profile/profileRoutes.js';
import {reportRoutes} from './reports/reportRoutes.js';

const CLEAN_UP_INTERVAL = 10 * MINUTE;

const features = [
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  accountRoutes,
  deletePageRoutes,
  profileRoutes,
  organiserRoutes,
  attendeeRoutes,
  peerKeyRoutes,
  reportRoutes,
  pageRoutes,
];

// Gives a Fastify instance that is not yet listening. `sendMail` is absent when
// mail is off, and `logger` is Fastify's option of that name. `assistant` may
// hold other `helpPages` and `timeouts`.
const buildServer = async ({
  settings,
  clock,
  sendMail,
  logger = false,
  assistant = {},
}) => {
  const app = await createHttpServer(settings, logger);
  const database = openDatabase(settings.databaseUrl);
  const keys = deriveKeys(settings.secret);
  const context = {settings, clock, sendMail, assistant, database, keys};

  app.decorateRequest('user', null);
  // Not in a scope of its own: the WebSocket plugin must see every route, to
  // hang up on a socket that is opened at any of the others.
  await assistantRoutes(app, context);
  for (const routes of features) {
    app.register(routes, context);
  }

  const cleanUp = setInterval(
    () =>
      Promise.all([deleteExpiredRows(context), restampReceipts(context)]).catch(
        error => logFault(app.log, error),
      ),
    CLEAN_UP_INTERVAL,
  ).unref();
  app.addHook('onClose', async () => {
    clearInterval(cleanUp);
    await database.close();
  });
  return app;
};

export {buildServer};
