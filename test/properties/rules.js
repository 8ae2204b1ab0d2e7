import fc from 'fast-check';
import assert from 'node:assert/strict';
import {playStory, stories} from './stories';

const none = list => assert.equal(list.length, 0, list.join(', '));

// Each takes one direction of a played story, and throws on a violation.
const RULES = {
  'messages arrive once and in order': ({sender, receiver}) =>
    assert.equal(
      receiver.inbox.join(),
      sender.written.filter(text => receiver.inbox.includes(text)).join(),
    ),

  'every message is delivered or shows as failed': ({
    sender: {written, removed, states},
  }) =>
    none(
      written.filter(
        text =>
          !removed.includes(text) &&
          !['delivered', 'failed'].includes(states[text]),
      ),
    ),

  'no message shows as delivered falsely': ({
    sender: {written, states},
    receiver,
  }) =>
    none(
      written.filter(
        text =>
          states[text] === 'delivered' && !receiver.everReceived.has(text),
      ),
    ),

  'no contact details go on air before both have agreed': ({receiver}) =>
    assert.equal(receiver.gotDetailsEarly, false),

  'nothing fails without a message for the user': ({crashes}) =>
    none(crashes.map(error => error.stack)),
};

const checkRules = (rules, {runs, seed}) =>
  fc.assert(
    fc.asyncProperty(stories, fc.noShrink(fc.nat()), async (steps, airSeed) => {
      const directions = await playStory(steps, airSeed);
      rules.forEach(rule => directions.forEach(rule));
    }),
    {numRuns: runs, seed},
  );

export {RULES, checkRules};
