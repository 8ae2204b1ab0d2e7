import {setImmediate as nextTurn} from 'node:timers/promises';
import NodeWebSocket from 'ws';

// Real requests and sockets that a test can list, wait for and intercept.
const createTestInternet = () => {
  const underWay = new Set();
  const internet = {
    calls: [],
    // Set these to stand between the phones and the server.
    intercept: null,
    ScriptedSocket: null,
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

  internet.fetch = (url, options) => {
    const call = `${options.method} ${new URL(url).pathname}`;
    const pass = () => track(fetchWhole(url, options));
    internet.calls.push(call);
    return internet.intercept
      ? internet.intercept({call, pass, ...options})
      : pass();
  };

  internet.WebSocket = function (url) {
    internet.calls.push(`SOCKET ${new URL(url).pathname}`);
    if (internet.ScriptedSocket) {
      return new internet.ScriptedSocket();
    }
    const socket = new NodeWebSocket(url);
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
