import {PROFILE_FIELDS} from '@earshot/contract/profile';
import {notFound} from '../http/refusals.js';
import {mergeProfile} from './mergeProfile.js';

const COLUMNS = `display_name AS "displayName", headline, interests,
  contact_email AS "contactEmail", contact_phone AS "contactPhone",
  updated_at AS "updatedAt"`;

const readProfile = async ({database}, user) => {
  const profile = await database.queryOne(
    `SELECT ${COLUMNS} FROM profiles WHERE user_id = $1`,
    [user.id],
  );
  if (!profile) {
    throw notFound('This account has no profile yet.');
  }
  return {...profile, role: user.role};
};

const allEditedAt = time =>
  Object.fromEntries(PROFILE_FIELDS.map(field => [field, {time}]));

const readWithEdits = async (transaction, userId) => {
  const row = await transaction.queryOne(
    `SELECT ${COLUMNS}, last_edits AS "lastEdits" FROM profiles WHERE user_id = $1`,
    [userId],
  );
  if (!row) {
    return null;
  }
  const {updatedAt, lastEdits, ...fields} = row;
  // A row that is older than `last_edits` has only the one time.
  return {
    fields,
    lastEdits: {...allEditedAt(updatedAt.getTime()), ...lastEdits},
  };
};

const writeWithEdits = (transaction, userId, {fields, lastEdits}) =>
  transaction.query(
    `INSERT INTO profiles (user_id, display_name, headline, interests,
       contact_email, contact_phone, updated_at, last_edits)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id) DO UPDATE SET display_name = $2, headline = $3,
       interests = $4, contact_email = $5, contact_phone = $6, updated_at = $7,
       last_edits = $8`,
    [
      userId,
      fields.displayName,
      fields.headline,
      fields.interests,
      fields.contactEmail,
      fields.contactPhone,
      new Date(Math.max(...Object.values(lastEdits).map(({time}) => time))),
      lastEdits,
    ],
  );

const saveProfile = ({database, clock}, {id, sessionId}, sent) => {
  const now = clock.now();
  return database.inTransaction(async transaction => {
    // Makes one user's saves wait for each other. The profile may have no row yet.
    await transaction.query(
      'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
      [id],
    );
    const stored = (await readWithEdits(transaction, id)) ?? {
      fields: sent,
      lastEdits: allEditedAt(0),
    };
    await writeWithEdits(
      transaction,
      id,
      mergeProfile({stored, sent, sessionId, now}),
    );
  });
};

export {readProfile, saveProfile};
