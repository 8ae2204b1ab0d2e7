import {DAY, HOUR} from '@earshot/contract/time';
import {
  offerContact,
  receiveDetails,
  receiveOffer,
} from '../../src/chat/contacts';
import {
  acknowledge,
  giveUpAll,
  markReceived,
  noteMessage,
} from '../../src/chat/outbox';
import {
  receiveAccept,
  receiveDecline,
  receiveRequest,
  sendRequest,
} from '../../src/chat/requests';
import {listensUntil} from '../../src/matching/matchState';
import {
  isCurrentMatch,
  isNewlyMatched,
  matchStatus,
  openTags,
} from '../../src/matching/matchStatus';
import {applyExchange} from '../../src/matching/pairing';
import {scoreCards} from '../../src/matching/score';
import {newMatch} from '../../src/shapes';

let match;

const exchange = ({ours, theirs = ours, name = 'Ben'}, now) => {
  const card = {name, headline: '', tags: theirs, interests: []};
  const result = scoreCards({tags: ours, interests: []}, card, false);
  applyExchange(match, {card, result, sharedEvents: [], ownEvents: []}, now);
};

const tagsOn = (labels, now) =>
  labels.map(label => ({label, startsAt: now, expiresAt: now + HOUR}));

beforeEach(() => {
  match = {...newMatch({peerKey: 'key', publicKey: ''}, 0), id: 'match'};
  exchange({ours: ['coffee']}, 0);
});

describe('a match on coffee', () => {
  it('is current while both have that tag', () => {
    expect(isCurrentMatch(match, tagsOn(['coffee'], 0), 0)).toBe(true);
  });

  it('is an earlier one once our tag has expired', () => {
    expect(isCurrentMatch(match, tagsOn(['coffee'], 0), HOUR)).toBe(false);
  });

  it('is an earlier one once their card no longer matches', () => {
    exchange({ours: ['coffee'], theirs: []}, 0);

    expect(isCurrentMatch(match, tagsOn(['coffee'], 0), 0)).toBe(false);
  });

  it('is an earlier one next day, until we have their new card', () => {
    expect(isCurrentMatch(match, tagsOn(['coffee'], DAY), DAY)).toBe(false);
  });

  it('is not open to a shared tag that we have taken off', () => {
    exchange({ours: ['ai', 'coffee']}, 0);

    expect(openTags(match, tagsOn(['ai'], 0), 0)).toEqual(['ai']);
  });

  it('keeps that tag when the two match on another', () => {
    exchange({ours: ['jobs']}, DAY);

    expect(match).toMatchObject({metOnTags: ['coffee'], sharedTags: ['jobs']});
  });

  it.each([
    ['on another tag', true, ['jobs'], HOUR],
    ['next day', true, ['coffee'], DAY],
    ['within the hour', false, ['coffee'], HOUR],
    ['with one tag more', false, ['ai', 'coffee'], HOUR],
  ])('made again %s is announced: %s', (_, isAnnounced, ours, now) => {
    const before = {...match};

    exchange({ours}, now);

    expect(isNewlyMatched({before, match})).toBe(isAnnounced);
  });
});

it("keeps the latest ten of a peer's name changes", () => {
  for (let number = 1; number <= 50; number += 1) {
    exchange({ours: ['coffee'], name: `Ben ${number}`}, 0);
  }

  expect(match.nameChanges).toHaveLength(10);
  expect(match.nameChanges.at(-1)).toMatchObject({to: 'Ben 50'});
});

const STEPS = {
  ask: () => sendRequest(match, 0),
  beAsked: () => receiveRequest(match, {age: 0}, 0),
  beAccepted: () => receiveAccept(match, {}, 0),
  beDeclined: () => receiveDecline(match),
  write: () => noteMessage(match, {position: 0, fromSelf: true}, 0),
  beWrittenTo: () => noteMessage(match, {position: 0, fromSelf: false}, 0),
  giveUp: () => giveUpAll(match),
  offer: () => offerContact(match, 0),
  deliver: () => acknowledge(match, match.queuedCount, 0),
  beOffered: () => receiveOffer(match, {}, 0),
  getDetails: () =>
    receiveDetails(match, {email: 'ben@example.com', phone: null}, 1),
};
const CHAT = ['ask', 'beAccepted'];
const play = steps => steps.forEach(step => STEPS[step]());

it.each([
  ['new', []],
  ['asked', ['ask']],
  ['wantsToChat', ['beAsked']],
  ['declined', ['ask', 'beDeclined']],
  ['chatting', CHAT],
  ['unread', [...CHAT, 'beOffered', 'beWrittenTo']],
  ['failed', [...CHAT, 'write', 'giveUp']],
  ['offerQueued', [...CHAT, 'offer']],
  ['weOffered', [...CHAT, 'offer', 'deliver']],
  ['theyOffered', [...CHAT, 'beOffered']],
  ['swapped', [...CHAT, 'offer', 'deliver', 'beOffered', 'getDetails']],
])('has the status %s after %j', (status, steps) => {
  play(steps);

  expect(matchStatus(match, 0)).toBe(status);
});

it('listens for eight hours after something last got through', () => {
  play(CHAT);
  markReceived(match, 1, HOUR);

  noteMessage(match, {position: 0, fromSelf: true}, 3 * HOUR);

  expect(listensUntil(match)).toBe(9 * HOUR);
});
