import {JOIN_PATH, unlockSchema} from '@earshot/contract/event';
import {limits} from '@earshot/contract/limits';
import {z} from 'zod';
import {requireUser} from '../auth/requireUser.js';
import {pageSender} from '../pages/pageSender.js';
import {createMemoryLimiter} from '../rateLimits/memoryLimiter.js';
import {recordMatch} from './matchCounts.js';
import {versionSchema} from './publicList.js';
import {publicListReader} from './publicListCache.js';
import {refreshEvents, unlockEvent} from './unlocking.js';

const pageSchema = z.object({
  since: versionSchema.optional(),
  after: z.guid().optional(),
});

const heldEventSchema = z.object({
  eventId: z.guid(),
  eventKey: z.hex(),
  pass: z.hex().optional(),
});

const refreshSchema = z.object({
  events: z
    .array(heldEventSchema)
    .max(
      limits.eventsPerRefresh,
      `Ask about at most ${limits.eventsPerRefresh} events at once.`,
    ),
});

// A receipt is cut from an HMAC, so it need not have a UUID's version bits.
const matchSchema = z.object({eventId: z.guid(), receipt: z.guid()});

const attendeeRoutes = async (app, context) => {
  const onRequest = requireUser(context);
  const readPublicList = publicListReader(context);
  const sendJoinPage = pageSender(context.settings, 'join', 'Join an event');
  // PostgreSQL stamps each row with its transaction's number (xmin). A counter
  // row for the sender would have the number next to that of their receipt.
  const countReceipt = createMemoryLimiter(context.clock, 'matchReceipt');

  app.get(JOIN_PATH, (request, reply) => sendJoinPage(reply));

  app.get(
    '/events/public',
    {onRequest, schema: {querystring: pageSchema}},
    async ({query, headers}, reply) => {
      const {etag, json, gzipped} = await readPublicList(query);
      reply.headers({
        // Weak, since it stands for both encodings.
        etag: `W/${etag}`,
        vary: 'accept-encoding',
      });
      if (headers['if-none-match']?.includes(etag)) {
        return reply.code(304).send();
      }
      reply.type('application/json; charset=utf-8');
      if (headers['accept-encoding']?.includes('gzip')) {
        return reply.header('content-encoding', 'gzip').send(gzipped);
      }
      return json;
    },
  );

  app.post(
    '/events/unlock',
    {onRequest, schema: {body: unlockSchema}},
    ({user, body}) => unlockEvent(context, user, body.code),
  );

  app.post(
    '/events/refresh',
    {onRequest, schema: {body: refreshSchema}},
    async ({body}) => ({events: await refreshEvents(context, body.events)}),
  );

  // The event is in the body, since a proxy logs a path beside its caller.
  app.post(
    '/events/matches',
    {onRequest, schema: {body: matchSchema}},
    async ({user, body}) => {
      countReceipt(user.id);
      await recordMatch(context, body.eventId, body.receipt);
      return {};
    },
  );
};

export {attendeeRoutes};
