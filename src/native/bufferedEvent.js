// For an event that can launch the app, and so come before anyone is watching.
// The latest such event is kept for the next watcher.
const createBufferedEvent = () => {
  const listeners = new Set();
  let buffered = null;

  const emit = value => {
    buffered = listeners.size === 0 ? value : null;
    listeners.forEach(listener => listener(value));
  };

  const watch = listener => {
    listeners.add(listener);
    if (buffered) {
      emit(buffered);
    }
    return () => {
      listeners.delete(listener);
    };
  };

  return {emit, watch};
};

export {createBufferedEvent};
