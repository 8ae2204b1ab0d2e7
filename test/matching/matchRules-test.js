import {DAY} from '@earshot/contract/time';
import {receiveDetails} from '../../src/chat/contacts';
import {receiveAccept, receiveRequest} from '../../src/chat/requests';
import {canChat, matchState} from '../../src/matching/matchState';
import {newMatch} from '../../src/shapes';

const freshMatch = () => ({
  ...newMatch({peerKey: 'key', publicKey: ''}, 0),
  id: 'match',
});

it('does not let a peer accept their own request', () => {
  const match = freshMatch();
  receiveRequest(match, {age: 0}, 0);

  receiveAccept(match);

  expect(canChat(match)).toBe(false);
});

it('accepts again when a peer asks in a chat that is already open', () => {
  const match = {
    ...freshMatch(),
    request: {direction: 'in', state: 'accepted'},
  };

  receiveRequest(match, {age: 0}, 0);

  expect(match.outbox).toMatchObject([{kind: 'accept'}]);
});

it('takes no contact details before both have offered', () => {
  const match = freshMatch();

  receiveDetails(match, {email: 'eve@example.com', phone: null}, 0);

  expect(match.contact.peerEmail).toBeNull();
});

it('expires a match 24 hours after it was last in range', () => {
  expect(
    [DAY - 1, DAY].map(now => matchState(freshMatch(), false, now)),
  ).toEqual(['out_of_range', 'expired']);
});
