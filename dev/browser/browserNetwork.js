export const browserNetwork = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};
