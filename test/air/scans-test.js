import {MINUTE, SECOND} from '@earshot/contract/time';
import {Buffer} from 'buffer';
import {ID, createTestAir} from './testAir';

const roomOf = async (count, platform) => {
  const room = createTestAir();
  const advertisers = await Promise.all(
    Array.from({length: count}, () => room.addAdvertiser(platform)),
  );
  return {...room, advertisers};
};

const locked = phone => {
  phone.setOnScreen(false);
  return phone;
};

it('gives the same signal for the same seed', async () => {
  const listen = ({scan, addPhone}) => scan(addPhone(), 20 * SECOND);

  expect(await listen(await roomOf(1))).toEqual(await listen(await roomOf(1)));
});

// The shares are 1 − (1 − duty × 0.9 × e^(−2 × N × 4.5 × 0.000376))^4.5, where
// N counts the other apps too.
it.each([
  [20, 'lowLatency', 1],
  [20, 'balanced', 0.65],
  [20, 'lowPower', 0.32],
  [200, 'lowLatency', 0.92],
  [500, 'lowLatency', 0.49],
  [500, 'balanced', 0.15],
])(
  'among %d phones, lets a %s scan hear each in %d of its seconds',
  async (count, mode, share) => {
    const {scan, addPhone} = await roomOf(count);
    const seconds = 5000 / count;

    const adverts = await scan(addPhone(), seconds * SECOND, mode);

    const fromEarshot = adverts.filter(advert => !advert.isOverflow);
    expect(fromEarshot.length / 5000).toBeCloseTo(share, 1.4);
  },
);

it("adds another app's overflow advert for every ten phones", async () => {
  const {scan, addPhone} = await roomOf(30);

  const adverts = await scan(addPhone(), 10 * SECOND);

  const overflow = adverts.filter(advert => advert.isOverflow);
  expect(new Set(overflow.map(advert => advert.deviceId)).size).toBe(3);
});

it('carries nothing from one room to another', async () => {
  const {scan, addPhone, advertisers} = await roomOf(1);
  advertisers[0].walkTo('foyer');

  expect(await scan(addPhone(), 20 * SECOND)).toEqual([]);
});

describe("Android's five scan starts in 30 s, of which each call takes two", () => {
  const hearOnCall = async number => {
    const {scan, addPhone, addAdvertiser} = await roomOf(1);
    locked(await addAdvertiser('ios'));
    const phone = addPhone();
    for (let call = 1; call < number; call += 1) {
      await scan(phone, SECOND);
    }
    const adverts = await scan(phone, 20 * SECOND);
    return new Set(
      adverts.map(({isOverflow}) => (isOverflow ? 'overflow' : 'plain')),
    );
  };

  it.each([
    [2, ['plain', 'overflow']],
    [3, ['plain']],
    [4, []],
  ])('let call %d hear %j', async (number, kinds) => {
    expect(await hearOnCall(number)).toEqual(new Set(kinds));
  });
});

describe("a locked iPhone's advert", () => {
  it.each(['android', 'ios'])(
    'reaches %s on screen as overflow, with no id',
    async platform => {
      const {scan, addPhone, advertisers} = await roomOf(1, 'ios');
      advertisers.forEach(locked);

      const [advert] = await scan(addPhone(platform), 5 * SECOND);

      expect(advert).toMatchObject({isOverflow: true, localName: null});
    },
  );

  it.each([
    ['android', true],
    ['ios', false],
  ])('reaches a locked %s phone: %s', async (platform, isHeard) => {
    const {scan, addPhone, advertisers} = await roomOf(1, 'ios');
    advertisers.forEach(locked);

    const adverts = await scan(locked(addPhone(platform)), MINUTE);

    expect(adverts.length > 0).toBe(isHeard);
  });
});

describe("a locked iPhone's scan", () => {
  const scanLocked = async count => {
    const {scan, addPhone} = await roomOf(count);
    return scan(locked(addPhone('ios')), MINUTE);
  };

  it('hears each peer once', async () => {
    expect(await scanLocked(3)).toHaveLength(3);
  });

  it('hears a peer again in its next scan', async () => {
    const {scan, addPhone} = await roomOf(1);
    const iPhone = locked(addPhone('ios'));
    await scan(iPhone, MINUTE);

    expect(await scan(iPhone, MINUTE)).toHaveLength(1);
  });

  it('hears it 2 to 10 s late', async () => {
    const adverts = await scanLocked(50);

    const seconds = adverts.map(({heardAt}) => Math.round(heardAt / SECOND));
    expect([Math.min(...seconds), Math.max(...seconds)]).toEqual([2, 10]);
  });

  it("gets Android's first packet and not its scan response", async () => {
    const [{manufacturerData, serviceData}] = await scanLocked(1);

    expect({manufacturerData, serviceData}).toEqual({
      manufacturerData: Buffer.from(ID, 'base64'),
      serviceData: {},
    });
  });
});
