import {MINUTE, SECOND} from '@earshot/contract/time';

const FIRST_RETRY = 2 * SECOND;
const REPEAT_EVERY = 15 * MINUTE;

// Runs `task` when asked and every quarter hour, never twice at once. After a
// failure it tries again, doubling the pause each time.
const createSyncJob = ({clock, crypto}, task, onFailure) => {
  let timer = null;
  let failures = 0;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  // The jitter keeps a hall of phones from coming back at the same moment.
  const pause = () => {
    const jitter = 1 + crypto.randomBytes(1)[0] / 255;
    const backOff = FIRST_RETRY * 2 ** (failures - 1) * jitter;
    return failures === 0 ? REPEAT_EVERY : Math.min(backOff, REPEAT_EVERY);
  };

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
