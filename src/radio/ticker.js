import {TICK, WAKE_LOCK} from './constants';

// Calls `onTick` a second after each `scheduleNext`. Off screen, timers stop
// whenever the phone sleeps, so each Bluetooth event calls `runIfOverdue` too.
const createTicker = ({clock, wakeLock, onTick}) => {
  let timer = null;
  let overdueAt = Infinity;
  let wakeMode = 'none';
  let renewAt = Infinity;

  const setWakeMode = mode => {
    if (mode === wakeMode && clock.now() < renewAt) {
      return;
    }
    if (mode === 'alarm') {
      wakeLock.holdLater(WAKE_LOCK.alarmAfter, 2 * TICK);
    }
    if (mode === 'lock') {
      wakeLock.hold(WAKE_LOCK.duration);
    } else {
      wakeLock.release();
    }
    wakeMode = mode;
    renewAt = mode === 'none' ? Infinity : clock.now() + WAKE_LOCK.renewEvery;
  };

  return {
    // With 'lock' the phone stays awake. With 'alarm' it may sleep, and is woken
    // for a tick now and then. On screen it needs 'none'.
    scheduleNext: mode => {
      clock.clearTimeout(timer);
      timer = clock.setTimeout(onTick, TICK);
      overdueAt = clock.now() + 2 * TICK;
      setWakeMode(mode);
    },

    stop: () => {
      clock.clearTimeout(timer);
      overdueAt = Infinity;
      setWakeMode('none');
    },

    runIfOverdue: () => {
      if (clock.now() >= overdueAt) {
        onTick();
      }
    },
  };
};

export {createTicker};
