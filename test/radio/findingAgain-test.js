import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {
  IPHONE,
  twoPhonesChatting,
  twoPhonesMatched,
} from '../support/radioRoom';

const partWithNoTags = async ({room, ana, ben}) => {
  await room.leave(ben);
  [ana, ben].forEach(person => person.setTags([]));
  return {room, ana, ben};
};

it.each(['android', 'ios'])(
  'delivers to a locked phone on %s that is back after three hours with no tags',
  async platform => {
    const {room, ana, ben} = await partWithNoTags(
      await twoPhonesChatting({ben: {hardware: {platform}}}),
    );
    await ana.send(ben, 'Find me later');
    [ana, ben].forEach(person => person.setOnScreen(false));
    await room.wait(3 * HOUR);

    await room.enter(ben);

    expect(await ben.textsWith(ana)).toEqual(['Find me later']);
  },
);

it.each([
  ['opens the app', (room, person) => room.glance(person, 20 * SECOND)],
  [
    'starts the app afresh',
    (room, person) => person.restart().then(room.settle),
  ],
])(
  'shows two matches with no tags again after each %s four times while apart',
  async (_, visit) => {
    const {room, ana, ben} = await partWithNoTags(await twoPhonesMatched());
    for (const person of [ana, ben, ana, ben, ana, ben, ana, ben]) {
      await visit(room, person);
    }

    [ana, ben].forEach(person => person.setOnScreen(true));
    await room.enter(ben);

    expect(ana.hasInRange(ben)).toBe(true);
  },
);

describe('two who chatted yesterday, with no tags on today,', () => {
  let room, ana, ben, stranger;
  beforeAll(async () => {
    ({room, ana, ben} = await partWithNoTags(await twoPhonesChatting()));
    // Sixteen hours on air use up 64 ids.
    for (let quarter = 0; quarter < 64; quarter += 1) {
      await room.skip(15 * MINUTE);
    }
    await room.skip(8 * HOUR);
    stranger = await room.add('Cy', {tags: []});

    await room.enter(ben);
  });

  it('find each other', () => {
    expect([ana.hasInRange(ben), ben.hasInRange(ana)]).toEqual([true, true]);
  });

  it('dial no stranger', () => {
    expect(stranger.phone.readLog().counts).toEqual({'Phones heard': 2});
  });
});

describe('with something queued for someone who has left, a phone', () => {
  const countDialsToAStranger = async (room, person) => {
    const {dials} = person.phone.device;
    await room.add('Cy', {tags: []});
    await room.settle();
    return person.phone.device.dials - dials;
  };

  const answerWhileAway = async isAccepted => {
    const pair = await twoPhonesMatched();
    await pair.ben.radio.sendRequest(pair.ana.key);
    await pair.room.settle();
    await partWithNoTags(pair);
    await pair.ana.radio.answerRequest(pair.ben.key, isAccepted);
    return pair;
  };

  it('searches among strangers to deliver an acceptance', async () => {
    const {room, ana} = await answerWhileAway(true);

    expect(await countDialsToAStranger(room, ana)).toBeGreaterThan(0);
  });

  it('stops searching after a day', async () => {
    const {room, ana} = await answerWhileAway(true);

    await room.skip(DAY);

    expect(await countDialsToAStranger(room, ana)).toBe(0);
  });

  it('never searches to deliver a decline', async () => {
    const {room, ana} = await answerWhileAway(false);

    expect(await countDialsToAStranger(room, ana)).toBe(0);
  });
});

it('finds a chat with no tags on after each has removed some other match', async () => {
  const {room, ana, ben} = await twoPhonesChatting();
  const cy = await room.add('Cy');
  await room.settle();
  await room.leave(cy);
  await room.leave(ben);
  for (const person of [ana, ben]) {
    person.setTags([]);
    await person.radio.remove(cy.key);
  }
  await room.wait(20 * MINUTE);

  await room.enter(ben);

  expect(ana.hasInRange(ben)).toBe(true);
});

it('tries a locked iPhone that had stepped out again, when a newcomer wakes the sender', async () => {
  const {room, ana, ben} = await twoPhonesChatting({
    // With this seed Ben keeps his address throughout.
    seed: 6,
    ana: IPHONE,
    ben: IPHONE,
  });
  await room.wait(2 * MINUTE);
  ben.phone.setInRoom(false);
  await ana.send(ben, 'Back soon?');
  [ana, ben].forEach(person => person.setOnScreen(false));
  await room.wait(MINUTE);

  await room.enter(ben);
  await room.add('Cy', {tags: []});
  await room.settle();

  expect(await ben.textsWith(ana)).toEqual(['Back soon?']);
});

it('delivers from an iPhone to an Android phone that cannot advertise', async () => {
  const {room, ana, ben} = await twoPhonesMatched({
    ana: IPHONE,
    ben: {hardware: {canAdvertise: false}},
  });
  await room.wait(MINUTE);

  await ana.radio.sendRequest(ben.key);
  await room.wait(2 * MINUTE);

  expect(ben.matchWith(ana).request).toMatchObject({state: 'pending'});
});
