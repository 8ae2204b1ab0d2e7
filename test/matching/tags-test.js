import {readTypedTag} from '../../src/matching/tags';

it.each(['AI', '#ai', ' ai ', '# AI', 'ＡＩ', '＃ａｉ', '\u200Bai'])(
  'reads "%s" as ai',
  text => {
    expect(readTypedTag(text)).toEqual({label: 'ai'});
  },
);

it.each([
  ['Cofounder', 'co-founder'],
  ['co–founder', 'co-founder'],
  ['Open-Source', 'open source'],
  ['deep   tech', 'deep tech'],
  ['🐙'.repeat(24), '🐙'.repeat(24)],
])('reads "%s" as "%s"', (text, label) => {
  expect(readTypedTag(text)).toEqual({label});
});

it.each([
  ['#', /cannot be empty/],
  ['x'.repeat(25), /at most 24 characters/],
  ['me@example.com', /Leave out the e-mail address/],
  ['call 7946 0000', /Leave out your phone number/],
])('refuses "%s" with the reason', (text, reason) => {
  expect(readTypedTag(text, '+442079460000').error).toMatch(reason);
});
