import {SECOND} from '@earshot/contract/time';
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
    const {ana} = await twoPhonesMatched({ben: OBOIST});

    ana.setTags(['jobs']);

    expect(ana.room.people).toHaveLength(1);
  });

  it('loses someone who has left', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    await room.leave(ben);

    expect(ana.room).toEqual(EMPTY);
  });

  it('leaves out someone who is blocked', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    await ana.radio.block(ben.key);
    await room.wait(SECOND);

    expect(ana.room).toEqual(EMPTY);
  });
});
