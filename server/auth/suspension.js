import {Refusal} from '../http/refusals.js';

const accountSuspended = reason =>
  new Refusal(
    403,
    'account_suspended',
    reason
      ? `Your account is suspended for breaking Earshot’s terms of use: “${reason}”`
      : 'Your account is suspended for breaking Earshot’s terms of use.',
  );

// Call this only once the caller has proved to be the user, so that no one else
// learns of the suspension.
const refuseIfSuspended = async (database, userId) => {
  const suspension = await database.queryOne(
    `SELECT suspension_reason AS reason FROM users
     WHERE id = $1 AND suspended_at IS NOT NULL`,
    [userId],
  );
  if (suspension) {
    throw accountSuspended(suspension.reason);
  }
};

export {refuseIfSuspended};
