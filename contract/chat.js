import {limits} from './limits.js';
import {paragraphsSchema} from './text.js';

const messageSchema = paragraphsSchema('A message', {
  min: 1,
  max: limits.messageLength,
});

const noteSchema = paragraphsSchema('A note', {max: limits.noteLength});

export {messageSchema, noteSchema};
