import {SECOND} from '@earshot/contract/time';
import {z} from 'zod';
import {NEEDS_CONNECTION, ApiError, Unreachable} from './apiErrors';

const TIMEOUT = 10 * SECOND;
const TOO_MANY_REQUESTS = 429;
const CAPTIVE_PORTAL = 511;

const SERVER_DOWN = 'The server is not answering. Try again later.';

const errorSchema = z.object({
  error: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

// Whatever is not in our server's format comes from something in between. An
// error is from the proxy in front of the server, and the rest from the phone's network.
const noAnswer = (status, cause) => {
  const isServerDown = status >= 400 && status !== CAPTIVE_PORTAL;
  return new Unreachable(isServerDown ? SERVER_DOWN : NEEDS_CONNECTION, {
    status,
    cause,
  });
};

const failureOf = (status, body) => {
  const {data: refusal} = errorSchema.safeParse(body);
  if (!refusal) {
    return noAnswer(status);
  }
  const error = new ApiError(status, refusal);
  const mayPass = status >= 500 || status === TOO_MANY_REQUESTS;
  return mayPass ? new Unreachable(error.message, {cause: error}) : error;
};

// Gives a function that makes one request and resolves to the answer's body.
const createHttp = ({server: {url, fetch}, clock}) => {
  const fetchJson = async (path, options) => {
    const controller = new AbortController();
    const timer = clock.setTimeout(() => controller.abort(), TIMEOUT);
    let status = 0;
    try {
      const response = await fetch(url + path, {
        ...options,
        signal: controller.signal,
      });
      status = response.status;
      return {status, answer: await response.json()};
    } catch (error) {
      throw noAnswer(status, error);
    } finally {
      clock.clearTimeout(timer);
    }
  };

  return async ({method, path, body, accessToken}) => {
    const {status, answer} = await fetchJson(path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        // Even with no body, or iOS would name a type that the server refuses.
        ...(method !== 'GET' && {'Content-Type': 'application/json'}),
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      },
    });
    if (status >= 400) {
      throw failureOf(status, answer);
    }
    return answer;
  };
};

export {TIMEOUT, createHttp};
