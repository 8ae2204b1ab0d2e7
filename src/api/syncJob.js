import {MINUTE, SECOND} from '@earshot/contract/time';
import {backoffDelay} from '../utils/backoff';

const REPEAT_EVERY = 15 * MINUTE;
const RETRY = {first: 2 * SECOND, longest: REPEAT_EVERY};

// Runs `task` when asked and every quarter hour, never twice at once. After a
// failure it tries again, doubling the pause each time.
const createSyncJob = ({clock, crypto}, task, onFailure) => {
  let timer = null;
  let failures = 0;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  const pause = () =>
    failures === 0 ? REPEAT_EVERY : backoffDelay(crypto, failures, RETRY);

  const run = async () => {
    isWantedAgain = isRunning;
    if (isRunning || isStopped) {
      return;
    }
    clock.clearTimeout(timer);
    isRunning = true;
    try {
      await task();
      failures = 0;
    } catch (error) {
      failures += 1;
      onFailure(error);
    }
    isRunning = false;
    if (isWantedAgain) {
      run();
    } else if (!isStopped) {
      timer = clock.setTimeout(run, pause());
    }
  };

  const stop = () => {
    isStopped = true;
    clock.clearTimeout(timer);
  };

  return {run, stop};
};

export {createSyncJob};
