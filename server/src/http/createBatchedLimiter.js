import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

// Rows are locked in key order to prevent a deadlock between processes.
function addPoints(client, pointsByKey, { nowMs, windowMs }) {
  return client.queryRows(
    `INSERT INTO rate_limits AS stored (key, points, expire)
     SELECT key, points, $3::bigint + $4
     FROM unnest($1::text[], $2::integer[]) batch (key, points)
     ORDER BY key
     ON CONFLICT (key) DO UPDATE
     SET points = excluded.points + CASE WHEN stored.expire > $3 THEN stored.points ELSE 0 END,
         expire = CASE WHEN stored.expire > $3 THEN stored.expire ELSE excluded.expire END
     RETURNING key, points, expire`,
    [[...pointsByKey.keys()], [...pointsByKey.values()], nowMs, windowMs],
  );
}

/**
 * Creates a limiter of `points` actions in `duration` seconds whose `consume` runs no query.
 * `shareCounts` adds this process's counts to the database, and blocks each key that has reached
 * the limit across all processes.
 */
export function createBatchedLimiter(database, { keyPrefix, points, duration }) {
  const memoryLimiter = new RateLimiterMemory({ points, duration });
  const runSerially = pLimit(1);
  let unsharedPointsByKey = new Map();

  async function shareCounts() {
    const pointsByKey = unsharedPointsByKey;
    if (pointsByKey.size === 0) {
      return;
    }
    unsharedPointsByKey = new Map();
    const nowMs = Date.now();
    const totals = await addPoints(database, pointsByKey, { nowMs, windowMs: duration * 1000 });
    for (const { key, expire } of totals.filter(total => total.points >= points)) {
      await memoryLimiter.block(key, (expire - nowMs) / 1000);
    }
  }

  return {
    async consume(id) {
      const key = `${keyPrefix}:${id}`;
      await memoryLimiter.consume(key);
      unsharedPointsByKey.set(key, (unsharedPointsByKey.get(key) ?? 0) + 1);
    },
    shareCounts: () => runSerially(shareCounts),
  };
}
