import { createStore } from 'zustand/vanilla';

const COVER_DURATION_MS = 600;

function setPageVisibility(visibilityState) {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Sends the app to the background, as if `durationMs` ago, and brings it back. */
function simulateAbsence(durationMs) {
  const getTime = Date.now;
  Date.now = () => getTime() - durationMs;
  setPageVisibility('hidden');
  Date.now = getTime;
  setTimeout(() => {
    setPageVisibility('visible');
    delete document.visibilityState;
  }, COVER_DURATION_MS);
}

/** Creates an authenticator whose requests are answered in BrowserAuthenticationPrompt. */
export function createBrowserAuthenticator() {
  const store = createStore(() => ({ pendingRequest: null }));
  let hasPasscode = true;

  return {
    store,
    async authenticateOwner(labels) {
      if (!hasPasscode) {
        return 'no_passcode';
      }
      const result = await new Promise(resolve => {
        store.setState({ pendingRequest: { ...labels, resolve } });
      });
      store.setState({ pendingRequest: null });
      return result;
    },
    controls: {
      title: 'App lock',
      actions: {
        'Leave the app for 10 seconds': () => simulateAbsence(10_000),
        'Leave the app for a minute': () => simulateAbsence(60_000),
        'Remove the phone’s passcode': () => {
          hasPasscode = false;
        },
        'Set a passcode on the phone': () => {
          hasPasscode = true;
        },
      },
    },
  };
}
