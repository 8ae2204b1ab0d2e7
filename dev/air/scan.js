import {SECOND} from '@earshot/contract/time';
import {advertAsSeen, chanceOfHearing, isIosBackground} from './adverts';
import {conditions} from './conditions';
import {canReach, readSignal} from './signal';

const NO_READING = 127;

// Counts one start, and gives the time at which that scan goes deaf. Android
// gives a scan that starts too often nothing, and says nothing.
const countStart = (device, now) => {
  const {max, within} = conditions.androidScanStarts;
  const recent = device.scanStarts.filter(time => now - time < within);
  device.scanStarts = [...recent, now];
  if (device.platform === 'ios') {
    return Infinity;
  }
  return recent.length < max ? now + conditions.androidScanLife : now;
};

// Tells the device's `onAdvert` of each sender that it hears, at most once a
// second, until the returned function is called.
const startScan = (air, device, mode) => {
  const {chance, clock} = air;
  const isAndroid = device.platform === 'android';
  // iOS has no scan modes.
  const duty = conditions.scanDuty[isAndroid ? mode : 'lowLatency'];
  const deafAt = countStart(device, clock.now());
  // Android hears the overflow area through a second scan.
  const deafToOverflowAt = isAndroid ? countStart(device, clock.now()) : deafAt;
  const heardInBackground = new Set();
  let isRunning = true;

  const report = (deviceId, advert, rssi) => {
    if (!isRunning) {
      return;
    }
    const isMissing = !isAndroid && chance.happens(conditions.missingRssi);
    device.timers.wake();
    device.onAdvert({
      deviceId,
      rssi: isMissing ? NO_READING : rssi,
      serviceUuids: advert.serviceUuids,
      serviceData: advert.serviceData,
      localName: advert.localName,
      manufacturerData: advert.manufacturerData,
      isOverflow: advert.isOverflow,
    });
  };

  const reportOnceAndLate = (deviceId, advert, rssi) => {
    const {from, to} = conditions.iosBackgroundScanDelay;
    heardInBackground.add(deviceId);
    clock.setTimeout(
      () => report(deviceId, advert, rssi),
      chance.wholeNumber(from, to),
    );
  };

  const hearRoom = () => {
    const now = clock.now();
    const isInBackground = isIosBackground(device);
    const senders = air.devices.filter(
      sender => sender.advert && canReach(device, sender),
    );
    const hearingChance = chanceOfHearing(
      senders.length,
      device.isOnScreen ? duty.onScreen : duty.offScreen,
    );
    const deliver = isInBackground ? reportOnceAndLate : report;

    for (const sender of senders) {
      const advert = sender !== device && advertAsSeen(device, sender);
      const isListenedFor =
        advert &&
        now < (advert.isOverflow ? deafToOverflowAt : deafAt) &&
        !(isInBackground && heardInBackground.has(sender.address));
      if (isListenedFor && chance.happens(hearingChance)) {
        const rssi = readSignal(chance, device, sender);
        if (rssi >= conditions.quietestRssi) {
          deliver(sender.address, advert, rssi);
        }
      }
    }
  };

  const listen = () => {
    if (!isRunning) {
      return;
    }
    clock.setTimeout(listen, SECOND);
    if (!isAndroid || device.isLocationOn) {
      hearRoom();
    }
  };

  clock.setTimeout(listen, chance.wholeNumber(1, SECOND));
  return () => {
    isRunning = false;
  };
};

export {startScan};
