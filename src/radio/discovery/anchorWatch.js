import {createEventFinder, isOnNow, readBeacon} from '../../matching/anchors';
import {ANCHORS} from '../constants';

// The beacons heard lately, and the events behind them. One that belongs to no
// known event is kept too, since an unlock or a fresh list may yet explain it.
const createAnchorWatch = ({crypto, clock, onHeard}) => {
  const beacons = new Map();
  let knownEvents = null;
  let findEvent = () => null;

  const hear = frame => {
    const heard = readBeacon(frame);
    if (!heard) {
      return;
    }
    const name = heard.namespace + heard.beaconId;
    const beacon = beacons.get(name) ?? {
      ...heard,
      event: findEvent(heard),
      reportedAt: -Infinity,
    };
    if (beacon.event || beacons.size < ANCHORS.maxBeacons) {
      beacons.set(name, beacon);
    }
    beacon.heardAt = clock.now();
    if (beacon.heardAt - beacon.reportedAt >= ANCHORS.reportEvery) {
      beacon.reportedAt = beacon.heardAt;
      onHeard(heard);
    }
  };

  const learnEvents = events => {
    if (events !== knownEvents) {
      knownEvents = events;
      findEvent = createEventFinder(crypto.hmac, events);
      beacons.forEach(beacon => {
        beacon.event = findEvent(beacon);
      });
    }
  };

  const dropLapsed = () =>
    beacons.forEach(({heardAt}, name) => {
      if (clock.now() - heardAt > ANCHORS.heardFor) {
        beacons.delete(name);
      }
    });

  // Each event once, with one of its anchors, lowest event ID first.
  const eventsOnAt = time => {
    const events = new Map();
    beacons.forEach(({event, beaconId}) => {
      if (event && isOnNow(event, time)) {
        events.set(event.eventId, {...event, beaconId});
      }
    });
    return [...events.keys()].sort().map(eventId => events.get(eventId));
  };

  return {hear, learnEvents, dropLapsed, eventsOnAt};
};

export {createAnchorWatch};
