// Rows are locked in id order to prevent a deadlock. FOR NO KEY UPDATE does not block the foreign
// key checks of other transactions.
async function lockUsers(transaction, userIds) {
  await transaction.executeStatement(
    'SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  );
}

async function refreshSearchProfile(transaction, userId) {
  await transaction.executeStatement('DELETE FROM search_profiles WHERE user_id = $1', [userId]);
  await transaction.executeStatement(
    {
      name: 'insertSearchProfile',
      text: 'INSERT INTO search_profiles SELECT * FROM discoverable_profiles WHERE user_id = $1',
    },
    [userId],
  );
}

/**
 * Runs `callback(transaction)` with the member's user row locked, then updates the member's row in
 * search_profiles. Every change to a user, profile, preferences or photo row goes through it.
 */
export function runMemberTransaction(database, userId, callback) {
  return runMembersTransaction(database, [userId], callback);
}

/** runMemberTransaction for a change to all of `userIds` at once. */
export function runMembersTransaction(database, userIds, callback) {
  return database.runTransaction(async transaction => {
    await lockUsers(transaction, userIds);
    const result = await callback(transaction);
    for (const userId of userIds) {
      await refreshSearchProfile(transaction, userId);
    }
    return result;
  });
}

/**
 * Runs `callback(transaction)` with the rows of both `userIds` locked. Every change between two
 * members (swipe, block, report, unmatch) goes through it, so those changes never interleave.
 */
export function runPairTransaction(database, userIds, callback) {
  return database.runTransaction(async transaction => {
    await lockUsers(transaction, userIds);
    return callback(transaction);
  });
}
