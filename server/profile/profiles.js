import {notFound} from '../http/refusals.js';

const readProfile = async ({database}, user) => {
  const profile = await database.queryOne(
    `SELECT display_name AS "displayName", headline, interests,
       contact_email AS "contactEmail", contact_phone AS "contactPhone",
       updated_at AS "updatedAt"
     FROM profiles WHERE user_id = $1`,
    [user.id],
  );
  if (!profile) {
    throw notFound('This account has no profile yet.');
  }
  return {...profile, role: user.role};
};

// The last write wins. A time in the future is pulled back to ours, or one
// wrong clock would win against every later edit.
const saveProfile = ({database, clock}, user, profile) =>
  database.query(
    `INSERT INTO profiles (user_id, display_name, headline, interests,
       contact_email, contact_phone, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO UPDATE SET display_name = $2, headline = $3,
       interests = $4, contact_email = $5, contact_phone = $6, updated_at = $7
     WHERE profiles.updated_at <= $7`,
    [
      user.id,
      profile.displayName,
      profile.headline,
      profile.interests,
      profile.contactEmail,
      profile.contactPhone,
      new Date(Math.min(Date.parse(profile.updatedAt), clock.now())),
    ],
  );

export {readProfile, saveProfile};
