import {MINUTE, SECOND} from '@earshot/contract/time';
import {createTestAir} from './testAir';

describe('2,000 dials', () => {
  const DIALS = 2000;
  const links = [];
  const shareOfLinks = test => links.filter(test).length / links.length;

  beforeAll(async () => {
    const {addPhone, addAdvertiser, dialOnce} = createTestAir();
    const dialler = addPhone();
    const {device} = await addAdvertiser();
    for (let count = 0; count < DIALS; count += 1) {
      const outcome = await dialOnce(dialler, device.address);
      if (!outcome.code) {
        links.push(outcome);
      }
    }
  });

  it('fail one time in ten', () => {
    expect(links.length / DIALS).toBeCloseTo(0.9, 1.4);
  });

  it('take a second to set up, however fast they connect', () => {
    const quickest = Math.min(...links.map(({time}) => time));

    expect(quickest / SECOND).toBeCloseTo(1, 1);
  });

  it.each([
    [1, 0.58],
    [2, 0.89],
    [3, 0.96],
  ])('connect within %d s in a share of %d', (seconds, share) => {
    const isInTime = ({time}) => time - SECOND < seconds * SECOND;

    expect(shareOfLinks(isInTime)).toBeCloseTo(share, 1.2);
  });

  it.each([
    [20, 0.1],
    [182, 0.4],
    [512, 0.5],
  ])('carry %d bytes at a time in a share of %d', (bytes, share) => {
    const carriesThat = ({maxPayload}) => maxPayload === bytes;

    expect(shareOfLinks(carriesThat)).toBeCloseTo(share, 1.2);
  });
});

describe("an iPhone's address", () => {
  it('stays when its id changes', async () => {
    const iPhone = await createTestAir().addAdvertiser('ios');
    const {address} = iPhone.device;

    await iPhone.services.peripheral.advertise('BBBBBBBB');

    expect(iPhone.device.address).toBe(address);
  });

  it('changes four times an hour', async () => {
    const {clock, addPhone} = createTestAir();
    const {device} = addPhone('ios');
    const addresses = new Set([device.address]);

    for (let minute = 0; minute < 60; minute += 1) {
      await clock.advance(MINUTE);
      addresses.add(device.address);
    }

    expect(addresses.size).toBe(5);
  });

  it('can be dialled after the phone is locked', async () => {
    const {addPhone, addAdvertiser, dial} = createTestAir();
    const iPhone = await addAdvertiser('ios');
    iPhone.setOnScreen(false);

    expect(await dial(addPhone(), iPhone.device.address)).toHaveProperty(
      'maxPayload',
    );
  });

  it('leaves a dial hanging once it has changed', async () => {
    const {clock, addPhone, addAdvertiser, dial} = createTestAir();
    const {address} = (await addAdvertiser('ios')).device;
    await clock.advance(15 * MINUTE);

    expect(await dial(addPhone(), address)).toBeNull();
  });
});

it.each([
  ['ios', true],
  ['android', false],
])(
  'lets an iPhone know a dialler on %s by its advertised address: %s',
  async (platform, isSame) => {
    const {addAdvertiser, dial} = createTestAir();
    let centralId;
    const answerer = await addAdvertiser('ios', {
      onSubscribe: id => (centralId = id),
    });
    const dialler = await addAdvertiser(platform);

    await dial(dialler, answerer.device.address);

    expect(centralId === dialler.device.address).toBe(isSame);
  },
);

it("finds no service behind another app's overflow advert", async () => {
  const {air, addPhone, dial} = createTestAir();

  expect(await dial(addPhone(), air.addOtherApp().address)).toEqual({
    code: 'serviceMissing',
  });
});
