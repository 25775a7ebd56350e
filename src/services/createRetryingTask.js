const MAX_BACKOFF_FACTOR = 16;

/**
 * Runs `runTask` one call at a time. A request during a run causes one more run, and a failure is
 * retried after a delay that doubles from `retryDelayMs`, if `isRetryable(error)`.
 */
export function createRetryingTask(
  runTask,
  { retryDelayMs, reportError, isRetryable = () => true },
) {
  let isStarted = false;
  let isRunning = false;
  let isRequested = false;
  let backoffFactor = 1;
  let retryTimer;

  async function runOnce() {
    clearTimeout(retryTimer);
    try {
      await runTask();
      backoffFactor = 1;
    } catch (error) {
      if (isStarted) {
        reportError(error);
      }
      if (isStarted && isRetryable(error)) {
        retryTimer = setTimeout(requestRun, retryDelayMs * backoffFactor);
        backoffFactor = Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
      }
    }
  }

  async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isStarted && isRequested) {
      isRequested = false;
      await runOnce();
    }
    isRunning = false;
  }

  return {
    requestRun,
    isStarted: () => isStarted,
    startTask() {
      isStarted = true;
      requestRun();
    },
    stopTask() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
