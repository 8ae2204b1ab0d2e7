// Passes on the first value, and then each that differs from the one before.
const changesOnly = listener => {
  let last;
  return value => {
    if (value !== last) {
      last = value;
      listener(value);
    }
  };
};

export {changesOnly};
