import { IDLE_TIMEOUT_DAYS } from '@wiama/common/limits.js';
import { formatLocalDate } from '../../time.js';
import { enqueueLikeRelease } from './heldLikes.js';

const IDLE_BATCH_SIZE = 200;

/** Resolves to false if the member was already active on `today`, and then writes nothing. */
async function markUserActive(client, userId, today) {
  const rowCount = await client.executeStatement(
    {
      name: 'markUserActive',
      text: `UPDATE users
             SET last_active_on = $2, is_idle = false
             WHERE id = $1 AND (last_active_on < $2 OR is_idle)`,
    },
    [userId, today],
  );
  return rowCount === 1;
}

// Waiting for a locked row could deadlock with a swipe. The next run marks the skipped rows.
function markUsersIdle(client, today) {
  return client.executeStatement(
    `UPDATE users
     SET is_idle = true
     WHERE id = ANY (ARRAY(
       SELECT id FROM users
       WHERE NOT is_idle AND last_active_on < $1::date - $2::integer
       LIMIT $3
       FOR NO KEY UPDATE SKIP LOCKED
     ))`,
    [today, IDLE_TIMEOUT_DAYS, IDLE_BATCH_SIZE],
  );
}

/** Records that `userId` has opened the app. No route of a background check may call it. */
export async function recordActivity(context, userId) {
  const { clock, database } = context;
  if (await markUserActive(database, userId, formatLocalDate(clock.now(), 'UTC'))) {
    await database.runTransaction(transaction => enqueueLikeRelease(context, transaction, userId));
  }
}

/** Removes from Discover and Liked you the members without activity for IDLE_TIMEOUT_DAYS. */
export async function hideIdleMembers({ clock, database }) {
  const today = formatLocalDate(clock.now(), 'UTC');
  let markedCount;
  do {
    markedCount = await markUsersIdle(database, today);
  } while (markedCount === IDLE_BATCH_SIZE);
}
