import {singleRecord} from './records';

// Tags stay after they expire, since Set intent opens with the last choice.
const storedIntent = singleRecord('intent', {tags: [], hours: 2});

export {storedIntent};
