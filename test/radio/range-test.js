import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {matchState} from '../../src/matching/matchState';
import {encodePacket} from '../../src/radio/protocol/packets';
import {rangeOver, twoPhones, twoPhonesMatched} from '../support/radioRoom';

// The last packet of a card exchange between two phones alone.
const NO_REFERRALS = encodePacket('referrals', {ids: [], addresses: []});

describe('a match', () => {
  it('stays in range for almost two minutes of silence', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    ben.phone.setInRoom(false);
    await room.wait(110 * SECOND);

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it('goes out of range after two minutes of silence', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    ben.phone.setInRoom(false);
    await room.wait(2 * MINUTE + SECOND);

    expect(ana.hasInRange(ben)).toBe(false);
  });

  it('counts its 24 hours from when it was last in range', async () => {
    const {room, ana, ben} = await twoPhonesMatched();
    await room.wait(10 * MINUTE);
    await room.leave(ben);

    await room.skip(DAY - 5 * MINUTE);

    expect(matchState(ana.matchWith(ben), false, room.clock.now())).toBe(
      'out_of_range',
    );
  });

  it('revives on meeting again days later', async () => {
    const {room, ana, ben} = await twoPhonesMatched();
    await room.leave(ben);
    await room.wait(2 * HOUR);
    await room.skip(3 * DAY);

    await room.enter(ben);

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it.each([
    ['tags on', ['ai', 'speaker']],
    ['no tags', []],
  ])(
    'never leaves Radar in two hours of rotations, with %s',
    async (_, tags) => {
      const {room, ana, ben} = await twoPhonesMatched();
      ana.setTags(tags);
      ben.setTags(tags);
      expect(await rangeOver(2 * HOUR, room, ana, ben)).toEqual([true]);
    },
  );

  it('stays on Radar when its first link breaks before the next ids are told', async () => {
    const {room, ana, ben} = await twoPhones();
    while (![ana, ben].every(person => person.hasDecrypted(NO_REFERRALS))) {
      await room.wait(1);
    }
    ana.phone.device.connections.forEach(connection => connection.cut());

    expect(await rangeOver(3 * MINUTE, room, ana, ben)).toEqual([true]);
  });

  it('is known at once after both phones restart', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    await Promise.all([ana.restart(), ben.restart()]);
    await room.wait(4 * SECOND);

    expect(ana.hasInRange(ben)).toBe(true);
  });
});

describe('the advertised id', () => {
  const idsAround = async change => {
    const {room, ana} = await twoPhonesMatched();
    const before = ana.advertisedId();
    await change({room, ana});
    await room.wait(SECOND);
    return new Set([before, ana.advertisedId()].filter(Boolean));
  };

  it('stays within a quarter hour', async () => {
    expect((await idsAround(({room}) => room.wait(14 * MINUTE))).size).toBe(1);
  });

  it('changes on the quarter hour', async () => {
    expect((await idsAround(({room}) => room.wait(15 * MINUTE))).size).toBe(2);
  });

  it('changes with the card', async () => {
    expect((await idsAround(({ana}) => ana.setTags(['jobs']))).size).toBe(2);
  });

  it('changes after stealth', async () => {
    const hideAndShow = ({ana}) =>
      [true, false].forEach(isStealth => ana.configure({isStealth}));

    expect((await idsAround(hideAndShow)).size).toBe(2);
  });

  it('is not told ahead to a stranger who did not match', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ben: {tags: ['jobs']}});
    await room.leave(ben);

    await room.wait(15 * MINUTE);

    expect(ben.hasDecrypted(ana.advertisedId())).toBe(false);
  });
});
