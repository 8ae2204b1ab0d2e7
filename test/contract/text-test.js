import {questionSchema} from '@earshot/contract/assistant';
import {messageSchema, noteSchema} from '@earshot/contract/chat';
import {headlineSchema} from '@earshot/contract/profile';
import {tidyLine} from '@earshot/contract/text';
import fc from 'fast-check';
import {problemWith} from './problemWith.js';

it.each([
  ['headline', 80, headlineSchema],
  ['question', 500, questionSchema],
  ['message', 1000, messageSchema],
  ['note', 1000, noteSchema],
])(
  'holds a %s to %i characters, counting an emoji as one',
  (_, max, schema) => {
    expect(problemWith(schema, '🎧'.repeat(max))).toBeUndefined();
    expect(problemWith(schema, '🎧'.repeat(max + 1))).toContain(
      `at most ${max}`,
    );
  },
);

it("keeps a message's line breaks, as one kind", () => {
  expect(messageSchema.parse(' a\r\n\r\nb\rc\n')).toBe('a\n\nb\nc');
});

it('keeps the joiners inside an emoji', () => {
  expect(tidyLine('👩\u200D💻')).toBe('👩\u200D💻');
});

it('refuses a blank message', () => {
  expect(problemWith(messageSchema, ' \n ')).toBe('A message cannot be empty.');
});

// The form, the server and the peer each tidy the same line in turn.
it('leaves a tidy line as it is', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(tidyLine(tidyLine(text))).toBe(tidyLine(text));
    }),
  );
});
