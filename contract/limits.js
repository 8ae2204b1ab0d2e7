// Lengths count Unicode code points.
const limits = {
  minimumAge: 18,
  emailLength: 254,
  passwordLength: {min: 8, max: 128},
  resetCodeLength: 8,
  passkeys: 10,
  displayNameLength: {min: 2, max: 30},
  headlineLength: 80,
  phoneDigits: {min: 5, max: 15},
  interests: 10,
  tagLength: 24,
  activeTags: 5,
  messageLength: 1000,
  noteLength: 1000,
  eventNameLength: 80,
  eventCodeLength: {min: 6, max: 10},
  eventsPerOrganiser: 100,
  anchorLabelLength: 40,
  anchorsPerEvent: 100,
  questionLength: 500,
  questionsPerDay: 20,
  reportDetailsLength: 1000,
  reportedMessages: 20,
};

export {limits};
