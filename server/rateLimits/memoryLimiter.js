import {rateLimited} from './rateLimits.js';
import {rateLimitRules} from './rules.js';

// Gives `countTry(subject)` for a rule whose counts must stay out of the
// database. Each server counts by itself, and forgets all at the window's end.
const createMemoryLimiter = (clock, rule) => {
  const {max, window} = rateLimitRules[rule];
  const tries = new Map();
  let windowEnd = 0;

  return subject => {
    const now = clock.now();
    if (now >= windowEnd) {
      tries.clear();
      windowEnd = now + window;
    }
    const used = tries.get(subject) ?? 0;
    if (used >= max) {
      throw rateLimited(windowEnd - now);
    }
    tries.set(subject, used + 1);
  };
};

export {createMemoryLimiter};
