import ICAL from 'ical.js';
import {toVCards} from '../../src/chat/vCards';

const connection = changes => ({
  peerName: 'Ben',
  peerHeadline: 'Engineer',
  note: '',
  event: {name: 'Makers Summit'},
  createdAt: new Date(2030, 4, 14, 12).getTime(),
  contact: {peerEmail: 'ben@example.com', peerPhone: '+442079460001'},
  ...changes,
});

const parse = changes =>
  new ICAL.Component(ICAL.parse(toVCards([connection(changes)])));

it.each([
  'Okafor, Ben',
  'ليلى عبد الرحمن',
  '山田 太郎',
  'Back\\slash',
  '🙂'.repeat(30),
])('brings the name "%s" back whole', peerName => {
  expect(parse({peerName}).getFirstPropertyValue('fn')).toBe(peerName);
});

it.each([
  ['Helen Brandt', 'Brandt', 'Helen'],
  ['Mary Jane Okafor', 'Okafor', 'Mary Jane'],
  ['Anouk van der Berg', 'van der Berg', 'Anouk'],
  ['helen brandt', 'brandt', 'helen'],
  ['Helen Brandt 🚀', 'Brandt 🚀', 'Helen'],
  ['Helen Brandt, PhD', 'Brandt, PhD', 'Helen'],
  ['Okafor, Ben', 'Okafor', 'Ben'],
  ['山田 太郎', '山田', '太郎'],
  ['Ben', '', 'Ben'],
])('gives "%s" the family name "%s"', (peerName, family, given) => {
  expect(parse({peerName}).getFirstPropertyValue('n').slice(0, 2)).toEqual([
    family,
    given,
  ]);
});

it.each(['One, two\n\nthree', 'Позвонить завтра. '.repeat(20).trim()])(
  'brings the note %j back whole',
  note => {
    expect(parse({note}).getFirstPropertyValue('note')).toBe(
      `${note}\n\nMet at Makers Summit on 14 May 2030, through Earshot.`,
    );
  },
);

it('holds the e-mail and the phone', () => {
  const card = parse();

  expect(
    ['email', 'tel'].map(name => card.getFirstPropertyValue(name)),
  ).toEqual(['ben@example.com', '+442079460001']);
});

it.each(['peerName', 'peerHeadline', 'note'])(
  'lets no %s add a field',
  field => {
    expect(
      parse({[field]: 'Ben\r\nURL:https://example.com'}).hasProperty('url'),
    ).toBe(false);
  },
);

it('puts several people in one file', () => {
  const cards = ICAL.parse(
    toVCards([connection(), connection({peerName: 'Cy'})]),
  );

  expect(
    cards.map(card => new ICAL.Component(card).getFirstPropertyValue('fn')),
  ).toEqual(['Ben', 'Cy']);
});

it.each([
  'Helen Brandt | Acme',
  'Helen Brandt @ Acme',
  'Helen Brandt - Acme',
  'Helen Brandt (Acme Labs)',
  'Helen Brandt she/her',
  'Helen Brandt PhD',
  'Helen Brandt Jr.',
])('files "%s" under Brandt', peerName => {
  const [familyName] = parse({peerName}).getFirstPropertyValue('n');

  expect(familyName).toMatch(/^Brandt/);
});
