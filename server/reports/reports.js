const saveReport = ({database, clock}, user, report) =>
  database.query(
    `INSERT INTO reports (reporter_id, id, reason, details, peer_key, peer_name,
       peer_headline, messages, received_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [
      user.id,
      report.id,
      report.reason,
      report.details,
      report.peerKey.toLowerCase(),
      report.peerName,
      report.peerHeadline,
      JSON.stringify(report.messages),
      new Date(clock.now()),
    ],
  );

const listReportsSince = ({database}, since) =>
  database.query(
    `SELECT reports.id, email AS reporter, reason, details, messages,
       peer_key AS "peerKey", peer_name AS "peerName",
       peer_headline AS "peerHeadline", received_at AS "receivedAt"
     FROM reports JOIN users ON users.id = reporter_id
     WHERE received_at >= $1 ORDER BY received_at, reports.id`,
    [since],
  );

export {listReportsSince, saveReport};
