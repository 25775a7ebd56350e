import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './ApiError.js';
import { createMemberQueues } from './createMemberQueues.js';

const WINDOW_SECONDS = 60;
// Every request or socket event counts against one of these, so they must not cost a statement.
const PER_PROCESS_LIMIT_NAMES = ['request', 'socketEvent'];
// Several times what a screen of photos sends, and too few to keep others from the pool for long.
const MAX_BURST_REQUEST_COUNT = 64;

function createLimiter(database, limitName, limit) {
  const options = { keyPrefix: limitName, points: limit, duration: WINDOW_SECONDS };
  if (PER_PROCESS_LIMIT_NAMES.includes(limitName)) {
    return new RateLimiterMemory(options);
  }
  return new RateLimiterPostgres({
    ...options,
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // Past the limit, refuse from memory until the window ends.
    inMemoryBlockOnConsumed: limit + 1,
  });
}

/**
 * Creates the rate limiter. All processes share its counts, except PER_PROCESS_LIMIT_NAMES.
 * @param {Record<string, number>} limitsPerMinute The limit of each kind of action.
 */
export function createRateLimiter(database, limitsPerMinute) {
  const limiters = {};
  for (const [limitName, limit] of Object.entries(limitsPerMinute)) {
    limiters[limitName] = createLimiter(database, limitName, limit);
  }

  return {
    /** `limitBurst(userId, task)` runs `task`, unless too many of the member's are in progress. */
    limitBurst: createMemberQueues({ maxTaskCount: MAX_BURST_REQUEST_COUNT }).runTask,
    /** Counts one action for `key`, a user id or an address, or throws `rate_limit_exceeded`. */
    async consumeLimit(limitName, key) {
      try {
        await limiters[limitName].consume(key);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new RateLimitError(
            `The ${limitName} limit is ${limitsPerMinute[limitName]} a minute`,
            Math.ceil(rejection.msBeforeNext / 1000),
          );
        }
        throw rejection;
      }
    },
    /** Deletes the stored count of `key` for every limit. */
    async deleteCounts(key) {
      await Promise.all(Object.values(limiters).map(limiter => limiter.delete(key)));
    },
  };
}
