import { createStore } from 'zustand/vanilla';

// React unmounts a popped screen before its native exit animation ends.
const RELEASE_DELAY_MS = 1000;

let instanceCount = 0;

/**
 * Keeps screen capture blocked while at least one view needs it. The `status` in `store` is 'off',
 * 'pending', 'active' or 'failed', and is 'active' only after the system has confirmed the block.
 */
export function createScreenProtection({ screenCapture, crashReporter }) {
  const store = createStore(() => ({ status: 'off' }));
  // Android remounts the app in a new, unprotected window after a configuration change. With its own
  // key, the new instance protects that window, and the old instance's release cannot undo it.
  const key = `protection-${++instanceCount}`;
  let referenceCount = 0;
  let releaseTimer;
  let latestRequestId = 0;
  // Native calls run one at a time, so a slow release cannot undo a later block.
  let nativeCalls = Promise.resolve();

  function enableProtection() {
    const requestId = ++latestRequestId;
    const setStatus = status => requestId === latestRequestId && store.setState({ status });
    setStatus('pending');
    nativeCalls = nativeCalls.then(async () => {
      try {
        await screenCapture.preventCapture(key);
        setStatus('active');
      } catch (error) {
        crashReporter.recordError(error);
        setStatus('failed');
      }
    });
  }

  function disableProtection() {
    latestRequestId += 1;
    store.setState({ status: 'off' });
    nativeCalls = nativeCalls
      .then(() => screenCapture.allowCapture(key))
      .catch(crashReporter.recordError);
  }

  return {
    store,

    /** Requests protection. Returns a function that withdraws the request. */
    acquireProtection() {
      referenceCount += 1;
      clearTimeout(releaseTimer);
      if (store.getState().status === 'off') {
        enableProtection();
      }
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) {
          releaseTimer = setTimeout(disableProtection, RELEASE_DELAY_MS);
        }
      };
    },

    retryProtection() {
      if (store.getState().status === 'failed') {
        enableProtection();
      }
    },
  };
}
