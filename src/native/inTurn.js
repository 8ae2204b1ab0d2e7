// notify-kit runs calls on a pool of threads, so a cancel could overtake the
// call that it undoes. This gives a function that runs each job after the last.
const createInTurn = () => {
  let last = Promise.resolve();
  return job => {
    last = last.then(job, job);
    return last;
  };
};

export {createInTurn};
