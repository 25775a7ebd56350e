import { createStore } from 'zustand/vanilla';

/** Creates a scheduler that runs its task on request. The preview unmounts App on `isAppClosed`. */
export function createFakeBackgroundFetch() {
  const store = createStore(() => ({ isAppClosed: false }));
  let runRegisteredTask = null;
  const runTask = () => runRegisteredTask();

  return {
    async registerTask(task) {
      runRegisteredTask = task;
    },

    store,
    runTask,
    controls: {
      title: 'Background',
      actions: {
        'Close the app': () => store.setState({ isAppClosed: true }),
        'Run the background check': runTask,
      },
    },
  };
}
