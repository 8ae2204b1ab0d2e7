import {SECOND} from '@earshot/contract/time';
import websocket from '@fastify/websocket';
import {requireUser} from '../auth/requireUser.js';
import {startConversation} from './conversation.js';
import {readHelpPages} from './helpPages.js';
import {createHelpSearch} from './helpSearch.js';
import {countQuestionsLeft} from './quota.js';

// Room for the longest question, even if it is all emoji written as JSON escapes.
const MAX_FRAME_BYTES = 8 * 1024;

const DEFAULT_TIMEOUTS = {
  signIn: 5 * SECOND,
  idle: 60 * SECOND,
  // A model on a CPU reads the pages for a while before its first word.
  modelStall: 30 * SECOND,
};

const assistantRoutes = async (app, context) => {
  const {helpPages, timeouts} = context.assistant;
  // Built at the first question, so that the server starts sooner.
  let search;
  const assistantContext = {
    ...context,
    searchHelp: (question, options) => {
      search ??= createHelpSearch(helpPages ?? readHelpPages());
      return search(question, options);
    },
    timeouts: {...DEFAULT_TIMEOUTS, ...timeouts},
  };
  const conversations = new Set();

  await app.register(websocket, {
    options: {maxPayload: MAX_FRAME_BYTES, closeTimeout: SECOND},
    // A broken frame is the client's fault, and not worth a line in the log.
    errorHandler: (_, socket) => socket.close(),
    preClose: async () => {
      await Promise.all([...conversations].map(({stop}) => stop()));
    },
  });

  app.get(
    '/assistant/quota',
    {onRequest: requireUser(context)},
    async ({user}) => ({
      remaining: await countQuestionsLeft(context, user),
    }),
  );

  app.get('/assistant', {websocket: true}, (socket, request) => {
    const conversation = startConversation(
      assistantContext,
      socket,
      request.log,
    );
    conversations.add(conversation);
    socket.on('close', () => conversations.delete(conversation));
  });
};

export {assistantRoutes};
