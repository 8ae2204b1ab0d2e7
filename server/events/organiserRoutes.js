import {anchorSchema, beaconIdSchema} from '@earshot/contract/anchor';
import {eventChangesSchema, eventSchema} from '@earshot/contract/event';
import {z} from 'zod';
import {requireUser} from '../auth/requireUser.js';
import {countTry} from '../rateLimits/rateLimits.js';
import {addAnchor, removeAnchor} from './anchors.js';
import {replaceCode} from './codes.js';
import {
  createEvent,
  listOwnEvents,
  readOwnEvent,
  removeEvent,
  updateEvent,
} from './events.js';
import {readStats} from './matchCounts.js';

const params = z.object({eventId: z.guid()});
const anchorParams = params.extend({beaconId: beaconIdSchema});

// Every route here is about one event, and runs only for its organiser.
const ownEventRoutes = async (app, context) => {
  app.decorateRequest('event', null);
  app.addHook('preHandler', async request => {
    const eventId = request.params.eventId ?? request.body.eventId;
    request.event = await readOwnEvent(context, request.user, eventId);
  });

  app.put(
    '/events/:eventId',
    {schema: {params, body: eventChangesSchema}},
    ({user, event, body}) => updateEvent(context, user, event.id, body),
  );

  app.delete('/events/:eventId', {schema: {params}}, async ({event}) => {
    await removeEvent(context, event.id);
    return {};
  });

  app.post('/events/:eventId/code', {schema: {params}}, async ({event}) => ({
    code: await replaceCode(context, event),
  }));

  app.get('/events/:eventId/stats', {schema: {params}}, ({event}) =>
    readStats(context, event),
  );

  app.post('/anchors', {schema: {body: anchorSchema}}, ({event, body}) =>
    addAnchor(context, event, body),
  );

  app.delete(
    '/events/:eventId/anchors/:beaconId',
    {schema: {params: anchorParams}},
    async request => {
      await removeAnchor(context, request.event, request.params.beaconId);
      return {};
    },
  );
};

const organiserRoutes = async (app, context) => {
  app.addHook('onRequest', requireUser(context));
  // Every phone fetches each change to a public event.
  app.addHook('preHandler', async ({method, user}) => {
    if (method !== 'GET') {
      await countTry(context, 'eventChange', user.id);
    }
  });

  app.get('/events', async ({user}) => ({
    events: await listOwnEvents(context, user),
  }));

  app.post('/events', {schema: {body: eventSchema}}, ({user, body}) =>
    createEvent(context, user, body),
  );

  app.register(ownEventRoutes, context);
};

export {organiserRoutes};
