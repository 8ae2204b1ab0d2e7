import {DIAL} from '../constants';

// Doubles the pause before an id is dialled again. The jitter keeps two phones
// that collided from colliding again.
const backOff = ({crypto, steadyClock}, sighting) => {
  const longest = Math.min(
    DIAL.firstRetry * 2 ** sighting.failures,
    DIAL.longestRetry,
  );
  const jitter = crypto.randomBytes(1)[0] / 255;
  sighting.failures += 1;
  sighting.retryAt = steadyClock.now() + (longest * (1 + jitter)) / 2;
};

export {backOff};
