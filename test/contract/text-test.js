import {questionSchema} from '@earshot/contract/assistant';
import {messageSchema, noteSchema} from '@earshot/contract/chat';
import {displayNameSchema, headlineSchema} from '@earshot/contract/profile';
import {tagSchema} from '@earshot/contract/tag';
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

describe.each([
  ['spaces', ' \n '],
  ['two Hangul fillers', '\u3164\u3164'],
  ['a lone joiner', '\u200D'],
  ['blank braille cells', '\u2800 \u2800'],
  ['variation selectors', '\uFE0F\uFE0F'],
])('text that is only %s', (_, text) => {
  it.each([
    ['name', displayNameSchema, 'The name needs at least 2 characters.'],
    ['tag', tagSchema, 'A tag cannot be empty.'],
    ['message', messageSchema, 'A message cannot be empty.'],
  ])('is refused as a %s', (__, schema, reason) => {
    expect(problemWith(schema, text)).toBe(reason);
  });
});

// The form, the server and the peer each tidy the same line in turn.
it('leaves a tidy line as it is', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(tidyLine(tidyLine(text))).toBe(tidyLine(text));
    }),
  );
});
