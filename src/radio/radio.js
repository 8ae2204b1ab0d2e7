import {giveUpOverdue, overdueItems} from '../chat/outbox';
import {needsRadioUntil} from '../matching/matchState';
import {createConnections} from './connections';
import {TICK} from './constants';
import {createDiscovery} from './discovery/discovery';
import {openOwnIds} from './discovery/ownIds';
import {createRoomReporter} from './discovery/room';
import {followMatchChanges} from './matchChanges';
import {createMonotonicClock} from './monotonicClock';
import {buildCard, isSameCard} from './ownCard';

// One account's radio. It stays silent until `configure` has given it the
// settings, and tells `listener` what happens. See docs/architecture.md.
const openRadio = async ({
  services: {central, peripheral, crypto, clock: wallClock, log, platform},
  records,
  identity,
  matches,
  listener,
  chooseDial,
}) => {
  let settings = null;
  let card = null;
  let bluetooth = 'unknown';
  let isOnAir = false;
  let stopWatchingBluetooth = null;
  let reportedStatus = null;
  let timer = null;

  // Time-outs run on `clock`. Times that are stored come from `wallClock`.
  const clock = createMonotonicClock(wallClock);
  const isIosBackground = () => platform === 'ios' && !settings.isOnScreen;

  const ownIds = await openOwnIds({
    records,
    crypto,
    wallClock,
    onError: listener.failed,
  });
  const {anchors, presence, scanner, sightings, heardNow} = createDiscovery({
    central,
    clock,
    wallClock,
    crypto,
    log,
    matches,
    isOnAir: () => isOnAir,
    isIosBackground,
    onRangeChanged: listener.rangeChanged,
    onBeaconHeard: listener.beaconHeard,
    onError: listener.failed,
  });
  const {advertiser, delivery, dialler, pool} = createConnections({
    central,
    peripheral,
    clock,
    wallClock,
    crypto,
    log,
    identity,
    matches,
    ownIds,
    presence,
    sightings,
    heardNow,
    chooseDial,
    ownCard: () => card,
    ownContact: () => ({
      email: settings.profile.contactEmail,
      phone: settings.profile.contactPhone,
    }),
    isOnAir: () => isOnAir,
    isIosBackground,
    onPairCounted: listener.pairCounted,
    onError: listener.failed,
  });
  const reportRoom = createRoomReporter({
    isBlocked: matches.isBlocked,
    onChange: listener.roomChanged,
  });
  followMatchChanges({
    matches,
    delivery,
    dialler,
    ownIds,
    pool,
    presence,
    sightings,
  });

  const expire = now => {
    anchors.dropLapsed();
    sightings.dropLapsed();
    presence.dropLost();
    pool.endOverdue();
    delivery.freeASlot();
    const hasOverdue = match => overdueItems(match, now).length > 0;
    for (const {peerKey} of matches.all().filter(hasOverdue)) {
      matches
        .change(peerKey, match => giveUpOverdue(match, now))
        // Nothing is lost, and the next tick tries again.
        .catch(error => log.error('Expiring queued items failed', error));
    }
  };

  const updateCard = next => {
    if (card && isSameCard(card, next)) {
      return;
    }
    card = next;
    sightings.forgetMeetings();
    // A new id makes everyone meet us afresh. One that no one has met yet can
    // stay, so hearing the anchor on the way in does not restart our dwell.
    if (ownIds.wasUsedOnLink()) {
      ownIds.retireCurrent();
    }
  };

  const stayOnAir = () => {
    isOnAir = true;
    advertiser.update(ownIds.current());
    dialler.dialNext();
  };

  const goOffAir = () => {
    isOnAir = false;
    advertiser.update(null);
    dialler.stop();
    pool.dropAll();
    presence.dropAll();
    sightings.clear();
    ownIds.retireCurrent();
  };

  const reportStatus = status => {
    if (JSON.stringify(status) !== JSON.stringify(reportedStatus)) {
      reportedStatus = status;
      listener.statusChanged(status);
    }
  };

  // Brings everything in line with the settings and the time.
  const tick = () => {
    const {isPermitted, isStealth, isOnScreen} = settings;
    const now = wallClock.now();
    expire(now);
    const seenEvents = anchors.eventsOnAt(now);
    updateCard(buildCard(settings, seenEvents, now));

    const hasWork =
      card.tags.length > 0 ||
      matches.all().some(match => now < needsRadioUntil(match));
    const needsBackground = isPermitted && !isStealth && hasWork;
    const isAwake = isOnScreen || needsBackground;
    const canListen = isAwake && isPermitted && bluetooth === 'on';

    const scanMode = isOnScreen ? 'screen' : 'background';
    scanner.update(canListen ? scanMode : null);
    if (canListen && !isStealth) {
      stayOnAir();
    } else {
      goOffAir();
    }

    clock.clearTimeout(timer);
    timer = isAwake ? clock.setTimeout(tick, TICK) : null;
    reportRoom(heardNow());
    reportStatus({
      bluetooth,
      needsBackground,
      scanError: scanner.error(),
      cannotAdvertise: advertiser.hasFailed(),
      eventIds: seenEvents.map(event => event.eventId),
      eventNames: seenEvents.map(event => event.name),
    });
  };

  const configure = next => {
    settings = next;
    anchors.learnEvents(settings.knownEvents);
    // On iOS the first use of Bluetooth raises the permission prompt.
    if (settings.isPermitted && !stopWatchingBluetooth) {
      stopWatchingBluetooth = central.watchState(state => {
        log.info(`Bluetooth is ${state}`);
        bluetooth = state;
        tick();
      });
    }
    tick();
  };

  const close = () => {
    clock.clearTimeout(timer);
    stopWatchingBluetooth?.();
    scanner.update(null);
    goOffAir();
  };

  return {configure, close};
};

export {openRadio};
