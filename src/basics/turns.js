// Gives a function that runs async tasks one after another. A task that fails
// rejects for its own caller and does not stop the next.
const createTurns = () => {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};

export {createTurns};
