import {assistantErrors} from '@earshot/contract/assistant';
import {SECOND} from '@earshot/contract/time';
import {z} from 'zod';
import {ApiError} from './apiErrors';
import {TIMEOUT} from './http';

// Longer than the server waits for a model, so that it is the one to give up.
const STALL_TIME = 90 * SECOND;

const eventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('token'), text: z.string()}),
  z.object({type: z.literal('done'), remaining: z.int()}),
  z.object({type: z.literal('error'), error: z.string()}),
]);

class DailyLimitReached extends Error {}

const failureOf = error => {
  if (error === assistantErrors.unauthorized) {
    return new ApiError(401, {error});
  }
  return error === assistantErrors.dailyLimit
    ? new DailyLimitReached()
    : new Error(error);
};

// Asks one question on a socket of its own, and resolves to `{reply, remaining}`.
// `onProgress` is given the reply so far.
const askOverSocket = ({server, clock}, {accessToken, text, onProgress}) => {
  const socket = new server.WebSocket(
    `${server.url.replace(/^http/, 'ws')}/assistant`,
  );
  let reply = '';
  let timer = null;

  const answered = new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('The socket gave no answer'));
    const giveUpAfter = delay => {
      clock.clearTimeout(timer);
      timer = clock.setTimeout(giveUp, delay);
    };

    const handle = event => {
      if (event.type === 'token') {
        giveUpAfter(STALL_TIME);
        reply += event.text;
        onProgress(reply);
      } else if (event.type === 'done') {
        resolve({reply, remaining: event.remaining});
      } else {
        reject(failureOf(event.error));
      }
    };

    giveUpAfter(TIMEOUT);
    socket.onerror = giveUp;
    socket.onclose = giveUp;
    socket.onopen = () => {
      giveUpAfter(STALL_TIME);
      socket.send(JSON.stringify({type: 'auth', accessToken}));
      socket.send(JSON.stringify({type: 'ask', text}));
    };
    socket.onmessage = ({data}) => {
      try {
        handle(eventSchema.parse(JSON.parse(data)));
      } catch (cause) {
        reject(new Error('The socket sent an unknown event', {cause}));
      }
    };
  });

  return answered.finally(() => {
    clock.clearTimeout(timer);
    // Android ignores a close while the socket is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  });
};

export {DailyLimitReached, askOverSocket};
