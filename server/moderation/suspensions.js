// Each gives the user, or nothing if there is no such account.

// Suspending again changes only the reason, and only if one is given.
const suspendAccount = ({database, clock}, email, reason) =>
  database.inTransaction(async transaction => {
    const user = await transaction.queryOne(
      `UPDATE users SET suspended_at = coalesce(suspended_at, $2),
         suspension_reason = coalesce($3, suspension_reason)
       WHERE email = $1 RETURNING id`,
      [email, new Date(clock.now()), reason],
    );
    if (user) {
      await transaction.query('DELETE FROM sessions WHERE user_id = $1', [
        user.id,
      ]);
    }
    return user;
  });

const restoreAccount = ({database}, email) =>
  database.queryOne(
    `UPDATE users SET suspended_at = NULL, suspension_reason = NULL
     WHERE email = $1 AND suspended_at IS NOT NULL RETURNING id`,
    [email],
  );

export {restoreAccount, suspendAccount};
