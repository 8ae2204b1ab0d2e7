import {createClock} from '@sinonjs/fake-timers';

// A clock that moves only when it is told to.
const createVirtualClock = startsAt => {
  const timers = createClock(startsAt);
  return {
    now: () => timers.now,
    setTimeout: (run, delay) => timers.setTimeout(run, delay),
    clearTimeout: timer => timers.clearTimeout(timer),
    advance: duration => timers.tickAsync(duration),
    // Skips ahead, so that each timer on the way fires only once.
    jump: duration => timers.jump(duration),
  };
};

export {createVirtualClock};
