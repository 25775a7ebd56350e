import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { fakeAppState } from '../../../test/fakeAppState.js';

const STATUS_AVAILABLE = 2;
const TASK_ID = 'react-native-background-fetch';

// The library's own JavaScript runs here. Only its native module is a mock.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(async () => STATUS_AVAILABLE),
  finish: jest.fn(),
};
NativeModules.RNBackgroundFetch = nativeModule;

const mockHeadlessTaskProviders = new Map();
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {
    registerHeadlessTask: (taskName, getTask) => mockHeadlessTaskProviders.set(taskName, getTask),
  },
}));

// The library reads its native module when it is loaded.
const { backgroundFetch } = require('./backgroundFetch.js');

const runTask = jest.fn(async () => {});

function emitFetchEvent({ timeout }) {
  DeviceEventEmitter.emit('fetch', { taskId: TASK_ID, timeout });
}

function waitForFinish() {
  return waitFor(() => expect(nativeModule.finish.mock.calls).toEqual([[TASK_ID]]));
}

describe('registerTask', () => {
  it('schedules a job that survives termination and a reboot', async () => {
    await backgroundFetch.registerTask(runTask);

    expect(nativeModule.configure).toHaveBeenCalledWith({
      minimumFetchInterval: 15,
      enableHeadless: true,
      requiredNetworkType: 1,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });

  it('runs the task for an event in the background', async () => {
    await backgroundFetch.registerTask(runTask);
    fakeAppState.setAppState('background');

    emitFetchEvent({ timeout: false });

    await waitForFinish();
    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('skips the task for an event in the foreground', async () => {
    await backgroundFetch.registerTask(runTask);

    emitFetchEvent({ timeout: false });

    await waitForFinish();
    expect(runTask).not.toHaveBeenCalled();
  });

  it('finishes a pending task only at its timeout', async () => {
    await backgroundFetch.registerTask(() => new Promise(() => {}));
    fakeAppState.setAppState('background');
    emitFetchEvent({ timeout: false });
    expect(nativeModule.finish).not.toHaveBeenCalled();

    emitFetchEvent({ timeout: true });

    await waitForFinish();
  });
});

describe('a start in the background', () => {
  beforeEach(() => fakeAppState.setAppState('background'));

  if (Platform.OS === 'ios') {
    it('calls configure, which delivers the pending event', async () => {
      await backgroundFetch.registerTask(runTask);

      expect(nativeModule.configure).toHaveBeenCalledTimes(1);
    });

    it('resolves when Background App Refresh is off', async () => {
      const error = Object.assign(new Error('1'), { code: 'configure' });
      nativeModule.configure.mockRejectedValueOnce(error);

      await expect(backgroundFetch.registerTask(runTask)).resolves.toBeUndefined();
    });
  } else {
    it('calls configure only once the app is opened', async () => {
      const registration = backgroundFetch.registerTask(runTask);
      await mockHeadlessTaskProviders.get('BackgroundFetch')()({ taskId: TASK_ID, timeout: false });
      expect(nativeModule.configure).not.toHaveBeenCalled();

      fakeAppState.setAppState('active');

      await registration;
      expect(nativeModule.configure).toHaveBeenCalledTimes(1);
    });

    it('runs the headless task', async () => {
      backgroundFetch.registerTask(runTask);

      await mockHeadlessTaskProviders.get('BackgroundFetch')()({ taskId: TASK_ID, timeout: false });

      await waitForFinish();
      expect(runTask).toHaveBeenCalledTimes(1);
    });
  }
});
