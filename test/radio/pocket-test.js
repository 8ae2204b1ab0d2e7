import {DAY, HOUR, MINUTE} from '@earshot/contract/time';
import {
  openChat,
  rangeOver,
  twoPhones,
  twoPhonesChatting,
  twoPhonesMatched,
} from '../support/radioRoom';

const lockedIPhone = async hardware => {
  const pair = await twoPhones({
    ana: {hardware: {platform: 'ios', ...hardware}},
  });
  pair.ana.setOnScreen(false);
  return pair;
};

describe.each([
  ['a backgrounded iPhone', lockedIPhone],
  [
    'a phone that cannot advertise',
    hardware =>
      twoPhones({ana: {hardware: {canAdvertise: false, ...hardware}}}),
  ],
])('%s and an Android phone', (_, meet) => {
  it('match', async () => {
    const {room, ana, ben} = await meet();

    await room.settle();

    expect([ana.hasInRange(ben), ben.hasInRange(ana)]).toEqual([true, true]);
  });

  it('do not match while the signal is weak', async () => {
    const {room, ana} = await meet({fixedRssi: -92});

    await room.wait(5 * MINUTE);

    expect(ana.radio.matches()).toEqual([]);
  });

  it('match among twenty other matches', async () => {
    const {room, ana, ben} = await meet();
    ben.phone.setInRoom(false);
    await room.addGuests(20);
    await room.wait(2 * MINUTE);

    ben.phone.setInRoom(true);
    await room.wait(MINUTE);

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it('stay in range for an hour', async () => {
    const {room, ana, ben} = await meet();
    await room.settle();

    expect(await rangeOver(HOUR, room, ben, ana)).toEqual([true]);
  });

  it('chat both ways, long after their last word', async () => {
    const {room, ana, ben} = await meet();
    await room.settle();
    await openChat(room, ben, ana);
    await room.wait(40 * MINUTE);

    await ben.send(ana, 'Still here?');
    await room.settle();
    await ana.send(ben, 'Yes');
    await room.settle();

    expect(await ben.messagesWith(ana)).toMatchObject([
      {state: 'delivered'},
      {body: 'Yes'},
    ]);
  });
});

describe('in the background', () => {
  const pocket = async ({room, ana}, time) => {
    ana.setTags([]);
    ana.setOnScreen(false);
    await room.skip(time);
    return ana.advertisedId() !== undefined;
  };

  it('with nothing to do, the scan, the advert and every timer stop', async () => {
    const pair = await twoPhonesMatched();

    await pocket(pair, MINUTE);

    const {stopScan, advert, timers} = pair.ana.phone.device;
    expect({stopScan, advert, timers: timers.count()}).toEqual({
      stopScan: null,
      advert: null,
      timers: 0,
    });
  });

  it('the first message after an acceptance still arrives', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    await pocket({room, ana}, 10 * MINUTE);

    await ben.send(ana, 'Hello');
    await room.settle();

    expect(await ana.textsWith(ben)).toEqual(['Hello']);
  });

  it('the radio stops when the last tag expires', async () => {
    const {room, ana} = await twoPhonesMatched();
    ana.setTags(['ai'], room.clock.now() + MINUTE);
    ana.setOnScreen(false);

    await room.wait(2 * MINUTE);

    expect(ana.advertisedId()).toBeUndefined();
  });

  it.each([
    [8 * HOUR - 5 * MINUTE, true],
    [8 * HOUR, false],
  ])(
    '%d ms after a message, whether the radio runs is %s',
    async (time, isOnAir) => {
      const pair = await twoPhonesChatting();
      await pair.ben.send(pair.ana, 'Hello');
      await pair.room.settle();

      expect(await pocket(pair, time)).toBe(isOnAir);
    },
  );

  it.each([
    [23 * HOUR, true],
    [DAY, false],
  ])(
    '%d ms into a pending request, whether the radio runs is %s',
    async (time, isOnAir) => {
      const pair = await twoPhonesMatched();
      await pair.ana.radio.sendRequest(pair.ben.key);
      await pair.room.settle();

      expect(await pocket(pair, time)).toBe(isOnAir);
    },
  );
});
