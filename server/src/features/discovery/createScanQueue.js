import { createMemberQueues } from '../../createMemberQueues.js';
import { RateLimitError } from '../../http/ApiError.js';

const MAX_PENDING_SCAN_COUNT = 5;
const RETRY_AFTER_SECONDS = 1;

/** Runs a member's candidate scans one at a time, because each occupies a core of the database. */
export function createScanQueue() {
  const memberQueues = createMemberQueues(1);

  return {
    /** Resolves to the result of `scan()`, or throws `rate_limit_exceeded`. */
    async runScan(userId, scan) {
      if (memberQueues.countTasks(userId) >= MAX_PENDING_SCAN_COUNT) {
        throw new RateLimitError(
          `The discovery limit is ${MAX_PENDING_SCAN_COUNT} requests at once`,
          RETRY_AFTER_SECONDS,
        );
      }
      return memberQueues.runTask(userId, scan);
    },
  };
}
