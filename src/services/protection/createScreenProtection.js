import { createStore } from 'zustand/vanilla';

// A screen loses the focus, or is unmounted, before its native exit animation ends.
const HIDE_DELAY_MS = 1000;
// A covered screen removes its private content when the status changes, and a back gesture can
// reveal it before the UI thread has applied that commit.
const RELEASE_DELAY_MS = 250;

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

  function allowCapture() {
    nativeCalls = nativeCalls
      .then(() => screenCapture.allowCapture(key))
      .catch(crashReporter.recordError);
  }

  function disableProtection() {
    latestRequestId += 1;
    releaseTimer = setTimeout(allowCapture, RELEASE_DELAY_MS);
    store.setState({ status: 'off' });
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
          releaseTimer = setTimeout(disableProtection, HIDE_DELAY_MS);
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
