import {MINUTE} from '@earshot/contract/time';
import {createVirtualClock} from '../../dev/standIns/virtualClock';
import {createSightings} from '../../src/radio/discovery/sightings';
import {createLog} from '../../src/utils/log';
import {createTestCrypto} from '../support/testCrypto';

let clock, sightings;
beforeEach(() => {
  clock = createVirtualClock(0);
  sightings = createSightings({
    clock,
    crypto: createTestCrypto(),
    log: createLog({clock}),
  });
});

const hear = (deviceId, id = null) =>
  sightings.hear({deviceId, id, isIphone: true, rssi: -60});

const meetBen = () =>
  sightings.identify({deviceId: 'here', id: 'first-id', peerKey: 'ben'});

it('knows who is at an address after its advert has lost the id', () => {
  meetBen();

  expect(hear('here')).toMatchObject({id: 'first-id', peerKey: 'ben'});
});

it('forgets who is at an address that shows a new id', () => {
  meetBen();

  expect(hear('here', 'other-id').peerKey).toBeNull();
});

it('keeps nothing of a phone a quarter hour after it has gone', () => {
  meetBen();

  clock.jump(15 * MINUTE + 1);
  sightings.dropLapsed();

  expect([sightings.all(), sightings.ofPeer('ben')]).toEqual([[], undefined]);
});

it('keeps at most 5,000 addresses', () => {
  for (let number = 0; number <= 5000; number += 1) {
    hear(`address-${number}`);
  }

  expect(sightings.all()).toHaveLength(5000);
});
