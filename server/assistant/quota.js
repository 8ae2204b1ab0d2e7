import {limits} from '@earshot/contract/limits';
import {DAY, utcDay} from '@earshot/contract/time';

// Takes one of today's questions, or gives null if none is left. It is one
// statement, so questions asked together cannot share the last one.
const reserveQuestion = async ({database, clock}, user) => {
  const endOfDay = new Date(Date.parse(utcDay(clock.now())) + DAY);
  const quota = await database.queryOne(
    `INSERT INTO assistant_quotas AS held VALUES ($1, $2, 1)
     ON CONFLICT (user_id, expires_at) DO UPDATE SET used = held.used + 1
     WHERE held.used < $3 RETURNING used`,
    [user.id, endOfDay, limits.questionsPerDay],
  );
  if (!quota) {
    return null;
  }
  const giveBack = () =>
    database.query(
      `UPDATE assistant_quotas SET used = used - 1
       WHERE user_id = $1 AND expires_at = $2`,
      [user.id, endOfDay],
    );
  return {remaining: limits.questionsPerDay - quota.used, giveBack};
};

export {reserveQuestion};
