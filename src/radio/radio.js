import {giveUpOverdue, overdueItems} from '../chat/outbox';
import {needsRadioUntil} from '../matching/matchState';
import {createConnections} from './connections';
import {createDiscovery} from './discovery/discovery';
import {openOwnIds} from './discovery/ownIds';
import {chooseScanMode} from './discovery/scanner';
import {followMatchChanges} from './matchChanges';
import {createMonotonicClock} from './monotonicClock';
import {buildCard, isSameCard} from './ownCard';
import {likelyMatches} from './protocol/referrals';
import {createTicker} from './ticker';

// One account's radio. It stays silent until `configure` has given it the
// settings, and tells `listener` what happens. See docs/architecture.md.
const openRadio = async ({
  services: {
    central,
    peripheral,
    crypto,
    clock: wallClock,
    log,
    platform,
    wakeLock,
  },
  records,
  identity,
  matches,
  listener,
  chooseDial,
}) => {
  let settings = null;
  let card = null;
  let cardChangedAt = null;
  let bluetooth = 'unknown';
  let isOnAir = false;
  // From the first `configure` until `close`.
  let isRunning = false;
  let stopWatchingBluetooth = null;
  let reportedStatus = null;

  // Time-outs run on `clock`. Times that are stored come from `wallClock`.
  const clock = createMonotonicClock(wallClock);
  const ticker = createTicker({clock, wakeLock, onTick: () => tick()});
  const isIos = platform === 'ios';
  const isIosBackground = () => isIos && !settings.isOnScreen;

  const ownIds = await openOwnIds({
    records,
    matches,
    crypto,
    wallClock,
    onError: listener.failed,
  });
  const {anchors, presence, room, scanner, sightings, heardNow} =
    createDiscovery({
      central,
      clock,
      wallClock,
      crypto,
      log,
      matches,
      isOnAir: () => isOnAir,
      isIosBackground,
      onBluetoothEvent: ticker.runIfOverdue,
      onRangeChanged: listener.rangeChanged,
      onRoomChanged: listener.roomChanged,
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
    isIos,
    onBluetoothEvent: ticker.runIfOverdue,
    onPairCounted: listener.pairCounted,
    onError: listener.failed,
  });
  followMatchChanges({
    log,
    matches,
    delivery,
    ownIds,
    pool,
    presence,
    room,
    sightings,
    // At once, since Android starts our service only while the app is on screen.
    onNewItem: () => isRunning && tick(),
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
    cardChangedAt = clock.now();
    sightings.forgetMeetings();
    // We already know who will match the new card, as well as any referral could.
    likelyMatches(card, heardNow()).forEach(sightings.markReferred);
    dialler.renewBurst();
    // A new id makes everyone meet us afresh. One that no one has met yet can
    // stay, so hearing the anchor on the way in does not restart our dwell.
    if (ownIds.wasUsedOnLink()) {
      ownIds.retireCurrent();
    }
  };

  const setIsOnAir = next => {
    if (next !== isOnAir) {
      isOnAir = next;
      log.info(next ? 'On air' : 'Off air');
    }
  };

  const stayOnAir = () => {
    setIsOnAir(true);
    advertiser.update(ownIds.current());
    dialler.dialNext();
  };

  const goOffAir = () => {
    setIsOnAir(false);
    advertiser.update(null);
    dialler.stop();
    dialler.renewBurst();
    pool.dropAll();
    presence.dropAll();
    sightings.clear();
    room.clear();
    // Other time off air uses up no id.
    if (settings?.isStealth) {
      ownIds.retireCurrent();
    }
  };

  // iOS has no alarms, and ends its kind of wake lock by itself.
  const backgroundWakeMode = () =>
    isIos || dialler.isDialling() || pool.sessions().length > 0
      ? 'lock'
      : 'alarm';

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

    // The room is reported, and sets the scan mode, only while on screen.
    const heard = isOnScreen ? heardNow() : [];
    const scanMode = chooseScanMode({
      isOnScreen,
      heardCount: heard.length,
      cardAge: clock.now() - cardChangedAt,
    });
    scanner.update(canListen ? scanMode : null);
    room.update(heard);
    if (canListen && !isStealth) {
      stayOnAir();
    } else {
      goOffAir();
    }

    if (isAwake) {
      ticker.scheduleNext(isOnScreen ? 'none' : backgroundWakeMode());
    } else {
      ticker.stop();
    }
    reportStatus({
      bluetooth,
      needsBackground,
      scanError: scanner.error(),
      cannotAdvertise: advertiser.hasFailed(),
      eventIds: seenEvents.map(event => event.eventId),
    });
  };

  const configure = next => {
    settings = next;
    isRunning = true;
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
    isRunning = false;
    ticker.stop();
    stopWatchingBluetooth?.();
    scanner.update(null);
    goOffAir();
  };

  return {configure, close};
};

export {openRadio};
