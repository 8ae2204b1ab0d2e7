import {SECOND} from '@earshot/contract/time';
import {z} from 'zod';
import {NEEDS_CONNECTION, ApiError, Unreachable} from './apiErrors';

const TIMEOUT = 10 * SECOND;
const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;

const errorSchema = z.object({error: z.string(), message: z.string()});

const failureOf = (status, body) => {
  if (status >= 500) {
    return new Unreachable('The server is not answering. Try again later.');
  }
  // Only our own server can refuse. Anything else is a network in the way.
  if (!errorSchema.safeParse(body).success) {
    return new Unreachable(NEEDS_CONNECTION);
  }
  return status === TOO_MANY_REQUESTS
    ? new Unreachable(body.message)
    : new ApiError(status, body);
};

// Gives a function that makes one request and resolves to `{body, etag}`. The
// body is null when the `etag` that was sent is still current.
const createHttp = ({server: {url, fetch}, clock}) => {
  const exchange = async (path, options) => {
    const controller = new AbortController();
    const timer = clock.setTimeout(() => controller.abort(), TIMEOUT);
    try {
      const response = await fetch(url + path, {
        ...options,
        signal: controller.signal,
      });
      // A captive portal's page fails here, and so counts as offline.
      const body =
        response.status === NOT_MODIFIED ? null : await response.json();
      return {response, body};
    } catch {
      throw new Unreachable(NEEDS_CONNECTION);
    } finally {
      clock.clearTimeout(timer);
    }
  };

  return async ({method, path, body, accessToken, etag}) => {
    const answer = await exchange(path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        // Even with no body, or iOS would name a type that the server refuses.
        ...(method !== 'GET' && {'Content-Type': 'application/json'}),
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(etag && {'If-None-Match': etag}),
      },
    });
    const {status, headers} = answer.response;
    if (status >= 400) {
      throw failureOf(status, answer.body);
    }
    return {body: answer.body, etag: headers.get('ETag')};
  };
};

export {TIMEOUT, createHttp};
