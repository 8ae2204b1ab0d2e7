import {SECOND} from '@earshot/contract/time';
import {createAir} from '../../dev/air/air';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {createVirtualClock} from '../../dev/standIns/virtualClock';

const ID = 'Ab-d_fGh';
const LONGEST_DIAL = 7 * SECOND;

const ignore = () => {};
const LISTENERS = {
  onSubscribe: ignore,
  onUnsubscribe: ignore,
  onBytes: ignore,
  onClose: ignore,
};

// Simulated phones with no app on them, driven through their services.
const createTestAir = options => {
  const clock = createVirtualClock(0);
  const air = createAir({clock, seed: 1, ...options});

  const addPhone = (platform = 'android') => {
    const phone = createSimulatedPhone({air, clock, platform});
    return {...phone, services: phone.launch()};
  };

  const addAdvertiser = async (platform, listeners) => {
    const phone = addPhone(platform);
    await phone.services.peripheral.open({...LISTENERS, ...listeners});
    await phone.services.peripheral.advertise(ID);
    return phone;
  };

  const scan = async (phone, duration, mode = 'lowLatency') => {
    const adverts = [];
    phone.services.central.startScan({
      mode,
      onAdvert: advert => adverts.push({...advert, heardAt: clock.now()}),
    });
    await clock.advance(duration);
    return adverts;
  };

  // Gives `{maxPayload, time}`, or `{code}` if it fails, or null if it hangs.
  const dialOnce = async ({services: {central}}, address) => {
    const startedAt = clock.now();
    let outcome = null;
    central.connect(address, LISTENERS).then(
      ({maxPayload}) => (outcome = {maxPayload, time: clock.now() - startedAt}),
      ({code}) => (outcome = {code}),
    );
    await clock.advance(LONGEST_DIAL);
    central.disconnect(address);
    return outcome;
  };

  // Tries again after the failures that any dial can meet.
  const dial = async (phone, address) => {
    const outcome = await dialOnce(phone, address);
    return outcome?.code === 'failed' ? dial(phone, address) : outcome;
  };

  return {air, clock, addPhone, addAdvertiser, scan, dial, dialOnce};
};

export {ID, createTestAir};
