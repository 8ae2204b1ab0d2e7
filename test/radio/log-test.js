import {MINUTE} from '@earshot/contract/time';
import {createFailureLog} from '../../src/radio/failureLog';
import {createLog} from '../../src/utils/log';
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

it('gives only the first three failures of one cause a line', () => {
  const log = createLog({clock: {now: () => 0}});
  const logFailure = createFailureLog(log);

  for (let count = 0; count < 10; count += 1) {
    logFailure('Dial failed', new Error('GATT 133'));
  }

  expect(log.read().lines).toHaveLength(3);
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
    expect(countsOf(ana)['Dial failed (timedOut)']).toBeGreaterThan(0);
  });

  it('every dial is counted', () => {
    expect(countsOf(ana).Dials).toBe(ana.phone.device.dials);
  });
});
