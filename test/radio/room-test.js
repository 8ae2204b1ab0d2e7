import {MINUTE, SECOND} from '@earshot/contract/time';
import {twoPhonesMatched} from '../support/radioRoom';

const OBOIST = {tags: ['oboe'], interests: ['Music']};
const EMPTY = {heardCount: 0, people: []};

describe('the room', () => {
  it("holds a stranger's tags and interests, and nothing else of theirs", async () => {
    const {ana} = await twoPhonesMatched({ben: OBOIST});

    expect(ana.room).toEqual({
      heardCount: 1,
      people: [{...OBOIST, sameEvent: false}],
    });
  });

  it('counts a phone whose card we have not seen', async () => {
    const {ana} = await twoPhonesMatched({ben: {tags: []}});

    expect(ana.room).toEqual({heardCount: 1, people: []});
  });

  it('outlives a change of our own tags', async () => {
    const {room, ana} = await twoPhonesMatched({ben: OBOIST});

    ana.setTags([]);
    await room.settle();

    expect(ana.room.people).toHaveLength(1);
  });

  it('loses someone who has left', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    await room.leave(ben);
    await room.wait(2 * MINUTE);

    expect(ana.room).toEqual(EMPTY);
  });

  it('stays the same through a change of ids', async () => {
    const {room, ana} = await twoPhonesMatched({ben: OBOIST});
    await room.wait(14 * MINUTE);

    const sizes = new Set();
    for (let second = 0; second < 60; second += 1) {
      await room.wait(SECOND);
      sizes.add(ana.room.heardCount).add(ana.room.people.length);
    }

    expect([...sizes]).toEqual([1]);
  });

  it('drops the card of a stranger who is now too faint to match', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ben: OBOIST});

    ben.phone.device.fixedRssi = -92;
    await room.wait(15 * SECOND);

    expect(ana.room).toEqual({heardCount: 1, people: []});
  });

  it("leaves out another app's overflow advert", async () => {
    const {room, ana} = await twoPhonesMatched();

    room.air.addOtherApp({fixedRssi: -60});
    await room.settle();

    expect(ana.room.heardCount).toBe(1);
  });

  it('leaves out someone who is blocked', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    await ana.radio.block(ben.key);
    await room.wait(SECOND);

    expect(ana.room).toEqual(EMPTY);
  });
});
