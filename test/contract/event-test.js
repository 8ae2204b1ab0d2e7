import {beaconIdSchema} from '@earshot/contract/anchor';
import {eventSchema, unlockSchema} from '@earshot/contract/event';
import {problemWith} from './problemWith.js';

describe('an event code', () => {
  it.each([
    ' ab3d-ef7h ',
    'AB3D EF7H\n',
    'ab3d–ef7h',
    'ＡＢ３ＤＥＦ７Ｈ',
    'https://earshot.example/join#AB3DEF7H',
  ])('can be typed as %j', code => {
    expect(unlockSchema.parse({code})).toEqual({code: 'AB3DEF7H'});
  });

  it.each(['', 'AB3DE', 'AB3DEF7HJKM', 'AB3DEF7!'])('is not %j', code => {
    expect(problemWith(unlockSchema, {code})).toContain('6 to 10');
  });
});

describe('a beacon ID', () => {
  it.each([
    'A01B2C3D4E50',
    'a0:1b:2c:3d:4e:50',
    'A0-1B-2C-3D-4E-50',
    ' a01b 2c3d 4e50 ',
    '0xA01B2C3D4E50',
    '0XA0 0X1B 0X2C 0X3D 0X4E 0X50',
  ])('can be typed as %j', typed => {
    expect(beaconIdSchema.parse(typed)).toBe('a01b2c3d4e50');
  });

  it.each([
    ['E2C56DB5-DFFB-48D2-B060-D0F5A71096E0', 'iBeacon UUID'],
    ['EDD1EBEAC04E5DEFA017', 'the namespace'],
    ['A01B2C3D4E5', '12 characters'],
    ['AO1B2C3D4E5O', '0 to 9 and A to F'],
  ])('is not %j, and the message says why', (typed, cause) => {
    expect(problemWith(beaconIdSchema, typed)).toContain(cause);
  });
});

describe('an event that starts at 09:00 UTC', () => {
  const endingAt = endsAt => ({
    name: 'Makers Summit',
    startsAt: '2031-03-10T09:00:00Z',
    endsAt,
    isPrivate: false,
  });

  it('can end at 08:00 in New York', () => {
    expect(
      problemWith(eventSchema, endingAt('2031-03-10T08:00:00-04:00')),
    ).toBeUndefined();
  });

  it.each([
    ['2031-03-10T09:00:00Z', 'The event must end after it starts.'],
    ['tomorrow', 'Choose a date and a time.'],
    ['9999-12-31T23:59:59-23:59', 'Check the year.'],
  ])('cannot end at %j', (endsAt, problem) => {
    expect(problemWith(eventSchema, endingAt(endsAt))).toBe(problem);
  });
});
