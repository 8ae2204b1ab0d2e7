// A failed connection to "localhost" is one error for each of its addresses.
const explain = error => {
  const inner = error.cause ?? error.errors?.[0];
  return inner ? explain(inner) : error.message;
};

// Runs one of the operator's commands. A failure is a line, not a stack trace.
const runCommand = (failure, command) =>
  command().catch(error => {
    console.error(`${failure}\n${explain(error)}`);
    process.exit(1);
  });

export {runCommand};
