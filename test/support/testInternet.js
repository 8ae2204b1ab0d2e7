import {setImmediate as nextTurn} from 'node:timers/promises';
import NodeWebSocket from 'ws';

// Real requests and sockets that a test can list, wait for and intercept.
const createTestInternet = () => {
  const underWay = new Set();
  let lastRoute = null;
  const internet = {
    calls: [],
    // Set these to stand between the phones and the server.
    intercept: null,
    ScriptedSocket: null,
    // Lets the server act on the next call to `route`, such as 'PUT /events/:id'.
    // Its answer is lost, and every call after it fails until `restore`.
    cutAfter: route => {
      lastRoute = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
    },
    isCut: false,
    restore: () => {
      lastRoute = null;
      internet.isCut = false;
    },
    // One answer often leads to the next request.
    whenQuiet: async () => {
      do {
        await Promise.allSettled(underWay);
        await nextTurn();
      } while (underWay.size > 0);
    },
  };

  const track = promise => {
    const done = () => underWay.delete(promise);
    underWay.add(promise);
    promise.then(done, done);
    return promise;
  };

  // Reads the body too, so that nothing is left in flight.
  const fetchWhole = async (url, options) => {
    const response = await fetch(url, options);
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      json: async () => JSON.parse(text),
    };
  };

  const failIfCut = () => {
    if (internet.isCut) {
      throw new TypeError('Network request failed');
    }
  };

  const fetchUnlessCut = async (call, url, options) => {
    failIfCut();
    const answer = await fetchWhole(url, options);
    internet.isCut ||= Boolean(lastRoute?.test(call));
    failIfCut();
    return answer;
  };

  internet.fetch = (url, options) => {
    const call = `${options.method} ${new URL(url).pathname}`;
    const pass = () => track(fetchUnlessCut(call, url, options));
    internet.calls.push(call);
    return internet.intercept
      ? internet.intercept({call, pass, ...options})
      : pass();
  };

  internet.WebSocket = function (url) {
    const call = `SOCKET ${new URL(url).pathname}`;
    internet.calls.push(call);
    failIfCut();
    if (internet.ScriptedSocket) {
      return new internet.ScriptedSocket();
    }
    const socket = new NodeWebSocket(url);
    if (lastRoute?.test(call)) {
      // The app gets the first frame, and nothing after it.
      socket.once('message', () => {
        internet.isCut = true;
        socket.removeAllListeners('message');
        socket.terminate();
      });
    }
    track(new Promise(resolve => socket.on('close', resolve)));
    return socket;
  };

  return internet;
};

// An intercept that gives every request the same answer.
const answerWith = (status, text) => async () => ({
  status,
  headers: new Headers(),
  json: async () => JSON.parse(text),
});

// An intercept under which no request is ever answered.
const neverAnswer = ({signal}) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

export {answerWith, createTestInternet, neverAnswer};
