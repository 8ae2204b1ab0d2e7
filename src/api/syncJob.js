import {MINUTE, SECOND} from '@earshot/contract/time';
import pLimit from 'p-limit';
import {backoffDelay} from '../utils/backoff';

const REPEAT_EVERY = 15 * MINUTE;
const RETRY = {first: 2 * SECOND, longest: REPEAT_EVERY};

// Runs `task` when asked and every quarter hour, never twice at once. After a
// failure it tries again, doubling the delay each time.
const createSyncJob = ({clock, crypto}, task, onFailure) => {
  const serially = pLimit(1);
  let timer = null;
  let failures = 0;
  let isStopped = false;

  const delay = () =>
    failures === 0 ? REPEAT_EVERY : backoffDelay(crypto, failures, RETRY);

  const runOnce = async () => {
    clock.clearTimeout(timer);
    try {
      await task();
      failures = 0;
    } catch (error) {
      failures += 1;
      onFailure(error);
    }
    if (!isStopped) {
      timer = clock.setTimeout(run, delay());
    }
  };

  // One waiting run serves every request that comes while the task is running.
  const run = async () => {
    if (!isStopped && serially.pendingCount === 0) {
      await serially(runOnce);
    }
  };

  const stop = () => {
    isStopped = true;
    serially.clearQueue();
    clock.clearTimeout(timer);
  };

  return {run, stop};
};

export {createSyncJob};
