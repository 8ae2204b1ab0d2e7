import {limits} from './limits.js';
import {paragraphsSchema} from './text.js';
import {DAY, utcDay} from './time.js';

const questionSchema = paragraphsSchema('A question', {
  min: 1,
  max: limits.questionLength,
});

// The `error` of the socket's error event.
const assistantErrors = {
  unauthorized: 'unauthorized',
  dailyLimit: 'daily_limit',
  invalidQuestion: 'invalid_question',
  unavailable: 'unavailable',
};

// The day is UTC's, so that an account's phones and the server agree on it.
const quotaResetsAt = now => Date.parse(utcDay(now)) + DAY;

export {assistantErrors, questionSchema, quotaResetsAt};
