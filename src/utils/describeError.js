import {UserFacingError} from './userFacingError';

const MAX_MESSAGE_LENGTH = 200;
const STACK_FRAMES = 3;

// Libraries put addresses, ids and pieces of their input in their messages.
const PERSONAL = [
  /".*"/g, // quoted input
  /\S*(@|:\/\/)\S*/g, // an e-mail address or a URL
  /([\da-f]{0,4}:){3,}[\da-f]+/gi, // a Bluetooth or IPv6 address
  /\d+(\.\d+){3}/g, // an IPv4 address
  /[\da-f]{8}[\da-f-]*/gi, // a UUID or a key
];

const redact = message =>
  PERSONAL.reduce(
    (text, pattern) => text.replace(pattern, '…'),
    message.replace(/\s+/g, ' '),
  ).slice(0, MAX_MESSAGE_LENGTH);

// A TypeError's message does not say where it was thrown.
const functionsIn = stack =>
  [...stack.matchAll(/^ +at (\S+) \(/gm)]
    .slice(0, STACK_FRAMES)
    .map(([, name]) => name)
    .join(' < ');

const describeOne = error => {
  // Its words can name a person, and the user has seen them already.
  if (error instanceof UserFacingError) {
    return [error.constructor.name, error.status, error.code];
  }
  return [
    error?.name,
    error?.code,
    redact(String(error?.message ?? error)),
    error?.name === 'TypeError' && `in ${functionsIn(error.stack)}`,
  ];
};

// One line for the log: an error and each of its causes, with nothing personal.
const describeError = error => {
  const text = describeOne(error).filter(Boolean).join(' ');
  return error?.cause ? `${text}, from ${describeError(error.cause)}` : text;
};

export {describeError};
