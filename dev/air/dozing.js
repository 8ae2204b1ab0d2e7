import {conditions} from './conditions';

const isDozing = device => device.platform === 'ios' && !device.isOnScreen;

// A phone's timers. A backgrounded iPhone is suspended, so its timers wait
// until a Bluetooth event calls `wake`.
const createTimers = (clock, device) => {
  const timers = new Set();
  const overdue = new Set();
  let awakeUntil = 0;

  const clearTimeout = timer => {
    if (timers.delete(timer)) {
      overdue.delete(timer);
      clock.clearTimeout(timer.handle);
    }
  };

  const fire = timer => {
    if (isDozing(device) && clock.now() > awakeUntil) {
      overdue.add(timer);
      return;
    }
    timers.delete(timer);
    timer.run();
  };

  const schedule = (timer, delay) => {
    timer.handle = clock.setTimeout(() => fire(timer), delay);
  };

  return {
    clearTimeout,
    setTimeout: (run, delay) => {
      const timer = {run};
      timers.add(timer);
      schedule(timer, delay);
      return timer;
    },
    wake: () => {
      awakeUntil = clock.now() + conditions.iosWakeTime;
      overdue.forEach(timer => schedule(timer, 0));
      overdue.clear();
    },
    clearAll: () => timers.forEach(clearTimeout),
    count: () => timers.size,
  };
};

export {createTimers, isDozing};
