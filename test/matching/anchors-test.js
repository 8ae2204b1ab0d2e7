import {anchorNamespace} from '@earshot/contract/anchor';
import {createEventFinder} from '../../src/matching/anchors';
import {createAnchorWatch} from '../../src/radio/discovery/anchorWatch';
import {createTestCrypto} from '../support/testCrypto';

const {hmac} = createTestCrypto();

const hex = (number, bytes) => number.toString(16).padStart(2 * bytes, '0');
const publicEvent = (number, beaconId = hex(number, 6)) => ({
  eventId: `event ${number}`,
  eventKey: hex(number, 16),
  beaconIds: [beaconId],
});
const anchorOf = ({eventKey, beaconIds: [beaconId]}) => ({
  beaconId,
  namespace: anchorNamespace(hmac, eventKey, beaconId),
});
const frameOf = ({namespace, beaconId}) =>
  Buffer.from(`0000${namespace}${beaconId}`, 'hex');

const publicEvents = Array.from({length: 5000}, (_, number) =>
  publicEvent(number),
);

it('finds the real owner of a beacon ID that another event registered first', () => {
  const [squatter, owner] = [1, 2].map(number =>
    publicEvent(number, 'a1b2c3d4e5f6'),
  );
  const findEvent = createEventFinder(hmac, {
    publicEvents: [squatter, owner],
    unlockedEvents: [],
  });

  expect(findEvent(anchorOf(owner)).eventId).toBe(owner.eventId);
});

it('knows that an unlocked event is public before the list has come', () => {
  const {beaconIds: _, ...unlocked} = {...publicEvents[0], isPrivate: false};
  const findEvent = createEventFinder(hmac, {
    publicEvents: [],
    unlockedEvents: [unlocked],
  });

  expect(findEvent(anchorOf(publicEvents[0])).isPublic).toBe(true);
});

it('tries one key among 5,000 events, however often it hears 200 foreign beacons', () => {
  const countedHmac = jest.fn(hmac);
  const watch = createAnchorWatch({
    crypto: {hmac: countedHmac},
    clock: {now: () => 0},
    onHeard: () => {},
  });
  const foreign = Array.from({length: 200}, (_, number) => ({
    namespace: hex(7, 10),
    beaconId: hex(9000 + number, 6),
  }));
  const frames = [...foreign, anchorOf(publicEvents[4321])].map(frameOf);
  watch.learnEvents({publicEvents, unlockedEvents: []});

  [...frames, ...frames, ...frames].forEach(watch.hear);

  expect(countedHmac).toHaveBeenCalledTimes(1);
});
