import pLimit from 'p-limit';
import {ADVERT_RETRY} from '../constants';

// Keeps our service open and our id on air. `update` is called on every tick
// with the id to show, or null for none.
const createAdvertiser = ({peripheral, clock, log, listeners}) => {
  const serially = pLimit(1);
  let wantedId = null;
  let isOpen = false;
  let hasFailed = false;
  let retryAt = Infinity;

  const onLost = () => {
    isOpen = false;
    retryAt = clock.now();
  };

  const showWantedId = async () => {
    if (wantedId && !isOpen) {
      await peripheral.open({...listeners, onLost});
      isOpen = true;
    }
    // Stealth may have come on while the service was opening.
    if (wantedId) {
      await peripheral.advertise(wantedId);
      log.info('Advertising started');
    } else {
      isOpen = false;
      await peripheral.close();
    }
  };

  const update = async id => {
    if (id === wantedId && clock.now() < retryAt) {
      return;
    }
    wantedId = id;
    retryAt = Infinity;
    try {
      await serially(showWantedId);
      hasFailed = false;
    } catch (error) {
      log.error('Advertising failed', error);
      hasFailed = true;
      retryAt = clock.now() + ADVERT_RETRY;
    }
  };

  return {update, hasFailed: () => hasFailed};
};

export {createAdvertiser};
