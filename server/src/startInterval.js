/** Runs the asynchronous `task` every `intervalMs`, and logs its failures. Returns the timer. */
export function startInterval(task, { intervalMs, logger }) {
  const logFailure = error => logger.warn({ err: error, task: task.name }, 'Periodic task failed');
  return setInterval(() => task().catch(logFailure), intervalMs);
}
