import {singleRecord} from './records';

const storedAssistant = singleRecord('assistant', {
  messages: [],
  quota: {date: null, used: 0},
});

export {storedAssistant};
