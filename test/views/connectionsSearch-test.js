import {searchConnections} from '../../src/views/connections/search';

const connection = ({peerEmail = null, peerPhone = null, ...fields}) => ({
  peerName: 'Ben',
  peerHeadline: '',
  note: '',
  metOnTags: [],
  sharedTags: [],
  sharedInterests: [],
  event: null,
  contact: {peerEmail, peerPhone},
  ...fields,
});

it.each([
  ['lukasz', {peerName: 'Łukasz'}],
  ['climatetech', {sharedTags: ['climate tech']}],
  ['ui/ux', {sharedTags: ['ui ux']}],
  ['ai,robotics', {sharedTags: ['ai', 'robotics']}],
  ['ΚΩΣ', {peerName: 'Κώστας'}],
  ['kaiulani', {peerName: 'Kaʻiulani'}],
  ['علی', {peerName: 'علي'}],
  ['soren', {peerName: 'Søren'}],
  ['SØREN', {peerName: 'Soren'}],
  ['o’neil', {peerName: "O'Neil"}],
  ['oneil', {peerName: 'O’Neil'}],
  ['strasse', {note: 'Office in Torstraße'}],
  ['олена', {peerName: 'Олена'}],
  ['brandt helen', {peerName: 'Helen Brandt'}],
  ['running', {sharedInterests: ['Running']}],
  ['coffee', {metOnTags: ['coffee'], sharedTags: ['ai']}],
  ['#coffee', {sharedTags: ['coffee']}],
  ['climate-tech', {sharedTags: ['climate tech']}],
  ['climate tech', {sharedTags: ['climate-tech']}],
  ['summit', {event: {name: 'Makers Summit'}}],
  ['h.brandt@example.com', {peerEmail: 'h.brandt@example.com'}],
  ['020 7946 0001', {peerPhone: '+442079460001'}],
  ['(020) 7946', {peerPhone: '+442079460001'}],
  ['0044 20 7946 0001', {peerPhone: '+442079460001'}],
  ['+44 (0)20 7946-0001', {peerPhone: '+442079460001'}],
  ['+44 20 7946 0001', {peerPhone: '02079460001'}],
])('"%s" finds only %j', (query, fields) => {
  const wanted = connection(fields);
  const other = connection({peerName: 'Cy', peerPhone: '+441632960999'});

  expect(searchConnections([other, wanted], query)).toEqual([wanted]);
});

it('lists everyone for a blank search', () => {
  const everyone = [connection({})];

  expect(searchConnections(everyone, ' ')).toEqual(everyone);
});
