import pLimit from 'p-limit';
import { RateLimitError } from './ApiError.js';

const RETRY_AFTER_SECONDS = 1;

/**
 * Creates a queue in this process for each member. It runs `concurrency` tasks at a time, and holds
 * at most `maxTaskCount`, running or waiting.
 */
export function createMemberQueues({ concurrency = Infinity, maxTaskCount = Infinity }) {
  const queuesByUserId = new Map();

  return {
    /** Resolves to the result of `task()`, or throws `rate_limit_exceeded` if the queue is full. */
    async runTask(userId, task) {
      const queue = queuesByUserId.get(userId) ?? { limitTasks: pLimit(concurrency), taskCount: 0 };
      if (queue.taskCount >= maxTaskCount) {
        throw new RateLimitError(
          `The limit is ${maxTaskCount} requests at once`,
          RETRY_AFTER_SECONDS,
        );
      }
      queuesByUserId.set(userId, queue);
      queue.taskCount += 1;
      try {
        return await queue.limitTasks(task);
      } finally {
        queue.taskCount -= 1;
        if (queue.taskCount === 0) {
          queuesByUserId.delete(userId);
        }
      }
    },
  };
}
