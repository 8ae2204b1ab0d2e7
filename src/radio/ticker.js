import {TICK, WAKE_LOCK} from './constants';

// Calls `onTick` a second after each `scheduleNext`. Off screen a phone runs
// timers only under a wake lock, and not always then. So each Bluetooth event
// calls `runIfOverdue` too.
const createTicker = ({clock, wakeLock, onTick}) => {
  let timer = null;
  let overdueAt = Infinity;
  let heldAt = null;

  const holdWakeLock = () => {
    if (heldAt === null || clock.now() - heldAt >= WAKE_LOCK.renewEvery) {
      heldAt = clock.now();
      wakeLock.hold(WAKE_LOCK.duration);
    }
  };

  const releaseWakeLock = () => {
    if (heldAt !== null) {
      heldAt = null;
      wakeLock.release();
    }
  };

  return {
    scheduleNext: ({isOnScreen}) => {
      clock.clearTimeout(timer);
      timer = clock.setTimeout(onTick, TICK);
      overdueAt = clock.now() + 2 * TICK;
      if (isOnScreen) {
        releaseWakeLock();
      } else {
        holdWakeLock();
      }
    },

    stop: () => {
      clock.clearTimeout(timer);
      overdueAt = Infinity;
      releaseWakeLock();
    },

    runIfOverdue: () => {
      if (clock.now() >= overdueAt) {
        onTick();
      }
    },
  };
};

export {createTicker};
