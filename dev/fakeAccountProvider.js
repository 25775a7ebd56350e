import { createStore } from 'zustand/vanilla';

/** Creates an account provider whose requests are answered in TestLoginPicker. */
export function createFakeAccountProvider() {
  const store = createStore(() => ({ pendingRequest: null, identity: null }));
  return {
    store,
    async requestIdentity() {
      const identity = await new Promise(resolve => {
        store.setState({ pendingRequest: { resolve }, identity: null });
      });
      store.setState({ pendingRequest: null, identity });
      return identity;
    },
    subscribeToLateRedirects: () => () => {},
  };
}
