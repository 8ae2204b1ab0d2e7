import {conditions} from './conditions';
import {isDozing} from './dozing';
import {canReach, readSignal} from './signal';

const NO_READING = 127;

// Android gives a scan that starts too often nothing, and says nothing.
const isThrottled = ({clock}, device) => {
  const {max, within} = conditions.androidScanStarts;
  device.scanStarts = [
    ...device.scanStarts.filter(time => clock.now() - time < within),
    clock.now(),
  ];
  return device.platform === 'android' && device.scanStarts.length > max;
};

const withoutId = advert => ({...advert, serviceData: {}, localName: null});

// A backgrounded iPhone's advert has no id, and only an iPhone on screen sees it.
// Nor does it hear ids, which are in the scan responses that it does not ask for.
const advertAsSeen = (scanner, sender) => {
  const {advert} = sender;
  if (!advert?.id) {
    return advert;
  }
  if (isDozing(sender)) {
    const canSee = scanner.platform === 'ios' && scanner.isOnScreen;
    return canSee ? withoutId(advert) : null;
  }
  return isDozing(scanner) ? withoutId(advert) : advert;
};

// Reports what the device hears until the returned function is called.
const startScan = (air, device, {lowLatency, onAdvert}) => {
  const {chance, clock} = air;
  const isAndroid = device.platform === 'android';
  const life = isAndroid ? conditions.androidScanLife : Infinity;
  const deafFrom = isThrottled(air, device) ? 0 : clock.now() + life;
  const interval = lowLatency ? air.reportEvery : 2 * air.reportEvery;
  const reportedWhileDozing = new Set();
  let timer;

  const hear = sender => {
    const advert = advertAsSeen(device, sender);
    if (
      !advert ||
      !canReach(device, sender) ||
      chance.happens(conditions.advertLoss)
    ) {
      return;
    }
    const rssi = readSignal(chance, device, sender);
    if (rssi < conditions.quietestRssi) {
      return;
    }
    if (isDozing(device)) {
      if (reportedWhileDozing.has(sender.address)) {
        return;
      }
      reportedWhileDozing.add(sender.address);
      device.timers.wake();
    }
    const isMissing = !isAndroid && chance.happens(conditions.missingRssi);
    onAdvert({
      deviceId: sender.address,
      rssi: isMissing ? NO_READING : rssi,
      serviceUuids: advert.serviceUuids,
      serviceData: advert.serviceData,
      localName: advert.localName,
    });
  };

  const listen = () => {
    timer = clock.setTimeout(listen, interval);
    if (clock.now() >= deafFrom || (isAndroid && !device.isLocationOn)) {
      return;
    }
    for (const sender of air.devices) {
      if (sender !== device) {
        hear(sender);
      }
    }
  };

  timer = clock.setTimeout(listen, chance.wholeNumber(1, interval));
  return () => clock.clearTimeout(timer);
};

export {startScan};
