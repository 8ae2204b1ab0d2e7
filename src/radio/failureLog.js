const LINES_PER_CAUSE = 3;

// Gives a function that counts a failure under its cause. Dials and links fail
// all day in a crowd, so only the first few of each cause get a line in the log.
const createFailureLog = log => {
  const counts = new Map();
  return (cause, error) => {
    counts.set(cause, (counts.get(cause) ?? 0) + 1);
    log.count(cause);
    if (counts.get(cause) <= LINES_PER_CAUSE) {
      log.error(cause, error);
    }
  };
};

export {createFailureLog};
