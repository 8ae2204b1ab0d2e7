import {
  birthDateSchema,
  deleteWordSchema,
  emailSchema,
  isAdult,
  resetPasswordSchema,
} from '@earshot/contract/account';
import {problemWith} from './problemWith.js';

const {password: passwordSchema, code: codeSchema} = resetPasswordSchema.shape;

describe('an e-mail address', () => {
  it.each([
    [' Ana@Example.com ', 'ana@example.com'],
    ['ana@example.com\u200B\n', 'ana@example.com'],
    ['ａｎａ＠example.com', 'ana@example.com'],
    ["o'hara+fair@mail.example.co.uk", "o'hara+fair@mail.example.co.uk"],
    ['o’hara@example.com', "o'hara@example.com"],
    ['José@münchen.example', 'josé@münchen.example'],
  ])('typed as %j is %j', (typed, meant) => {
    expect(emailSchema.parse(typed)).toBe(meant);
  });

  it.each([
    '',
    'ana',
    'ana@example',
    'ana@example,com',
    'ana@example..com',
    'ana @example.com',
    'ana@example.com, bo@example.com',
    'ana@example.com?bcc=bo',
    'ana@example.com\r\nBcc: bo@example.com',
  ])('is not %j', typed => {
    expect(problemWith(emailSchema, typed)).toContain(
      'Enter an e-mail address',
    );
  });

  it('has a limit', () => {
    expect(problemWith(emailSchema, 'a'.repeat(100000))).toContain(
      'at most 254',
    );
  });
});

describe('a password', () => {
  it('keeps its spaces and capitals', () => {
    expect(passwordSchema.parse(' Two  Words ')).toBe(' Two  Words ');
  });

  it('is the same however its accents were typed', () => {
    expect(passwordSchema.parse('cafe\u0301 noir')).toBe('caf\u00E9 noir');
  });

  it.each([
    [7, 'at least 8'],
    [129, 'at most 128'],
  ])('of %i emoji is refused', (count, problem) => {
    expect(problemWith(passwordSchema, '🎧'.repeat(count))).toContain(problem);
  });
});

it.each(['1990-02-30', '1900-02-29', '1990-13-01', '17/05/1990', '0090-05-17'])(
  'refuses the birth date %j',
  date => {
    expect(problemWith(birthDateSchema, date)).toBeDefined();
  },
);

it.each([
  ['2013-03-10', '2031-03-10T00:00:00Z', true],
  ['2013-03-10', '2031-03-09T23:59:59Z', false],
  ['2012-02-29', '2030-02-28T12:00:00Z', false],
  ['2012-02-29', '2030-03-01T12:00:00Z', true],
  ['9990-01-01', '2031-03-10T12:00:00Z', false],
])('someone born on %s is an adult at %s: %s', (birthDate, now, expected) => {
  expect(isAdult(birthDate, Date.parse(now))).toBe(expected);
});

it.each([
  ['Los Angeles', '2027-01-07T16:38:00-08:00', -480, false],
  ['Sydney', '2027-01-08T08:00:00+11:00', 660, true],
])(
  'someone born on 2009-01-08 is judged by the date in %s',
  (_, now, utcOffset, expected) => {
    expect(isAdult('2009-01-08', Date.parse(now), utcOffset)).toBe(expected);
  },
);

it.each([' 0123 4567 ', '0123-4567', '٠١٢٣٤٥٦٧', '０１２３４５６７'])(
  'reads the reset code %j',
  typed => {
    expect(codeSchema.parse(typed)).toBe('01234567');
  },
);

it.each([
  ['DELETE', true],
  ['Delete ', true],
  ['DELET', false],
  ['', false],
])('takes %j as confirming a deletion: %s', (typed, expected) => {
  expect(deleteWordSchema.safeParse(typed).success).toBe(expected);
});
