import {quotaResetsAt} from '@earshot/contract/assistant';
import {limits} from '@earshot/contract/limits';
import {countTry} from '../rateLimits/rateLimits.js';

const countQuestionsLeft = async ({database, clock}, user) => {
  const quota = await database.queryOne(
    'SELECT used FROM assistant_quotas WHERE user_id = $1 AND expires_at = $2',
    [user.id, new Date(quotaResetsAt(clock.now()))],
  );
  return limits.questionsPerDay - (quota?.used ?? 0);
};

// Takes one of today's questions, or gives null if none is left. It is one
// statement, so questions asked together cannot share the last one.
const reserveQuestion = async ({database, clock, keys}, user) => {
  const endOfDay = new Date(quotaResetsAt(clock.now()));
  const quota = await database.queryOne(
    `INSERT INTO assistant_quotas AS held VALUES ($1, $2, 1)
     ON CONFLICT (user_id, expires_at) DO UPDATE SET used = held.used + 1
     WHERE held.used < $3 RETURNING used`,
    [user.id, endOfDay, limits.questionsPerDay],
  );
  if (!quota) {
    return null;
  }
  // Only so often, since a question can be worded to make a model fail.
  const giveBack = async () => {
    await countTry({database, clock, keys}, 'questionGivenBack', user.id);
    await database.query(
      `UPDATE assistant_quotas SET used = used - 1
       WHERE user_id = $1 AND expires_at = $2`,
      [user.id, endOfDay],
    );
  };
  return {remaining: limits.questionsPerDay - quota.used, giveBack};
};

export {countQuestionsLeft, reserveQuestion};
