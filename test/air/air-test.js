import {SECOND} from '@earshot/contract/time';
import {createAir} from '../../dev/air/air';
import {createVirtualClock} from '../../dev/standIns/virtualClock';

const ignore = () => {};
const LISTENERS = {
  onSubscribe: ignore,
  onUnsubscribe: ignore,
  onBytes: ignore,
  onClose: ignore,
};

const twoHandsets = async (
  listenerPlatform = 'android',
  senderPlatform = 'android',
) => {
  const clock = createVirtualClock(0);
  const air = createAir({clock, seed: 1});
  const [listener, sender] = [listenerPlatform, senderPlatform].map(platform =>
    air.addHandset({platform}),
  );
  await sender.peripheral.open(LISTENERS);
  await sender.peripheral.advertise('AAAAAAAA');
  return {clock, listener, sender};
};

const scanFor = async ({clock, listener}, time) => {
  const adverts = [];
  listener.central.startScan({
    lowLatency: true,
    onAdvert: advert => adverts.push(advert),
  });
  await clock.advance(time);
  return adverts;
};

describe('2,000 dials', () => {
  const made = [];
  beforeAll(async () => {
    const {clock, listener, sender} = await twoHandsets();
    for (let count = 0; count < 2000; count += 1) {
      const startedAt = clock.now();
      const note = ({maxPayload}) =>
        made.push({maxPayload, time: clock.now() - startedAt});
      listener.central
        .connect(sender.device.address, LISTENERS)
        .then(note, ignore);
      await clock.advance(7 * SECOND);
      listener.central.disconnect(sender.device.address);
    }
  });

  it('fail one time in ten', () => {
    expect(made.length / 2000).toBeCloseTo(0.9, 1.4);
  });

  it.each([
    [1, 0.58],
    [2, 0.89],
    [3, 0.96],
  ])(
    'connect within %d s, before their set-up of 240 ms, in a share of %d',
    (seconds, share) => {
      const inTime = made.filter(({time}) => time - 240 < seconds * SECOND);

      expect(inTime.length / made.length).toBeCloseTo(share, 1.2);
    },
  );

  it('meet MTUs of 23, 185 and 517', () => {
    expect(new Set(made.map(({maxPayload}) => maxPayload))).toEqual(
      new Set([20, 182, 512]),
    );
  });
});

it('gives the same signal for the same seed', async () => {
  expect(await scanFor(await twoHandsets(), 20 * SECOND)).toEqual(
    await scanFor(await twoHandsets(), 20 * SECOND),
  );
});

it("gives Android's sixth scan in 30 s nothing", async () => {
  const pair = await twoHandsets();
  for (let count = 0; count < 5; count += 1) {
    await scanFor(pair, SECOND);
  }

  expect(await scanFor(pair, 20 * SECOND)).toEqual([]);
});

it('hides a backgrounded iPhone from Android', async () => {
  const pair = await twoHandsets('android', 'ios');
  pair.sender.setOnScreen(false);

  expect(await scanFor(pair, 20 * SECOND)).toEqual([]);
});

it('lets a backgrounded iPhone hear a peer only once', async () => {
  const pair = await twoHandsets('ios');
  pair.listener.setOnScreen(false);

  expect(await scanFor(pair, 20 * SECOND)).toHaveLength(1);
});
