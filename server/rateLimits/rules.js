import {DAY, HOUR, MINUTE} from '@earshot/contract/time';

const rateLimitRules = {
  // By network address. A whole venue may share one, so these are wide.
  signup: {max: 1500, window: 10 * MINUTE},
  signIn: {max: 5000, window: 10 * MINUTE},
  passkeyChallenge: {max: 5000, window: 10 * MINUTE},

  // By e-mail address, whether or not it has an account.
  passwordGuess: {max: 10, window: 15 * MINUTE},
  resetMail: {max: 5, window: HOUR},
  resetCodeGuess: {max: 5, window: 15 * MINUTE},

  // By account.
  eventCodeGuess: {max: 20, window: 15 * MINUTE},
  eventChange: {max: 1000, window: HOUR},
  questionGivenBack: {max: 40, window: DAY},
  matchReceipt: {max: 1000, window: HOUR},
  peerKey: {max: 100, window: DAY},
  report: {max: 20, window: DAY},
};

export {rateLimitRules};
