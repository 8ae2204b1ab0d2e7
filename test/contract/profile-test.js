import {
  INTERESTS,
  displayNameSchema,
  phoneSchema,
  profileSchema,
} from '@earshot/contract/profile';
import {problemWith} from './problemWith.js';

const profile = changes => ({
  displayName: 'Ana',
  headline: '',
  interests: [],
  contactPhone: '+44 20 7946 0123',
  ...changes,
});

describe('a name', () => {
  it.each([
    ['  Ana \n Ruiz ', 'Ana Ruiz'],
    ['\u202EAna', 'Ana'],
    ['李明', '李明'],
    ['علی\u200Cرضا', 'علی\u200Cرضا'],
    ['🎧'.repeat(30), '🎧'.repeat(30)],
  ])('typed as %j is %j', (typed, meant) => {
    expect(displayNameSchema.parse(typed)).toBe(meant);
  });

  it.each([
    [' A ', 'at least 2'],
    ['a'.repeat(31), 'at most 30'],
    ['Ana\0', 'cannot be shown'],
    ['Ana\u001B[2J', 'cannot be shown'],
    ['Ana\uD83C', 'cannot be shown'],
  ])('is not %j', (typed, problem) => {
    expect(problemWith(displayNameSchema, typed)).toContain(problem);
  });
});

describe('a phone number', () => {
  it.each([
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['(+44) (0)20 7946 0000', '+442079460000'],
    ['(415) 555-0100', '4155550100'],
    ['\u202A+1 415‑555‑0100\u202C', '+14155550100'],
    ['030/123.456', '030123456'],
    ['۰۹۱۲۳۴۵۶۷۸۹', '09123456789'],
  ])('typed as %j is %j', (typed, meant) => {
    expect(phoneSchema.parse(typed)).toBe(meant);
  });

  it.each(['1234', '1'.repeat(16), 'call me', '*21*12345#', '12345;ext=1'])(
    'is not %j',
    typed => {
      expect(problemWith(phoneSchema, typed)).toContain('5 to 15 digits');
    },
  );
});

it('takes blank contact details as none', () => {
  expect(
    profileSchema.parse(profile({contactEmail: ' ', contactPhone: ''})),
  ).toMatchObject({
    contactEmail: null,
    contactPhone: null,
  });
});

it('counts a repeated interest once', () => {
  expect(
    profileSchema.parse(profile({interests: ['Art', 'Art']})).interests,
  ).toEqual(['Art']);
});

it.each([
  [{interests: INTERESTS.slice(0, 11)}, 'at most 10'],
  [{interests: ['Knitting']}, 'from the list'],
  [{displayName: 'ana@example.com'}, 'Leave out the e-mail address'],
  [{headline: 'Mail ａｎａ＠example.com!'}, 'Leave out the e-mail address'],
  [{headline: 'Ring 020 7946-0123'}, 'Leave out your phone number'],
])('refuses %j', (changes, problem) => {
  expect(problemWith(profileSchema, profile(changes))).toContain(problem);
});

it.each([
  'Engineer @ Acme.io',
  '@ana on most sites',
  'Raised 1,200,000 in 2024-2026',
])('allows the headline %j', headline => {
  expect(problemWith(profileSchema, profile({headline}))).toBeUndefined();
});
