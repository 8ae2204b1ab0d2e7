import {HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {
  IPHONE,
  rangeOver,
  twoPhones,
  twoPhonesChatting,
  twoPhonesMatched,
} from '../support/radioRoom';

// Ana has the iPhone that is locked.

const PLATFORMS = ['android', 'ios'];
const on = platform => ({hardware: {platform}});

describe.each(PLATFORMS)('a locked iPhone and a stranger on %s', platform => {
  it('match within 30 s of sitting down together, after two minutes at -92 dBm', async () => {
    const {room, ana, ben} = await twoPhones({ana: IPHONE, ben: on(platform)});
    ana.setOnScreen(false);
    ben.phone.device.fixedRssi = -92;
    await room.wait(2 * MINUTE);

    ben.phone.device.fixedRssi = -60;
    await room.wait(30 * SECOND);

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it('do not hold the link to measure what the stranger has heard already', async () => {
    const {room, ana, ben} = await twoPhones({ana: IPHONE, ben: on(platform)});
    ana.setOnScreen(false);

    await room.settle();

    expect([ana, ben].some(each => each.hasDecrypted('measuring'))).toBe(false);
  });
});

describe.each(PLATFORMS)(
  'a locked iPhone with no tags, and a chat on %s',
  platform => {
    let room, ana, ben;
    beforeEach(async () => {
      ({room, ana, ben} = await twoPhonesChatting({
        ana: IPHONE,
        ben: on(platform),
      }));
      [ana, ben].forEach(person => person.setTags([]));
      await ana.send(ben, 'Where are you?');
      await room.wait(5 * SECOND);
      ana.setOnScreen(false);
    });

    it.each([8, 50])(
      'gets a reply that comes %d minutes later',
      async minutes => {
        await room.wait(minutes * MINUTE);

        await ben.send(ana, 'By the door');
        await room.wait(20 * SECOND);

        expect(await ana.textsWith(ben)).toContain('By the door');
      },
    );

    it('gets a reply after iOS has evicted the app', async () => {
      await room.wait(5 * MINUTE);
      ana.phone.evict(ana.restart);

      await ben.send(ana, 'By the door');
      await room.settle();

      expect(await ana.textsWith(ben)).toContain('By the door');
    });

    it('does not poll a match who can hear it', async () => {
      await room.wait(2 * MINUTE);
      const {dials} = ana.phone.device;

      await room.wait(10 * MINUTE);

      expect(ana.phone.device.dials - dials).toBeLessThanOrEqual(1);
    });
  },
);

describe('two locked iPhones', () => {
  const lockBoth = async () => {
    const pair = await twoPhones({ana: IPHONE, ben: IPHONE});
    [pair.ana, pair.ben].forEach(person => person.setOnScreen(false));
    await pair.room.wait(5 * MINUTE);
    return pair;
  };

  it('cannot find each other', async () => {
    const {ana} = await lockBoth();

    expect(ana.radio.matches()).toEqual([]);
  });

  it('match after one of them is looked at for three seconds', async () => {
    const {room, ana, ben} = await lockBoth();

    await room.glance(ben, 3 * SECOND);
    await room.settle();

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it("keep each other's changing addresses while an Android match is near", async () => {
    const {room, ana, ben} = await twoPhones({ana: IPHONE, ben: IPHONE});
    await room.add('Cy');
    await room.settle();
    [ana, ben].forEach(person => person.setOnScreen(false));
    await room.wait(40 * MINUTE);

    ana.setOnScreen(true);
    await room.wait(2 * SECOND);

    expect(ana.hasInRange(ben)).toBe(true);
  });
});

describe('an Android phone', () => {
  it('with no tags keeps a locked iPhone on Radar through its changes of address', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ana: IPHONE});
    ben.setTags([]);
    ana.setOnScreen(false);

    expect(await rangeOver(HOUR, room, ben, ana)).toEqual([true]);
  });

  it("gives up on another app's overflow advert", async () => {
    const {room, ana} = await twoPhonesMatched();
    room.air.addOtherApp({fixedRssi: -60});

    await room.wait(2 * MINUTE);

    expect(ana.phone.readLog().counts).toMatchObject({
      'Dial failed (serviceMissing)': 1,
    });
  });
});

describe.each(PLATFORMS)('a chat on %s, when a locked iPhone', platform => {
  let room, ana, ben;
  beforeEach(async () => {
    ({room, ana, ben} = await twoPhonesChatting({
      ana: IPHONE,
      ben: on(platform),
    }));
    [ana, ben].forEach(person => person.setOnScreen(false));
    await room.wait(2 * MINUTE);
  });

  it('is in stealth, gets not a byte from it', async () => {
    ana.configure({isStealth: true});
    const packetsBefore = room.captured.length;

    await ben.send(ana, 'Still there?');
    await room.wait(2 * MINUTE);

    expect(room.captured).toHaveLength(packetsBefore);
  });

  it('has blocked it, gets no message through at any address', async () => {
    await ana.radio.block(ben.key);

    ben.setOnScreen(true);
    await ben.send(ana, 'Let me in');
    await room.wait(20 * MINUTE);

    expect(ana.hasDecrypted('Let me in')).toBe(false);
  });

  it('is blocked, does not show it in range by its address', async () => {
    ben.setOnScreen(true);
    await ben.radio.block(ana.key);

    expect(await rangeOver(MINUTE, room, ben, ana)).toEqual([false]);
  });
});

it('swaps no card with a stranger who was near minutes ago and is now at -95 dBm', async () => {
  const {room, ana, ben} = await twoPhones({
    ana: {...IPHONE, tags: []},
    ben: {...IPHONE},
  });
  await room.wait(15 * SECOND);
  ben.setOnScreen(false);
  ana.phone.device.fixedRssi = -95;
  await room.wait(2 * MINUTE);

  ana.setTags(['ai', 'speaker']);
  await room.glance(ana, 30 * SECOND);
  await room.wait(2 * MINUTE);

  expect(ben.hasDecrypted('Ana')).toBe(false);
});
