// A log that keeps each error as it was handed over.
const createFakeLog = () => {
  const errors = [];
  return {
    errors,
    info: () => {},
    error: (text, error) => errors.push(error),
  };
};

export {createFakeLog};
