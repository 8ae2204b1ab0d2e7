import {maskObscenity} from '../../src/utils/maskObscenity';

it.each([
  ['an obscenity', 'Shit happens', '**** happens'],
  ['one with an ending', 'no wankers', 'no ****ers'],
  ['one that is run into another word', 'fuckyou', '****you'],
  ['one with a digit for a letter', 'sh1t', '****'],
  ['one with an accent', 'fück', '****'],
  ['one that is drawn out', 'fuuuck', '****'],
  ['one between emoji', '🎧 shit 🎧', '🎧 **** 🎧'],
  ['a slur', 'no retard', 'no ******'],
])('masks %s', (_, text, masked) => {
  expect(maskObscenity(text)).toBe(masked);
});

it.each([
  'Scunthorpe',
  'analyst',
  'Penistone',
  'Arsène',
  'György',
  'Semenya',
  'Terengganu',
  'Yamashita',
  'Pakistan',
  'spice',
  'cocktail',
  'cryptanalysis',
  'artisanal shiitake',
  'cockpit design',
  'flame retardants',
  'Fighting human trafficking',
  'MBA, magna cum laude',
  'Engineer at Cummins, Fukuoka',
  'Emily Dickinson',
  'análisis de datos',
  'sex education',
  'Room 455',
  '東京で会いましょう',
  '',
])('leaves "%s" alone', text => {
  expect(maskObscenity(text)).toBe(text);
});

it.each([
  'suckmydick',
  'cumslut',
  'analsex',
  'shitface',
  'faggotry',
  'paki',
  'wetback',
  'raghead',
])('masks "%s"', text => {
  expect(maskObscenity(text)).toContain('*');
});
