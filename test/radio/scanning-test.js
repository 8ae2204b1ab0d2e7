import {HOUR, SECOND} from '@earshot/contract/time';
import {
  createRadioRoom,
  twoPhones,
  twoPhonesChatting,
  twoPhonesMatched,
} from '../support/radioRoom';

it('reports at once that Bluetooth was switched off', async () => {
  const {ana} = await twoPhonesMatched();

  ana.phone.setBluetooth(false);

  expect(ana.status.bluetooth).toBe('off');
});

it('shows nothing as delivered while Bluetooth is off', async () => {
  const {room, ana, ben} = await twoPhonesChatting();
  ana.phone.setBluetooth(false);

  await ana.send(ben, 'Hello');
  await room.settle();

  expect(await ana.statesWith(ben)).toEqual(['queued']);
});

it.each([
  ['Bluetooth', ({phone}, isOn) => phone.setBluetooth(isOn)],
  ['Location', ({phone}, isOn) => (phone.device.isLocationOn = isOn)],
])(
  'starts scanning when %s is switched on after launch',
  async (_, setSwitch) => {
    // Ben cannot hear Ana, so only her own scan can make the match.
    const {room, ana, ben} = await twoPhones({
      ana: {hardware: {canAdvertise: false}},
    });
    setSwitch(ana, false);
    await room.settle();

    setSwitch(ana, true);
    await room.settle();

    expect(ana.hasInRange(ben)).toBe(true);
  },
);

it('notices within a minute that Location was switched off', async () => {
  const {room, ana} = await twoPhonesMatched();

  ana.phone.device.isLocationOn = false;
  await room.settle();

  expect(ana.status.scanError).toBe('locationOff');
});

it('still finds people when it has scanned for an hour', async () => {
  const {room, ana} = await twoPhones({
    ana: {hardware: {canAdvertise: false}},
    ben: {tags: []},
  });
  await room.wait(HOUR);

  const cy = await room.add('Cy');
  await room.wait(30 * SECOND);

  expect(ana.hasInRange(cy)).toBe(true);
});

it("keeps within Android's limit on scan starts however often the app is opened", async () => {
  const room = createRadioRoom();
  const ana = await room.add('Ana');

  for (let flips = 0; flips < 40; flips += 1) {
    ana.setOnScreen(flips % 2 === 1);
    await room.wait(SECOND);
  }

  expect(ana.phone.device.scanStarts.length).toBeLessThanOrEqual(5);
});

it('touches no radio without the permission', async () => {
  const room = createRadioRoom();
  const ana = await room.add('Ana');
  ana.configure({isPermitted: false});

  await room.settle();

  expect(ana.phone.device).toMatchObject({scanStarts: [], advert: null});
});
