// What `toMatchObject` should find in an answer that refuses.
const refusal = (status, error, field) => ({
  status,
  body: {error, message: expect.any(String), ...(field && {field})},
});

const tally = values => {
  const counts = {};
  for (const value of values) {
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return counts;
};

const tallyStatuses = answers => tally(answers.map(({status}) => status));

export {refusal, tally, tallyStatuses};
