import {chooseDial} from '../../src/radio/dialling/dialPolicy';

const OWN_ID = 'AAAAAAAA';
// With OWN_ID, the turn is ours for the first and theirs for the second.
const [OUR_TURN, THEIR_TURN] = ['BAAAAAAA', 'BBAAAAAA'];

const candidate = (id, reason = 'meet', traits = {}) => ({
  reason,
  sighting: {id, tieBreaker: 0, dialledAt: 0, firstSeen: 0, ...traits},
});

const choose = (candidates, situation) =>
  chooseDial({
    candidates,
    sessions: [],
    ownId: OWN_ID,
    isUndiscoverable: false,
    now: 10000,
    ...situation,
  })?.sighting.id;

it.each([OUR_TURN, THEIR_TURN])(
  'has exactly one of a pair dial (%s)',
  peerId => {
    const choices = [
      choose([candidate(peerId)]),
      choose([candidate(OWN_ID)], {ownId: peerId}),
    ];

    expect(choices.filter(Boolean)).toHaveLength(1);
  },
);

it('steps in when the peer has not dialled for a while', () => {
  expect(choose([candidate(THEIR_TURN)], {now: 15000})).toBe(THEIR_TURN);
});

it('does not wait for a peer who cannot see us', () => {
  expect(choose([candidate(THEIR_TURN)], {isUndiscoverable: true})).toBe(
    THEIR_TURN,
  );
});

it('dials a referral before the rest', () => {
  expect(
    choose([
      candidate(OUR_TURN),
      candidate('referred', 'meet', {isReferred: true}),
    ]),
  ).toBe('referred');
});

it('dials a peer with something queued before a referral', () => {
  expect(
    choose([
      candidate('referred', 'meet', {isReferred: true}),
      candidate('queued', 'deliver'),
    ]),
  ).toBe('queued');
});

it.each([
  ['meet', 'match'],
  ['poll', OUR_TURN],
])(
  'shares the dials between polls and strangers: after a %s comes %s',
  (lastReason, id) => {
    expect(
      choose([candidate('match', 'poll'), candidate(OUR_TURN)], {lastReason}),
    ).toBe(id);
  },
);

describe('with four links open', () => {
  const sessions = [{}, {}, {}, {}];

  it('dials no stranger', () => {
    expect(choose([candidate(OUR_TURN)], {sessions})).toBeUndefined();
  });

  it('still dials to deliver', () => {
    expect(choose([candidate('queued', 'deliver')], {sessions})).toBe('queued');
  });
});
