import {DAY, HOUR, SECOND} from '@earshot/contract/time';
import {activeTags, readTypedTags} from '../../src/matching/tags';

it.each(['AI', '#ai', ' ai ', '# AI', 'ＡＩ', '＃ａｉ', '\u200Bai', 'A.I.'])(
  'reads "%s" as ai',
  text => {
    expect(readTypedTags(text)).toEqual({labels: ['ai']});
  },
);

it.each([
  ['Cofounder', ['co-founder']],
  ['co–founder', ['co-founder']],
  ['Open-Source', ['open source']],
  ['deep   tech', ['deep tech']],
  ['🐙'.repeat(24), ['🐙'.repeat(24)]],
  ['machine learning, climate tech', ['machine learning', 'climate tech']],
])('reads "%s" as %j', (text, labels) => {
  expect(readTypedTags(text)).toEqual({labels});
});

it.each([
  ['#', /cannot be empty/],
  ['\u3164\u3164', /cannot be empty/],
  [`ai, ${'x'.repeat(25)}`, /at most 24 characters/],
  ['me@example.com', /Leave out the e-mail address/],
  ['call 7946 0000', /Leave out your phone number/],
])('refuses "%s" with the reason', (text, reason) => {
  expect(readTypedTags(text, '+442079460000').error).toMatch(reason);
});

describe('a one-hour tag', () => {
  const startsAt = Date.parse('2030-05-14T09:00:00Z');
  const tags = [{label: 'ai', startsAt, expiresAt: startsAt + HOUR}];

  it('is off once a clock that was a day fast is put right', () => {
    expect(activeTags(tags, startsAt - DAY + 20 * HOUR)).toEqual([]);
  });

  it('stays on when the phone corrects its clock by a few seconds', () => {
    expect(activeTags(tags, startsAt - 3 * SECOND)).toEqual(tags);
  });
});
