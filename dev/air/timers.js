import {conditions} from './conditions';

// A phone's timers, and its wake lock. A timer that comes due while the app
// may not run stays overdue until it may.
const createTimers = (clock, device) => {
  const timers = new Set();
  const overdue = new Set();
  let wokenAt = -Infinity;
  let heldUntil = -Infinity;
  let alarm = null;

  const isAwake = () =>
    clock.now() < heldUntil ||
    clock.now() <= wokenAt + conditions.wakeTime[device.platform];

  // Off screen, React Native on Android runs timers only during a headless
  // task, which the foreground service provides.
  const mayRun = () =>
    device.isOnScreen ||
    ((device.platform === 'ios' || device.isServiceRunning) && isAwake());

  const clearTimeout = timer => {
    if (timers.delete(timer)) {
      overdue.delete(timer);
      clock.clearTimeout(timer.handle);
    }
  };

  const fire = timer => {
    if (mayRun()) {
      timers.delete(timer);
      timer.run();
    } else {
      overdue.add(timer);
    }
  };

  const schedule = (timer, delay) => {
    timer.handle = clock.setTimeout(() => fire(timer), delay);
  };

  const runOverdue = () => {
    if (overdue.size > 0 && mayRun()) {
      overdue.forEach(timer => schedule(timer, 0));
      overdue.clear();
    }
  };

  // iOS counts background time from when it last woke the app, so a chain of
  // background tasks gains nothing.
  const holdUntil = time => {
    const isLimited = device.platform === 'ios' && !device.isOnScreen;
    heldUntil = isLimited
      ? Math.min(time, wokenAt + conditions.iosBackgroundTaskLimit)
      : time;
    runOverdue();
  };

  const hold = duration => holdUntil(clock.now() + duration);

  // Only Android has alarms. Here each comes as late as it may.
  const holdLater = (delay, duration) => {
    const {leastDelay, stretch} = conditions.androidAlarm;
    clock.clearTimeout(alarm);
    if (device.platform === 'android') {
      alarm = clock.setTimeout(
        () => hold(duration),
        Math.round(Math.max(leastDelay, delay) * stretch),
      );
    }
  };

  return {
    clearTimeout,
    setTimeout: (run, delay) => {
      const timer = {run, handle: null};
      timers.add(timer);
      schedule(timer, delay);
      return timer;
    },
    // For each Bluetooth event, and when the app leaves or takes the screen.
    wake: () => {
      wokenAt = clock.now();
      holdUntil(heldUntil);
    },
    wakeLock: {
      hold,
      holdLater,
      release: () => holdUntil(-Infinity),
    },
    isWakeLockHeld: () => clock.now() < heldUntil,
    clearAll: () => {
      timers.forEach(clearTimeout);
      clock.clearTimeout(alarm);
    },
    count: () => timers.size,
  };
};

export {createTimers};
