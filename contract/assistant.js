import {limits} from './limits.js';
import {paragraphsSchema} from './text.js';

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

export {assistantErrors, questionSchema};
