import {
  splitTags,
  tagKey,
  tagListSchema,
  tagSchema,
} from '@earshot/contract/tag';
import {problemWith} from './problemWith.js';

const flagOf = region =>
  String.fromCodePoint(
    0x1f3f4,
    ...[...region].map(letter => 0xe0000 + letter.codePointAt(0)),
    0xe007f,
  );

it.each([
  ["women's health", 'women’s health'],
  ["women's health", 'womens health'],
  ['climate tech', 'climate-tech'],
  ['climate tech', 'ClimateTech'],
  ['A.I.', 'ai'],
  ['coffee ♡', 'coffee'],
  ['ai ★', 'ai'],
  ['커피~', '커피'],
  ['oʻzbek', "o'zbek"],
  ['c♯', 'c#'],
  ['۵g', '5g'],
  ['برمجــة', 'برمجة'],
  ['کتاب', 'كتاب'],
  ['café', 'cafe'],
  ['cafe\u0301', 'cafe'],
  ['fußball', 'FUSSBALL'],
  ['İstanbul', 'istanbul'],
  ['coffee ☕', 'coffee'],
  ['👩🏽‍💻 women in tech', 'women in tech'],
  ['❤', '❤\uFE0F'],
  ['ui/ux', 'UI UX'],
  ['Ｃ＃', 'c#'],
  ['gpt-4', 'gpt 4'],
  ['برنامه\u200Cنویسی', 'برنامه نویسی'],
])('"%s" and "%s" are one tag', (one, other) => {
  expect(tagKey(one)).toBe(tagKey(other));
});

it.each([
  ['c', 'c++'],
  ['c', 'c#'],
  ['c++', 'c#'],
  ['gpt 4.5', 'gpt 45'],
  ['☕', '🍺'],
  ['🇫🇷', '🇮🇹'],
  [flagOf('gbeng'), flagOf('gbsct')],
  ['мой', 'мои'],
  ['パン', 'バン'],
  ['काम', 'कम'],
  ['ข้าว', 'ขาว'],
  ['πότε', 'ποτέ'],
])('"%s" and "%s" are different tags', (one, other) => {
  expect(tagKey(one)).not.toBe(tagKey(other));
});

it.each([
  ['Women’s Health', "women's health"],
  ['women´s health', "women's health"],
  [' Climate–Tech ', 'climate-tech'],
  ['#Café ☕', 'café ☕'],
])('shows "%s" as "%s"', (text, label) => {
  expect(tagSchema.parse(text)).toBe(label);
});

it.each([
  'ai, robotics',
  'ai,robotics,',
  '#ai #robotics',
  '#ai#robotics',
  '#AI, #Robotics',
  'ai，robotics',
  'ai、robotics',
  'ai، robotics',
  'ai; robotics',
  'ai\nrobotics',
])('splits %j into two tags', text => {
  expect(splitTags(text)).toEqual(['ai', 'robotics']);
});

it('does not split a tag at the # of c#', () => {
  expect(splitTags('#c# jobs #f#')).toEqual(['c# jobs', 'f#']);
});

describe('a list of tags', () => {
  it('keeps the first spelling of each tag', () => {
    expect(tagListSchema.parse(['Café', 'ai', 'cafe'])).toEqual(['café', 'ai']);
  });

  it.each([
    [['a', 'b', 'c', 'd', 'e', 'f'], /at most 5 tags/],
    [['x'.repeat(25)], /at most 24 characters/],
    [['\u3164\u3164'], /cannot be empty/],
    [['me@example.com'], /Leave out the e-mail address/],
    [[7], /must be text/],
    ['ai', /must be a list/],
  ])('refuses %j with the reason', (labels, reason) => {
    expect(problemWith(tagListSchema, labels)).toMatch(reason);
  });
});

it.each([
  ['C#开发', ['c#开发']],
  ['c#エンジニア', ['c#エンジニア']],
  ['c#dev', ['c#dev']],
  ['c #', ['c #']],
  ['#ai#5g', ['ai', '5g']],
  ['1,000 true fans', ['1,000 true fans']],
])(
  'tells the # and the comma inside %j from those between tags',
  (text, labels) => {
    expect(splitTags(text)).toEqual(labels);
  },
);
