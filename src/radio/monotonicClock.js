// A clock that never runs backwards. If the user set the phone's clock back an
// hour, every time-out and retry would otherwise wait that hour.
const createMonotonicClock = clock => {
  let latest = clock.now();
  let setBackBy = 0;
  return {
    ...clock,
    now: () => {
      const now = clock.now();
      setBackBy += Math.max(0, latest - now);
      latest = now;
      return now + setBackBy;
    },
  };
};

export {createMonotonicClock};
