import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { registerCleanup, runCleanups } from './cleanups.js';
import { fakeAppState } from './fakeAppState.js';
import { discardPendingRequests } from './nodeNetworking.js';

configure({ asyncUtilTimeout: 15_000 });

// React captures a stack trace for every element. Jest raises this limit from 10 frames to 100.
Error.stackTraceLimit = 10;

// A timer that outlives the app, such as the release of screen protection, would delay Jest's exit.
const setSystemTimeout = setTimeout;
globalThis.setTimeout = (...timerArguments) => setSystemTimeout(...timerArguments).unref();

function clearTimerAfterTest(timer) {
  registerCleanup(() => clearTimeout(timer));
  return timer;
}

// A query's garbage collection timer would keep the file's modules in memory for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => clearTimerAfterTest(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => clearTimerAfterTest(setInterval(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
  // Responses arrive over real sockets, so React must render them without an enclosing act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  fakeAppState.currentState = 'active';
  jest.clearAllMocks();
});

afterEach(async () => {
  cleanup();
  discardPendingRequests();
  await runCleanups();
  await AsyncStorage.clear();
});

afterAll(runCleanups);
