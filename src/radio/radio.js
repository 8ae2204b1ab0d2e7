import {giveUpOverdue, overdueItems} from '../chat/outbox';
import {needsRadioUntil} from '../matching/matchState';
import {assembleRadio} from './assembly';
import {TICK} from './constants';
import {followMatchChanges} from './matchChanges';
import {buildCard, isSameCard} from './ownCard';

// One account's radio. It stays silent until `configure` has told it how things
// stand, and tells `listener` what happens. See docs/architecture.md.
const openRadio = async ({
  services,
  records,
  identity,
  matches,
  listener,
  chooseDial,
}) => {
  const {central, clock, platform} = services;
  let settings = null;
  let card = null;
  let bluetooth = 'unknown';
  let isOnAir = false;
  let stopWatchingBluetooth = null;
  let reportedStatus = null;
  let timer = null;

  const radio = await assembleRadio(
    {services, records, identity, matches, listener, chooseDial},
    {
      card: () => card,
      contact: () => ({
        email: settings.profile.contactEmail,
        phone: settings.profile.contactPhone,
      }),
      isOnAir: () => isOnAir,
      // A backgrounded iPhone shows no id, and runs only when Bluetooth wakes it.
      isDozing: () => platform === 'ios' && !settings.isOnScreen,
    },
  );
  const {advertiser, anchors, dialler, ownIds} = radio;
  const {presence, scanner, sightings, switchboard} = radio;

  const expire = now => {
    anchors.dropLapsed();
    sightings.dropLapsed();
    presence.dropLost();
    switchboard.sweep();
    const hasOverdue = match => overdueItems(match, now).length > 0;
    for (const {peerKey} of matches.all().filter(hasOverdue)) {
      matches
        .change(peerKey, match => giveUpOverdue(match, now))
        // Nothing is lost if this write fails, and the next tick tries again.
        .catch(() => {});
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
    if (ownIds.wasCalled()) {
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
    switchboard.dropAll();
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
    const now = clock.now();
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
    reportStatus({
      bluetooth,
      needsBackground,
      scanError: scanner.error(),
      cannotAdvertise: advertiser.hasFailed(),
      eventNames: seenEvents.map(event => event.name),
    });
  };

  const configure = next => {
    settings = next;
    anchors.learnEvents(settings.knownEvents);
    // On iOS the first use of Bluetooth raises the permission prompt.
    if (settings.isPermitted && !stopWatchingBluetooth) {
      stopWatchingBluetooth = central.watchState(state => {
        bluetooth = state;
        tick();
      });
    }
    tick();
  };

  // Resolves once the changes under way are stored.
  const close = async () => {
    clock.clearTimeout(timer);
    stopWatchingBluetooth?.();
    scanner.update(null);
    goOffAir();
    await matches.settle();
  };

  followMatchChanges(radio);
  return {configure, close};
};

export {openRadio};
