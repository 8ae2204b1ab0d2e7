import {MINUTE, SECOND} from '@earshot/contract/time';
import {chooseDial} from '../../src/radio/dialling/dialPolicy';
import {FRESH_PACE, paceAfterDial} from '../../src/radio/dialling/pace';
import {chooseScanMode} from '../../src/radio/discovery/scanner';

const NOW = 10 * SECOND;
const OWN_ID = 'AAAAAAAA';
// With OWN_ID, the turn is ours for the first and theirs for the second.
const [OUR_TURN, THEIR_TURN] = ['BAAAAAAA', 'BBAAAAAA'];

const candidate = (reason, fields) => ({
  reason,
  sighting: {id: OUR_TURN, jitter: 0, dialledAt: 0, firstSeen: 0, ...fields},
});

const choose = (candidates, situation) =>
  chooseDial({
    candidates,
    sessions: [],
    pace: FRESH_PACE,
    isCrowded: true,
    ownId: OWN_ID,
    isOwnIdOnAir: true,
    now: NOW,
    ...situation,
  });

describe('two strangers who have just heard each other', () => {
  const theirTurn = candidate('stranger', {id: THEIR_TURN});

  it.each([OUR_TURN, THEIR_TURN])('agree on one dialler (%s)', peerId => {
    const choices = [
      choose([candidate('stranger', {id: peerId})]),
      choose([candidate('stranger', {id: OWN_ID})], {ownId: peerId}),
    ];

    expect(choices.filter(Boolean)).toHaveLength(1);
  });

  it('step in when the other has not dialled for a while', () => {
    expect(choose([theirTurn], {now: NOW + 5 * SECOND})).toBe(theirTurn);
  });

  it('do not wait for a peer who cannot hear their id', () => {
    expect(choose([theirTurn], {isOwnIdOnAir: false})).toBe(theirTurn);
  });
});

it.each([
  [
    'a peer with something queued before a referral',
    candidate('deliver'),
    candidate('referred'),
  ],
  [
    'a referral before a stranger',
    candidate('referred'),
    candidate('stranger'),
  ],
  [
    'a newcomer before other strangers',
    candidate('stranger'),
    candidate('stranger', {firstSeen: -MINUTE}),
  ],
  [
    'an iPhone that was seen on screen before one that may run another app',
    candidate('unnamedIphone'),
    candidate('unnamedIphone', {firstSeen: -MINUTE, isOnlyOverflow: true}),
  ],
])('dials %s', (_, first, second) => {
  expect(choose([second, first])).toBe(first);
});

describe('with four links open', () => {
  const sessions = [{}, {}, {}, {}];

  it('dials no stranger', () => {
    expect(choose([candidate('stranger')], {sessions})).toBeNull();
  });

  it('still dials to deliver', () => {
    expect(choose([candidate('deliver')], {sessions})).not.toBeNull();
  });
});

describe('after its burst of 30 strangers, and one more', () => {
  const pace = Array.from({length: 31}).reduce(
    before => paceAfterDial(before, 'stranger', NOW),
    FRESH_PACE,
  );

  it('a phone in a crowd dials no stranger', () => {
    expect(choose([candidate('stranger')], {pace})).toBeNull();
  });

  it.each([
    ['a stranger half a minute later', 'stranger', {now: NOW + 30 * SECOND}],
    ['a stranger in a small room', 'stranger', {isCrowded: false}],
    ['a referral', 'referred', {}],
    ['a match', 'refreshCard', {}],
  ])('a phone dials %s', (_, reason, situation) => {
    expect(choose([candidate(reason)], {pace, ...situation})).not.toBeNull();
  });
});

it.each([
  ['lowLatency', 'in a small room', {heardCount: 20}],
  ['lowLatency', 'in a crowd, with a new card', {cardAge: 0}],
  ['balanced', 'once settled in a crowd', {}],
  ['balanced', 'off screen', {isOnScreen: false, heardCount: 0}],
])('scans in %s mode %s', (mode, _, changes) => {
  const settled = {isOnScreen: true, heardCount: 200, cardAge: 2 * MINUTE};

  expect(chooseScanMode({...settled, ...changes})).toBe(mode);
});
