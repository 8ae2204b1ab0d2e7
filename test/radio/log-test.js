import {MINUTE} from '@earshot/contract/time';
import {twoPhonesChatting, twoPhonesMatched} from '../support/radioRoom';

const linesOf = person => person.phone.readLog().lines.map(({text}) => text);
const countsOf = person => person.phone.readLog().counts;

it('logs why an advert failed', async () => {
  const {ana} = await twoPhonesMatched({
    ana: {hardware: {canAdvertise: false}},
  });

  expect(linesOf(ana)).toContain(
    'Advertising failed: Error The phone cannot advertise',
  );
});

it('logs once why the scan keeps failing', async () => {
  const {room, ana} = await twoPhonesMatched();

  ana.phone.device.isLocationOn = false;
  await room.wait(2 * MINUTE);

  expect(linesOf(ana).filter(line => line.includes('scan'))).toEqual([
    expect.stringContaining('locationOff'),
  ]);
});

it('logs the steps of a meeting', async () => {
  const {ana} = await twoPhonesMatched();

  expect(linesOf(ana)).toEqual([
    'Bluetooth is on',
    'Scan mode: lowLatency',
    'On air',
    'Advertising started',
    'New match',
  ]);
});

it('gives only the first three failures of one cause a line', async () => {
  const {room, ana} = await twoPhonesMatched({
    ana: {hardware: {fixedRssi: -60}},
    ben: {hardware: {fixedRssi: -92}},
  });

  await room.wait(10 * MINUTE);

  expect(linesOf(ana).filter(line => line.includes('Not near'))).toHaveLength(
    3,
  );
});

it('counts the phones that it hears', async () => {
  const {ana} = await twoPhonesMatched();

  expect(countsOf(ana)['Phones heard']).toBe(1);
});

describe('after a dial to someone who has just left', () => {
  let ana;
  beforeAll(async () => {
    const pair = await twoPhonesChatting();
    ana = pair.ana;
    await pair.room.wait(2 * MINUTE);
    pair.ben.phone.setInRoom(false);
    await ana.send(pair.ben, 'Wait!');
    await pair.room.settle();
  });

  it('the log has the cause', () => {
    expect(linesOf(ana)).toContainEqual(
      expect.stringMatching(/^Dial failed.*timedOut The dial was abandoned/),
    );
  });

  it('the failure is counted by its cause', () => {
    expect(countsOf(ana)['Dial failed (timedOut)']).toBe(1);
  });

  it('every dial is counted', () => {
    expect(countsOf(ana).Dials).toBe(ana.phone.device.dials);
  });
});
