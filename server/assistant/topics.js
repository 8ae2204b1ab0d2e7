import {termsOf, wordsOf} from './searchTerms.js';

// What stands around X in "What is X?", "How does X work?" and "How do I use X?"
const OPENING =
  /^(whats?( is| are| does| do)?|(how do i|how can i|how to|can i)( use)?|how (does|do)|explain|tell me about) /;
const ENDING =
  /( screen| tab| page| button| feature)?( works?| do| mean| for)?( (in|on) earshot)?$/;
const DETERMINER = /\b(a|an|the|my|your)\b/g;

const topicOf = text => {
  const name = wordsOf(text)
    .join(' ')
    .replace(OPENING, '')
    .replace(ENDING, '')
    .replace(DETERMINER, '');
  return termsOf(name).join(' ');
};

// Gives `lookUp(question)`: the entry that introduces a topic, if the question
// asks for nothing more. Ranking cannot tell, since a whole page names its topic.
const createTopicIndex = entries => {
  const index = new Map();
  for (const entry of entries) {
    const {heading, topics} = entry.passage;
    [heading, ...topics].forEach(name => index.set(topicOf(name), entry));
  }
  return question => index.get(topicOf(question));
};

export {createTopicIndex};
