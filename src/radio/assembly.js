import {RANGE} from './constants';
import {createDialler} from './dialling/dialler';
import {createAdvertiser} from './discovery/advertiser';
import {createAnchorWatch} from './discovery/anchorWatch';
import {idInAdvert, openOwnIds} from './discovery/ephemeralIds';
import {createPresence} from './discovery/presence';
import {createScanner} from './discovery/scanner';
import {createSightings} from './discovery/sightings';
import {createAnswering} from './link/answering';
import {createSwitchboard} from './link/switchboard';
import {runCall} from './protocol/call';
import {createReferrer} from './protocol/referrals';
import {createSteadyClock} from './steadyClock';
import {EDDYSTONE_UUID, SERVICE_UUID} from './uuids';

// These three fill in `radio`, the object that the protocol's functions take.

const addMemory = async radio => {
  const {clock, steadyClock, crypto, records, matches, listener} = radio;

  const presence = createPresence({
    clock: steadyClock,
    onChange: listener.rangeChanged,
    onLeave: (peerKey, silence) =>
      matches
        .change(peerKey, match => {
          match.lastInRange = clock.now() - silence;
        })
        .catch(listener.failed),
  });

  const follow = ({peerKey, peerIds, isBlocked}) =>
    isBlocked ? presence.forget(peerKey) : presence.learnIds(peerKey, peerIds);

  matches.subscribe({
    onChange: ({match}) => follow(match),
    onRemove: presence.forget,
  });
  matches.all().forEach(follow);

  radio.presence = presence;
  radio.ownIds = await openOwnIds({
    records,
    crypto,
    clock,
    onError: listener.failed,
  });
};

const addListening = radio => {
  const {central, crypto, listener, presence, steadyClock: clock} = radio;
  const sightings = createSightings({clock, crypto});
  const anchors = createAnchorWatch({
    crypto,
    clock,
    onHeard: listener.beaconHeard,
  });

  // A dozing iPhone may get an advert without the scan response that holds the id.
  const standInId = ({deviceId, serviceUuids}) =>
    radio.isDozing() && serviceUuids.includes(SERVICE_UUID)
      ? sightings.idAt(deviceId)
      : null;

  const hearPhone = advert => {
    const id = idInAdvert(advert) ?? standInId(advert);
    if (id && radio.isOnAir()) {
      sightings.hear(id, advert);
      presence.hearId(id);
    }
  };

  const onAdvert = advert => {
    const beaconFrame = advert.serviceData[EDDYSTONE_UUID];
    return beaconFrame ? anchors.hear(beaconFrame) : hearPhone(advert);
  };

  radio.sightings = sightings;
  radio.anchors = anchors;
  radio.scanner = createScanner({central, clock, onAdvert});
  // A dozing iPhone hears each peer once in a scan.
  radio.heardNow = () =>
    sightings.heardSince(
      radio.isDozing()
        ? radio.scanner.startedAt()
        : clock.now() - RANGE.diallableFor,
    );
};

const addCalling = (radio, chooseDial) => {
  const {peripheral, isOnAir, steadyClock: clock} = radio;
  const switchboard = createSwitchboard({
    clock,
    runCall: call => runCall(radio, call),
    onCallEnded: () => radio.dialler.dialNext(),
  });
  const listeners = createAnswering({peripheral, switchboard, isOnAir});

  radio.switchboard = switchboard;
  radio.advertiser = createAdvertiser({peripheral, clock, listeners});
  radio.dialler = createDialler(radio, chooseDial);
  radio.refer = createReferrer(clock);
  // No one can dial this phone, so it has to do all the dialling.
  radio.isUnseen = () => radio.isDozing() || radio.advertiser.hasFailed();
};

const assembleRadio = async (
  {services, records, identity, matches, listener, chooseDial},
  situation,
) => {
  const {central, peripheral, crypto, clock} = services;
  const steadyClock = createSteadyClock(clock);
  const radio = {
    central,
    peripheral,
    crypto,
    clock,
    steadyClock,
    records,
    identity,
    matches,
    listener,
    ...situation,
  };
  await addMemory(radio);
  addListening(radio);
  addCalling(radio, chooseDial);
  return radio;
};

export {assembleRadio};
