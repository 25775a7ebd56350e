/** A browser cannot block screenshots. This stand-in only reaches the states of the interface. */
export function createBrowserScreenCapture() {
  const screenshotListeners = new Set();
  let failsNextRequest = false;

  return {
    async preventCapture() {
      if (failsNextRequest) {
        failsNextRequest = false;
        throw new Error('Simulated screen capture failure');
      }
    },
    async allowCapture() {},
    subscribeToScreenshots(listener) {
      screenshotListeners.add(listener);
      return () => {
        screenshotListeners.delete(listener);
      };
    },
    controls: {
      title: 'Screenshot protection',
      actions: {
        'Attempt a screenshot': () => screenshotListeners.forEach(listener => listener()),
        'Fail the next protection request': () => {
          failsNextRequest = true;
        },
      },
    },
  };
}
