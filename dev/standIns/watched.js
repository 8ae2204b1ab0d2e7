// A value that tells its watchers what it is: now, and at each change.
const createWatched = initialValue => {
  const listeners = new Set();
  let value = initialValue;
  return {
    get: () => value,
    set: next => {
      value = next;
      listeners.forEach(listener => listener(value));
    },
    watch: listener => {
      listeners.add(listener);
      if (value !== undefined) {
        listener(value);
      }
      return () => listeners.delete(listener);
    },
    dropWatchers: () => listeners.clear(),
  };
};

export {createWatched};
