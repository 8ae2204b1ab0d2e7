import {once} from 'node:events';
import {WebSocket} from 'ws';

// `ended` gives the last event once a reply is over. `closed` gives the code.
const openSocket = async (server, path = '/assistant') => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${path}`);
  const events = [];
  const closed = new Promise(resolve => socket.on('close', resolve));
  const ended = new Promise(resolve => {
    socket.on('message', data => {
      const event = JSON.parse(data);
      events.push(event);
      if (event.type !== 'token') {
        resolve(event);
      }
    });
    closed.then(() => resolve({type: 'closed'}));
  });
  await once(socket, 'open');
  const send = frame => socket.send(JSON.stringify(frame));
  return {socket, send, events, ended, closed};
};

const startAsking = async (server, {accessToken}, text) => {
  const line = await openSocket(server);
  line.send({type: 'auth', accessToken});
  line.send({type: 'ask', text});
  return line;
};

// Gives the last event, with the reply's `text` added.
const ask = async (server, user, question) => {
  const {socket, events, ended} = await startAsking(server, user, question);
  const last = await ended;
  socket.close();
  return {...last, text: events.map(({text}) => text).join('')};
};

export {ask, openSocket, startAsking};
