import { configure } from '@react-native-community/netinfo';
import { createNetworkMonitor } from './createNetworkMonitor.js';

const mockListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  addEventListener(listener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

const API_URL = 'https://api.wiama.example';

function emitNetworkState(state) {
  mockListeners.forEach(listener => listener(state));
}

describe('createNetworkMonitor', () => {
  it.each([
    [true, { isConnected: true, isInternetReachable: true }],
    [true, { isConnected: true, isInternetReachable: null }],
    [true, { isConnected: null, isInternetReachable: null }],
    [false, { isConnected: true, isInternetReachable: false }],
    [false, { isConnected: false, isInternetReachable: null }],
  ])('reports isOnline %p for %j', (expectedIsOnline, state) => {
    const listener = jest.fn();
    createNetworkMonitor(API_URL).subscribe(listener);

    emitNetworkState(state);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  it('stops calling the listener after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = createNetworkMonitor(API_URL).subscribe(listener);

    unsubscribe();
    emitNetworkState({ isConnected: false, isInternetReachable: false });

    expect(listener).not.toHaveBeenCalled();
  });

  it('probes the health route of the API', () => {
    createNetworkMonitor(API_URL);

    expect(configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.wiama.example/health');
  });

  it('counts a 503 response as a working connection', async () => {
    createNetworkMonitor(API_URL);

    expect(await configure.mock.lastCall[0].reachabilityTest({ status: 503 })).toBe(true);
  });
});
