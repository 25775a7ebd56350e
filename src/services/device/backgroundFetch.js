import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { waitForForeground } from '../deviceStatus.js';

const OPTIONS = {
  // In minutes. Neither system accepts a shorter interval.
  minimumFetchInterval: 15,
  // Only Android reads the other options.
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** Has the system call `runTask` periodically while the app is in the background or closed. */
async function registerTask(runTask) {
  async function handleEvent({ taskId, timeout }) {
    try {
      // Android also sends the event in the foreground.
      if (!timeout && AppState.currentState !== 'active') {
        await runTask();
      }
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(handleEvent);
    // In a headless start, configure() would reschedule the job and so end the run in progress.
    await waitForForeground();
  }
  try {
    await BackgroundFetch.configure(
      OPTIONS,
      taskId => handleEvent({ taskId, timeout: false }),
      taskId => handleEvent({ taskId, timeout: true }),
    );
  } catch (error) {
    // iOS rejects with this code while the member has Background App Refresh turned off.
    if (error.code !== 'configure') {
      throw error;
    }
  }
}

export const backgroundFetch = { registerTask };
