import {isPaired} from '../../matching/matchState';
import {RANGE} from '../constants';
import {EDDYSTONE_UUID} from '../uuids';
import {createAnchorWatch} from './anchorWatch';
import {readPhoneAdvert} from './ephemeralIds';
import {createPresence} from './presence';
import {createRoom} from './room';
import {createScanner} from './scanner';
import {createSightings} from './sightings';

// Wires up the half of the radio that listens: the scan, and what it tells of
// beacons (anchors), phones (sightings) and matches (presence).
const createDiscovery = ({
  central,
  clock,
  wallClock,
  crypto,
  log,
  matches,
  isOnAir,
  isIosBackground,
  onBluetoothEvent,
  onRangeChanged,
  onRoomChanged,
  onBeaconHeard,
  onError,
}) => {
  const sightings = createSightings({clock, crypto, log});
  const anchors = createAnchorWatch({crypto, clock, onHeard: onBeaconHeard});
  const room = createRoom({clock, matches, onChange: onRoomChanged});
  const presence = createPresence({
    clock,
    onChange: onRangeChanged,
    onLeave: (peerKey, silence) =>
      matches
        .change(peerKey, match => {
          match.lastInRange = wallClock.now() - silence;
        })
        .catch(onError),
  });
  let lastOverflowAt = -Infinity;

  const hearPhone = advert => {
    const sighting = sightings.hear(readPhoneAdvert(advert));
    // A backgrounded iPhone hears each phone once in a scan, which is no use to
    // the dwell rule. It keeps the readings that it took on screen.
    if (!isIosBackground()) {
      sightings.addReading(sighting, advert.rssi);
    }
    if (advert.isOverflow) {
      lastOverflowAt = sighting.lastSeen;
    }
    const peerKey = presence.ownerOf(sighting.id) ?? sighting.peerKey;
    if (isPaired(matches.get(peerKey))) {
      sightings.setPeerKey(sighting, peerKey);
      presence.hear(peerKey);
    }
  };

  const onAdvert = advert => {
    const beaconFrame = advert.serviceData[EDDYSTONE_UUID];
    if (beaconFrame) {
      anchors.hear(beaconFrame);
    } else if (isOnAir()) {
      hearPhone(advert);
    }
    onBluetoothEvent();
  };

  const scanner = createScanner({central, clock, log, onAdvert});

  // The sightings that can be dialled: those heard when we last could have heard
  // them. A backgrounded iPhone hears an Android phone once in each scan, and a
  // locked iPhone never.
  const heardNow = () => {
    const now = clock.now();
    const listenedAt = isIosBackground()
      ? {android: scanner.startedAt(), iphone: lastOverflowAt}
      : {android: now, iphone: now};
    return sightings
      .all()
      .filter(({isGone, isOtherApp, isIphone, lastSeen}) => {
        const silence =
          (isIphone ? listenedAt.iphone : listenedAt.android) - lastSeen;
        return !isGone && !isOtherApp && silence <= RANGE.heardFor;
      });
  };

  return {anchors, presence, room, scanner, sightings, heardNow};
};

export {createDiscovery};
