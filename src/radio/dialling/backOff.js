import {retryPause} from '../../basics/retryPause';
import {DIAL} from '../constants';

const backOff = ({crypto, steadyClock}, sighting) => {
  sighting.failures += 1;
  sighting.retryAt =
    steadyClock.now() + retryPause(crypto, sighting.failures, DIAL.retry);
};

export {backOff};
