/**
 * Runs `callback(transaction)` with the users rows of `userIds` locked, so that two changes to one
 * member, or between two members, never interleave.
 */
export function runWithUserLocks(database, userIds, callback) {
  return database.runTransaction(async transaction => {
    // Rows are locked in id order to prevent a deadlock. FOR NO KEY UPDATE does not block the
    // foreign key checks of other transactions.
    await transaction.executeStatement(
      'SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
      [userIds],
    );
    return callback(transaction);
  });
}
