import {assistantErrors, questionSchema} from '@earshot/contract/assistant';
import {z} from 'zod';
import {userOfAccessToken} from '../auth/sessions.js';
import {logFault} from '../http/logging.js';
import {answerQuestion} from './answerQuestion.js';
import {reserveQuestion} from './quota.js';

const GOING_AWAY = 1001;
const POLICY_VIOLATION = 1008;

// Far more than a day's questions. It bounds what can wait on one socket.
const MAX_FRAMES = 100;

const frameSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('auth'), accessToken: z.string()}),
  z.object({type: z.literal('ask'), text: z.string()}),
]);

const parseFrame = data => {
  try {
    return frameSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
};

// Serves one socket, a frame at a time. `stop()` ends it for a shutdown.
const startConversation = (context, socket, log) => {
  const {timeouts} = context;
  const ended = new AbortController();
  let accessToken;
  let deadline;
  let frameCount = 0;
  let lastTurn = Promise.resolve();

  const isOpen = () => socket.readyState === socket.OPEN;
  const send = event => socket.send(JSON.stringify(event));
  const sendError = error => send({type: 'error', error});

  const closeIfSilentFor = ms => {
    clearTimeout(deadline);
    deadline = setTimeout(() => socket.close(POLICY_VIOLATION), ms).unref();
  };

  const ask = async (user, text) => {
    const question = questionSchema.safeParse(text);
    if (!question.success) {
      return sendError(assistantErrors.invalidQuestion);
    }
    const reserved = await reserveQuestion(context, user);
    if (!reserved) {
      return sendError(assistantErrors.dailyLimit);
    }
    try {
      const {refused} = await answerQuestion(context, question.data, {
        onText: piece => send({type: 'token', text: piece}),
        signal: ended.signal,
      });
      send({type: 'done', remaining: reserved.remaining, refused});
    } catch (error) {
      // Hanging up just before the end must not make a question free.
      if (isOpen()) {
        await reserved.giveBack().catch(failure => logFault(log, failure));
        throw error;
      }
    }
  };

  const reportFailure = error => {
    // The app then refreshes its session, and so learns of a suspension too.
    if (error.status === 401 || error.status === 403) {
      sendError(assistantErrors.unauthorized);
      socket.close(POLICY_VIOLATION);
    } else {
      logFault(log, error);
      sendError(assistantErrors.unavailable);
    }
  };

  const takeTurn = async frame => {
    if (!isOpen()) {
      return;
    }
    clearTimeout(deadline);
    accessToken = frame.accessToken ?? accessToken;
    try {
      // Checked for every frame, since a socket can outlive its token.
      const user = await userOfAccessToken(context, accessToken);
      if (frame.type === 'ask') {
        await ask(user, frame.text);
      }
    } catch (error) {
      reportFailure(error);
    }
    closeIfSilentFor(timeouts.idle);
  };

  socket.on('message', data => {
    const frame = parseFrame(data);
    frameCount += 1;
    if (frame && frameCount <= MAX_FRAMES) {
      lastTurn = lastTurn.then(() => takeTurn(frame));
    } else {
      socket.close(POLICY_VIOLATION);
    }
  });
  socket.on('close', () => {
    clearTimeout(deadline);
    ended.abort();
  });
  closeIfSilentFor(timeouts.signIn);

  const stop = async () => {
    ended.abort();
    await lastTurn;
    socket.close(GOING_AWAY);
  };
  return {stop};
};

export {startConversation};
