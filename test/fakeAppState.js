const listeners = new Set();

/** Stands in for React Native's AppState. */
export const fakeAppState = {
  currentState: 'active',
  addEventListener(eventName, listener) {
    if (eventName === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  },
  setAppState(appState) {
    fakeAppState.currentState = appState;
    listeners.forEach(listener => listener(appState));
  },
};
