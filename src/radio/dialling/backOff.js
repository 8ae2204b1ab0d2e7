import {backoffDelay} from '../../utils/backoff';
import {DIAL} from '../constants';

const backOff = ({crypto, steadyClock}, sighting) => {
  sighting.failures += 1;
  sighting.retryAt =
    steadyClock.now() + backoffDelay(crypto, sighting.failures, DIAL.retry);
};

export {backOff};
