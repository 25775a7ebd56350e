import pLimit from 'p-limit';

/** Creates a queue for each member, which runs at most `concurrency` tasks at a time. */
export function createMemberQueues(concurrency) {
  const queuesByUserId = new Map();

  return {
    /** Returns the number of running and waiting tasks of `userId`. */
    countTasks: userId => queuesByUserId.get(userId)?.taskCount ?? 0,
    /** Resolves to the result of `task()`. */
    async runTask(userId, task) {
      const queue = queuesByUserId.get(userId) ?? { limitTasks: pLimit(concurrency), taskCount: 0 };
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
