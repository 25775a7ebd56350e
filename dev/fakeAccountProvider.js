import { createStore } from 'zustand/vanilla';

/** Creates an account provider whose requests are answered in TestLoginPicker. */
export function createFakeAccountProvider() {
  const store = createStore(() => ({ pendingRequest: null }));
  return {
    store,
    requestIdentity() {
      return new Promise(resolve => {
        store.setState({ pendingRequest: { resolve } });
      }).finally(() => store.setState({ pendingRequest: null }));
    },
  };
}
