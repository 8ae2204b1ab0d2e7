import {limits} from '@earshot/contract/limits';
import {DAY} from '@earshot/contract/time';

const findReport = ({database}, user, id) =>
  database.queryOne(
    'SELECT id FROM reports WHERE reporter_id = $1 AND id = $2',
    [user.id, id],
  );

// Says whether the report is new. An event's organiser is noted now, so that
// they can still be found once the event is gone.
const saveReport = async ({database, clock}, user, report) => {
  const saved = await database.queryOne(
    `INSERT INTO reports (reporter_id, received_at, id, kind, reason, details,
       peer_key, peer_name, peer_headline, messages, reported_text, event_id,
       organiser_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12,
       (SELECT organiser_id FROM events WHERE id = $12))
     ON CONFLICT DO NOTHING RETURNING id`,
    [
      user.id,
      new Date(clock.now()),
      report.id,
      report.kind ?? 'person',
      report.reason,
      report.details,
      report.peerKey,
      report.peerName,
      report.peerHeadline,
      JSON.stringify(report.messages),
      report.text,
      report.eventId,
    ],
  );
  return Boolean(saved);
};

// A person's account is found by their key alone, since anyone can take any
// name. It is looked up now, as a phone may register after it was reported.
const listReports = ({database}, {since, withResolved}) =>
  database.query(
    `SELECT reports.id, kind, reason, details, messages,
       received_at AS "receivedAt", reports.expires_at AS "expiresAt",
       peer_key AS "peerKey", peer_name AS "peerName",
       peer_headline AS "peerHeadline", reported_text AS text,
       event_id AS "eventId", events.name AS "eventName",
       reporter.email AS reporter, account.email AS "accountEmail",
       deleted_email AS "deletedEmail",
       account.suspended_at AS "suspendedAt", display_name AS "accountName"
     FROM reports
       LEFT JOIN users AS reporter ON reporter.id = reporter_id
       LEFT JOIN events ON events.id = event_id
       LEFT JOIN peer_keys USING (peer_key)
       LEFT JOIN users AS account
         ON account.id = coalesce(peer_keys.user_id, reports.organiser_id,
           (SELECT id FROM users WHERE email = deleted_email))
       LEFT JOIN profiles ON profiles.user_id = account.id
     WHERE received_at >= $1 AND ($2 OR reports.expires_at IS NULL)
     ORDER BY reason <> 'underage', received_at, reports.id`,
    [since, withResolved],
  );

// For an account that is being deleted. Open reports stay: those that it sent lose
// their sender, and those about it note its address, in case it signs up again.
const detachReports = async ({query}, {id, email}) => {
  await query(
    'DELETE FROM reports WHERE reporter_id = $1 AND expires_at IS NOT NULL',
    [id],
  );
  await query(
    `UPDATE reports SET deleted_email = $2
     WHERE expires_at IS NULL AND (organiser_id = $1
       OR peer_key = ANY (ARRAY(SELECT peer_key FROM peer_keys WHERE user_id = $1)))`,
    [id, email],
  );
};

// Gives when the report will be deleted, or nothing if there is no such report.
const resolveReport = async ({database, clock}, id) => {
  const report = await database.queryOne(
    `UPDATE reports SET expires_at = coalesce(expires_at, $2) WHERE id = $1
     RETURNING expires_at`,
    [id, new Date(clock.now() + limits.resolvedReportDays * DAY)],
  );
  return report?.expires_at;
};

export {detachReports, findReport, listReports, resolveReport, saveReport};
