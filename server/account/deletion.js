import {HOUR} from '@earshot/contract/time';
import {userOfCredentials, verifyPassword} from '../auth/passwords.js';
import {refuseIfSuspended} from '../auth/suspension.js';
import {keyedHash} from '../keys.js';
import {forgetTries} from '../rateLimits/rateLimits.js';
import {detachReports} from '../reports/reports.js';

const RECENT_DELETION_LIFETIME = HOUR;

// Every other row of the user's goes by cascade.
const deleteAccount = async (context, {id, email}) => {
  const {database, clock, keys} = context;
  await forgetTries(context, id);
  await forgetTries(context, email);
  await database.inTransaction(async ({query}) => {
    await query(
      `INSERT INTO recent_deletions SELECT $2, password_hash, $3 FROM users WHERE id = $1
       ON CONFLICT (email_hash) DO UPDATE
       SET password_hash = excluded.password_hash, expires_at = $3`,
      [
        id,
        keyedHash(keys.deletedEmail, email),
        new Date(clock.now() + RECENT_DELETION_LIFETIME),
      ],
    );
    await query(
      'INSERT INTO deleted_accounts VALUES ($1) ON CONFLICT DO NOTHING',
      [id],
    );
    await detachReports({query}, {id, email});
    await query('DELETE FROM users WHERE id = $1', [id]);
  });
};

const wasJustDeleted = async ({database, clock, keys}, {email, password}) => {
  const deletion = await database.queryOne(
    `SELECT password_hash FROM recent_deletions
     WHERE email_hash = $1 AND expires_at > $2
       AND NOT EXISTS (SELECT FROM users WHERE email = $3)`,
    [keyedHash(keys.deletedEmail, email), new Date(clock.now()), email],
  );
  return Boolean(deletion) && verifyPassword(deletion.password_hash, password);
};

// For the web page. A repeat succeeds too, though it finds no account.
const deleteAccountByPassword = async (context, credentials) => {
  try {
    const user = await userOfCredentials(context, credentials);
    // Deleting would free the address for a new account.
    await refuseIfSuspended(context.database, user.id);
    await deleteAccount(context, user);
  } catch (error) {
    const isRepeat =
      error.code === 'invalid_credentials' &&
      (await wasJustDeleted(context, credentials));
    if (!isRepeat) {
      throw error;
    }
  }
};

export {deleteAccount, deleteAccountByPassword};
