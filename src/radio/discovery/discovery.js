import {RANGE} from '../constants';
import {EDDYSTONE_UUID, SERVICE_UUID} from '../uuids';
import {createAnchorWatch} from './anchorWatch';
import {idInAdvert} from './ephemeralIds';
import {createPresence} from './presence';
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
  onRangeChanged,
  onBeaconHeard,
  onError,
}) => {
  const sightings = createSightings({clock, crypto, log});
  const anchors = createAnchorWatch({crypto, clock, onHeard: onBeaconHeard});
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

  // A backgrounded iPhone may get an advert without the scan response that holds the id.
  const standInId = ({deviceId, serviceUuids}) =>
    isIosBackground() && serviceUuids.includes(SERVICE_UUID)
      ? sightings.idAt(deviceId)
      : null;

  const hearPhone = advert => {
    const id = idInAdvert(advert) ?? standInId(advert);
    if (id && isOnAir()) {
      sightings.hear(id, advert);
      presence.hearId(id);
    }
  };

  const onAdvert = advert => {
    const beaconFrame = advert.serviceData[EDDYSTONE_UUID];
    return beaconFrame ? anchors.hear(beaconFrame) : hearPhone(advert);
  };

  const scanner = createScanner({central, clock, log, onAdvert});

  // A backgrounded iPhone hears each peer once in a scan.
  const heardNow = () =>
    sightings.heardSince(
      isIosBackground()
        ? scanner.startedAt()
        : clock.now() - RANGE.diallableFor,
    );

  return {anchors, presence, scanner, sightings, heardNow};
};

export {createDiscovery};
