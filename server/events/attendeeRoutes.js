import {unlockSchema} from '@earshot/contract/event';
import {z} from 'zod';
import {requireUser} from '../auth/requireUser.js';
import {countTry} from '../rateLimits/rateLimits.js';
import {unlockEvent} from './codes.js';
import {recordMatch} from './matchCounts.js';
import {publicListReader} from './publicList.js';

const matchSchema = {
  params: z.object({eventId: z.guid()}),
  // A receipt is cut from an HMAC, so it need not have a UUID's version bits.
  body: z.object({receipt: z.guid()}),
};

const attendeeRoutes = async (app, context) => {
  const onRequest = requireUser(context);
  const readPublicList = publicListReader(context);

  app.get('/events/public', {onRequest}, async ({headers}, reply) => {
    const {etag, json, gzipped} = await readPublicList();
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
  });

  app.post(
    '/events/unlock',
    {onRequest, schema: {body: unlockSchema}},
    ({user, body}) => unlockEvent(context, user, body.code),
  );

  app.post(
    '/events/:eventId/matches',
    {onRequest, schema: matchSchema},
    async ({user, params, body}) => {
      await countTry(context, 'matchReceipt', user.id);
      await recordMatch(context, params.eventId, body.receipt);
      return {};
    },
  );
};

export {attendeeRoutes};
