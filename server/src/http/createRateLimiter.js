import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { startInterval } from '../startInterval.js';
import { ApiError } from './ApiError.js';
import { createBatchedLimiter } from './createBatchedLimiter.js';

const WINDOW_SECONDS = 60;
const SHARING_INTERVAL_MS = 1000;

/**
 * Creates the limiter that all server processes share.
 * @param {Record<string, number>} limitsPerMinute The limit of each kind of action.
 */
export function createRateLimiter({ database, logger }, limitsPerMinute) {
  function getLimiterOptions(limitName) {
    return { keyPrefix: limitName, points: limitsPerMinute[limitName], duration: WINDOW_SECONDS };
  }

  // Every request and socket event consumes one of these two, so they must not wait for a query.
  const limiters = {
    request: createBatchedLimiter(database, getLimiterOptions('request')),
    socketEvent: createBatchedLimiter(database, getLimiterOptions('socketEvent')),
  };
  for (const [limitName, limit] of Object.entries(limitsPerMinute)) {
    limiters[limitName] ??= new RateLimiterPostgres({
      ...getLimiterOptions(limitName),
      storeClient: database.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      // Past the limit, refuse from memory until the window ends.
      inMemoryBlockOnConsumed: limit + 1,
    });
  }

  async function shareCounts() {
    await Promise.all([limiters.request.shareCounts(), limiters.socketEvent.shareCounts()]);
  }

  const sharingTimer = startInterval(shareCounts, { intervalMs: SHARING_INTERVAL_MS, logger });

  return {
    /** Counts one action for `key`, a user id or an address, or throws `rate_limit_exceeded`. */
    async consumeLimit(limitName, key) {
      try {
        await limiters[limitName].consume(key);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new ApiError(
            'rate_limit_exceeded',
            `The ${limitName} limit is ${limitsPerMinute[limitName]} a minute`,
          );
        }
        throw rejection;
      }
    },
    shareCounts,
    close: () => clearInterval(sharingTimer),
  };
}
