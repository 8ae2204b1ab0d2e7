import {EventSourceParserStream} from 'eventsource-parser/stream';

const MAX_REPLY_TOKENS = 400;

// For a model server that ignores `max_tokens`.
const MAX_REPLY_LENGTH = 4000;

// The log holds an error's code, and never its message.
const modelFault = code => Object.assign(new Error(code), {code});

const openStream = async (
  {modelUrl, modelName, modelKey},
  messages,
  signal,
) => {
  const base = modelUrl.replace(/(\/v1)?(\/chat\/completions)?\/?$/, '');
  const response = await fetch(`${base}/v1/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(modelKey && {authorization: `Bearer ${modelKey}`}),
    },
    body: JSON.stringify({
      model: modelName,
      messages,
      stream: true,
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
      // Or a reasoning model spends every token on thinking, and says nothing.
      chat_template_kwargs: {enable_thinking: false},
    }),
    signal,
  });
  if (!response.ok) {
    throw modelFault(`MODEL_STATUS_${response.status}`);
  }
  return response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
};

const readStream = async (events, onText) => {
  for await (const {data} of events) {
    if (data === '[DONE]') {
      break;
    }
    const {choices, error} = JSON.parse(data);
    if (error) {
      throw modelFault('MODEL_STREAM_ERROR');
    }
    const choice = choices?.[0];
    // llama.cpp's first delta has `content: null`.
    if (choice?.delta?.content) {
      onText(choice.delta.content);
    }
    if (choice?.finish_reason === 'stop') {
      return;
    }
    // Such as 'length', when the model ran out of tokens in mid-sentence.
    if (choice?.finish_reason) {
      throw modelFault('MODEL_REPLY_UNFINISHED');
    }
  }
  throw modelFault('MODEL_STREAM_CUT');
};

// Streams a reply from an OpenAI-compatible server into `onText`. It rejects
// unless the model said something and finished.
const streamModelReply = async (
  {settings, timeouts},
  messages,
  {onText, signal},
) => {
  const request = new AbortController();
  const stall = setTimeout(
    () => request.abort(modelFault('MODEL_STALLED')),
    timeouts.modelStall,
  );
  let reply = '';
  try {
    const events = await openStream(
      settings,
      messages,
      AbortSignal.any([signal, request.signal]),
    );
    await readStream(events, text => {
      reply += text;
      if (reply.length > MAX_REPLY_LENGTH) {
        throw modelFault('MODEL_REPLY_TOO_LONG');
      }
      stall.refresh();
      onText(text);
    });
  } finally {
    clearTimeout(stall);
    request.abort();
  }
  if (!reply.trim()) {
    throw modelFault('MODEL_REPLY_EMPTY');
  }
  return reply;
};

export {streamModelReply};
