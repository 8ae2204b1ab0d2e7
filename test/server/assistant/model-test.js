import {HOUR} from '@earshot/contract/time';
import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {REFUSAL} from '../../../server/assistant/answerQuestion.js';
import {ask, startAsking} from '../support/assistantSocket.js';
import {signUp} from '../support/client.js';
import {
  DOUBTFUL_QUESTION,
  OFF_TOPIC_QUESTION,
  QUESTION,
  helpPages,
} from '../support/helpPages.js';
import {
  listenOnLoopback,
  serverForFile,
  startSecondServer,
} from '../support/servers.js';

const modelless = serverForFile();

const event = data => `data: ${JSON.stringify(data)}\n\n`;
const delta = content =>
  event({choices: [{delta: {content}, finish_reason: null}]});

// As llama.cpp opens and ends a stream.
const OPENING = event({choices: [{delta: {role: 'assistant', content: null}}]});
const ending = reason =>
  `${event({choices: [{delta: {}, finish_reason: reason}]})}data: [DONE]\n\n`;
const ENDING = ending('stop');

const streamOf = (...pieces) => OPENING + pieces.map(delta).join('') + ENDING;
const say =
  (...pieces) =>
  response =>
    response.end(streamOf(...pieces));
const stallMidway = response => response.write(OPENING + delta('Tap'));

// A server whose model is a local HTTP server that answers with `respond`.
const serverWithModel = async (
  respond,
  {path = '', modelStall = HOUR, modelKey} = {},
) => {
  const requests = [];
  const model = http.createServer(async (request, response) => {
    const closed = once(response, 'close');
    const {url, headers} = request;
    requests.push({url, headers, body: await json(request), closed});
    respond(response);
  });
  const port = await listenOnLoopback(model);
  const server = await startSecondServer(modelless, {
    settings: {
      modelUrl: `http://127.0.0.1:${port}${path}`,
      modelName: 'small',
      modelKey,
    },
    assistant: {helpPages, timeouts: {modelStall}},
  });
  return {...server, requests};
};

let user;
beforeEach(async () => {
  user = await signUp(modelless);
});

const questionsUsed = async () => {
  const [{used}] = await modelless.query(
    'SELECT used FROM assistant_quotas WHERE user_id = $1',
    [user.userId],
  );
  return used;
};

it("passes the model's words on, piece by piece", async () => {
  const server = await serverWithModel(say('Tap ', 'Stealth.'));

  const {events, ended} = await startAsking(server, user, QUESTION);

  await ended;
  expect(events).toEqual([
    {type: 'token', text: 'Tap '},
    {type: 'token', text: 'Stealth.'},
    {type: 'done', remaining: 19, refused: false},
  ]);
});

it('reads a stream that comes a byte at a time', async () => {
  const server = await serverWithModel(async response => {
    for (const byte of Buffer.from(streamOf('Voilà 🎧'))) {
      response.write(Buffer.from([byte]));
      await setImmediate();
    }
    response.end();
  });

  expect(await ask(server, user, QUESTION)).toMatchObject({
    type: 'done',
    text: 'Voilà 🎧',
  });
});

it('gives the model the question and the pages that fit it', async () => {
  const server = await serverWithModel(say('Yes.'));

  await ask(server, user, QUESTION);

  const [{body}] = server.requests;
  expect(body).toMatchObject({
    model: 'small',
    messages: [
      {role: 'system', content: expect.stringContaining(helpPages[0].text)},
      {role: 'user', content: QUESTION},
    ],
  });
  expect(body.messages[0].content).not.toContain(helpPages[1].text);
});

it('sends the model the same request whoever asks', async () => {
  const server = await serverWithModel(say('Yes.'));

  await ask(server, user, QUESTION);
  await ask(server, await signUp(server), QUESTION);

  expect(server.requests[1].body).toEqual(server.requests[0].body);
});

it.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])(
  'finds the model at an address that ends in %j',
  async path => {
    const server = await serverWithModel(say('Yes.'), {path});

    await ask(server, user, QUESTION);

    expect(server.requests[0].url).toBe('/v1/chat/completions');
  },
);

it('calls no model when no page fits', async () => {
  const server = await serverWithModel(say('Lima.'));

  expect(await ask(server, user, OFF_TOPIC_QUESTION)).toMatchObject({
    text: REFUSAL,
  });
  expect(server.requests).toEqual([]);
});

it('lets the model judge a question that the search alone would refuse', async () => {
  const server = await serverWithModel(say('Very little.'));

  expect(await ask(server, user, DOUBTFUL_QUESTION)).toMatchObject({
    text: 'Very little.',
  });
});

it('asks a reasoning model not to think', async () => {
  const server = await serverWithModel(say('Yes.'));

  await ask(server, user, QUESTION);

  expect(server.requests[0].body.chat_template_kwargs).toEqual({
    enable_thinking: false,
  });
});

it.each([
  ['open-sesame', 'Bearer open-sesame'],
  [undefined, undefined],
])('with the API key %s, authorises with %s', async (modelKey, header) => {
  const server = await serverWithModel(say('Yes.'), {modelKey});

  await ask(server, user, QUESTION);

  expect(server.requests[0].headers.authorization).toBe(header);
});

it("marks the model's own refusal as one", async () => {
  const server = await serverWithModel(say(REFUSAL, '\n'));

  expect(await ask(server, user, QUESTION)).toMatchObject({refused: true});
});

it.each([
  [
    'answers an overflow with a JSON 400',
    response =>
      response
        .writeHead(400, {'content-type': 'application/json'})
        .end('{"error": {"code": 400, "type": "exceed_context_size_error"}}'),
  ],
  ['answers with a page', response => response.end('<html>Loading</html>')],
  ['hangs up', response => response.destroy()],
  ['ends its stream early', response => response.end(OPENING + delta('Tap'))],
  [
    'is cut off',
    response => response.write(delta('Tap'), () => response.destroy()),
  ],
  [
    'streams an error',
    response =>
      response.end(delta('Tap') + event({error: {code: 500}}) + ENDING),
  ],
  ['streams rubbish', response => response.end('data: {"choices\n\n')],
  ['says nothing', say()],
  [
    'runs out of tokens',
    response => response.end(delta('Tap') + ending('length')),
  ],
  ['says far too much', say(...Array(100).fill('words '.repeat(20)))],
])(
  'is unavailable, and counts nothing, when the model %s',
  async (_, respond) => {
    const server = await serverWithModel(respond);

    expect(await ask(server, user, QUESTION)).toMatchObject({
      error: 'unavailable',
    });
    expect(await questionsUsed()).toBe(0);
  },
);

it.each([
  ['before its first word', () => {}],
  ['midway', stallMidway],
])('gives up on a model that stalls %s', async (_, respond) => {
  const server = await serverWithModel(respond, {modelStall: 200});

  expect(await ask(server, user, QUESTION)).toMatchObject({
    error: 'unavailable',
  });
  expect(await questionsUsed()).toBe(0);
});

it('gives back only 40 failed questions a day', async () => {
  const server = await serverWithModel(say());

  for (let count = 0; count < 41; count += 1) {
    await ask(server, user, QUESTION);
  }

  expect(await questionsUsed()).toBe(1);
});

describe('in the middle of a reply', () => {
  let server;
  let socket;
  beforeEach(async () => {
    server = await serverWithModel(stallMidway);
    ({socket} = await startAsking(server, user, QUESTION));
    await once(socket, 'message');
  });

  it("closing the socket stops the model's request", async () => {
    socket.close();

    await expect(server.requests[0].closed).resolves.toEqual([]);
  });

  it('closing the socket does not make the question free', async () => {
    socket.close();
    await server.requests[0].closed;
    await server.close();

    expect(await questionsUsed()).toBe(1);
  });

  it('a shutdown gives the question back', async () => {
    await server.close();

    expect(await questionsUsed()).toBe(0);
  });
});
