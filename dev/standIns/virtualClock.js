import {withGlobal} from '@sinonjs/fake-timers';

// Between two timers, fake-timers lets promises settle by waiting for a whole
// turn of the event loop. These are the quickest waits that do as much.
const afterPromisesInNode = run =>
  Promise.resolve().then(() => process.nextTick(run));

const afterPromisesInBrowser = run => {
  const {port1, port2} = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    run();
  };
  port2.postMessage(null);
};

const {createClock} = withGlobal({
  Date,
  Promise,
  setImmediate: globalThis.process?.nextTick
    ? afterPromisesInNode
    : afterPromisesInBrowser,
});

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
