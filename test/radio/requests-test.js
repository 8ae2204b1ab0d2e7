import {DAY, HOUR} from '@earshot/contract/time';
import {requestState} from '../../src/matching/matchState';
import {twoPhonesMatched} from '../support/radioRoom';

let room, ana, ben;
beforeEach(async () => {
  ({room, ana, ben} = await twoPhonesMatched());
});

const states = () =>
  [ana.matchWith(ben), ben.matchWith(ana)].map(match =>
    requestState(match, room.clock.now()),
  );

const anaAsks = async () => {
  await ana.radio.sendRequest(ben.key);
  await room.settle();
};

const benDeclines = async () => {
  await anaAsks();
  await ben.radio.answerRequest(ana.key, false);
  await room.settle();
};

it('delivers a request that was sent just as the peer walked away', async () => {
  await ana.radio.sendRequest(ben.key);
  await room.leave(ben);

  await room.enter(ben);

  expect(ben.matchWith(ana).request).toMatchObject({
    direction: 'in',
    state: 'pending',
  });
});

it('counts crossed requests as accepted', async () => {
  await ben.radio.sendRequest(ana.key);
  await anaAsks();

  expect(states()).toEqual(['accepted', 'accepted']);
});

it('refuses a message before a request is accepted', async () => {
  await anaAsks();

  await expect(ana.send(ben, 'Hello')).rejects.toThrow(
    'until a request is accepted',
  );
});

it('shows a decline on both phones', async () => {
  await benDeclines();

  expect(states()).toEqual(['declined', 'declined']);
});

it('does not let the declined person ask again', async () => {
  await benDeclines();

  await expect(ana.radio.sendRequest(ben.key)).rejects.toThrow('cannot send');
});

it('lets the person who declined ask', async () => {
  await benDeclines();

  await ben.radio.sendRequest(ana.key);
  await room.settle();

  expect(ana.matchWith(ben).request).toMatchObject({
    direction: 'in',
    state: 'pending',
  });
});

it('keeps a decline when the declined person removes the match and starts over', async () => {
  await benDeclines();
  await ana.radio.remove(ben.key);
  await room.skip(DAY);
  await room.settle();

  await anaAsks();

  expect(ben.matchWith(ana).request.state).toBe('declined');
});

it('expires a request on both phones 24 hours after it was made', async () => {
  await room.leave(ben);
  await anaAsks();
  await room.skip(10 * HOUR);
  await room.enter(ben);

  await room.skip(14 * HOUR);

  expect(states()).toEqual(['expired', 'expired']);
});

it('opens the chat on an acceptance that arrives after the request expired', async () => {
  await anaAsks();
  await room.leave(ben);
  await ben.radio.answerRequest(ana.key, true);
  await room.skip(2 * DAY);

  await room.enter(ben);

  expect(states()).toEqual(['accepted', 'accepted']);
});
