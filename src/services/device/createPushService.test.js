import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Notifee's own JavaScript runs here, with its validators. Only its native module is a mock.
const nativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelDisplayedNotification: jest.fn(async () => {}),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  deleteChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getChannel: jest.fn(async () => null),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;

const mockHeadlessTaskProviders = new Map();
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {
    registerHeadlessTask: (taskName, getTask) => mockHeadlessTaskProviders.set(taskName, getTask),
  },
}));

// Notifee reads its native module and registers its headless task when it is loaded.
const { createPushService } = require('./createPushService.js');

const EVENT_NAME = 'app.notifee.notification-event';
const DATA = { type: 'message', matchId: 'match-1' };
const PRESS_EVENT = { type: 1, detail: { notification: { data: DATA } } };
const DISMISS_EVENT = { ...PRESS_EVENT, type: 0 };
const NOTIFICATION = {
  id: 'match-1',
  title: 'New message',
  body: 'Open the chat to read it.',
  channel: { id: 'messages', name: 'Messages' },
  data: DATA,
};

async function emitBackgroundEvent(event) {
  if (Platform.OS === 'android') {
    await mockHeadlessTaskProviders.get(EVENT_NAME)()(event);
  } else {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  }
}

beforeEach(() => nativeModule.getInitialNotification.mockResolvedValue(null));

describe('display', () => {
  it('passes the id, text and data to the native module', async () => {
    const { channel, ...expectedContent } = NOTIFICATION;

    await createPushService().displayNotification(NOTIFICATION);

    expect(nativeModule.displayNotification.mock.calls).toMatchObject([[expectedContent]]);
  });

  it('shows a banner that can be pressed while the app is in the foreground', async () => {
    const expectedOptions = Platform.select({
      ios: { foregroundPresentationOptions: { banner: true } },
      android: { channelId: 'messages-v2', pressAction: { id: 'default' } },
    });

    await createPushService().displayNotification(NOTIFICATION);

    const [[displayedNotification]] = nativeModule.displayNotification.mock.calls;
    expect(displayedNotification[Platform.OS]).toMatchObject(expectedOptions);
  });

  it('plays the default sound', async () => {
    await createPushService().displayNotification(NOTIFICATION);

    const { sound } =
      Platform.OS === 'android'
        ? nativeModule.createChannel.mock.calls[0][0]
        : nativeModule.displayNotification.mock.calls[0][0].ios;
    expect(sound).toBe('default');
  });

  if (Platform.OS === 'android') {
    it('deletes the silent channel that 1.0.0 created', async () => {
      nativeModule.getChannel.mockResolvedValueOnce({ id: 'messages', importance: 4 });

      await createPushService().displayNotification(NOTIFICATION);

      expect(nativeModule.deleteChannel.mock.calls).toEqual([['messages']]);
    });

    it('keeps a channel blocked that the member blocked in 1.0.0', async () => {
      nativeModule.getChannel.mockResolvedValueOnce({ id: 'messages', importance: 0 });

      await createPushService().displayNotification(NOTIFICATION);

      expect(nativeModule.createChannel.mock.calls[0][0].importance).toBe(0);
    });

    it('creates the channel with its translated name', async () => {
      await createPushService().displayNotification(NOTIFICATION);

      expect(nativeModule.createChannel.mock.calls).toMatchObject([
        [{ id: 'messages-v2', name: 'Messages', importance: 4 }],
      ]);
    });

    it('uses the SECRET lock screen visibility', async () => {
      await createPushService().displayNotification(NOTIFICATION);

      expect(nativeModule.displayNotification.mock.calls[0][0].android.visibility).toBe(-1);
    });
  }

  it('clears one notification by id', async () => {
    await createPushService().clearNotification('match-1');

    const cancelledId =
      Platform.OS === 'android'
        ? nativeModule.cancelAllNotificationsWithIds.mock.calls[0][0][0]
        : nativeModule.cancelDisplayedNotification.mock.calls[0][0];
    expect(cancelledId).toBe('match-1');
  });

  it('clears every displayed notification', async () => {
    await createPushService().clearAllNotifications();

    expect(nativeModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('maps authorizationStatus %i to %s', async (authorizationStatus, expectedResult) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
    const push = createPushService();

    expect(await push.hasPermission()).toBe(expectedResult);
    expect(await push.requestPermission()).toBe(expectedResult);
  });
});

describe('presses', () => {
  function subscribeToPresses() {
    const handlePress = jest.fn();
    createPushService().onNotificationPress(handlePress);
    return handlePress;
  }

  it('reports a press in the foreground', () => {
    const handlePress = subscribeToPresses();

    DeviceEventEmitter.emit(EVENT_NAME, PRESS_EVENT);

    expect(handlePress.mock.calls).toEqual([[DATA]]);
  });

  it('reports a press in the background', async () => {
    const handlePress = subscribeToPresses();

    await emitBackgroundEvent(PRESS_EVENT);

    expect(handlePress.mock.calls).toEqual([[DATA]]);
  });

  it('ignores a dismissal', () => {
    const handlePress = subscribeToPresses();

    DeviceEventEmitter.emit(EVENT_NAME, DISMISS_EVENT);

    expect(handlePress).not.toHaveBeenCalled();
  });

  it('returns a press that preceded the handler, once', async () => {
    const push = createPushService();

    await emitBackgroundEvent(PRESS_EVENT);

    expect([await push.takeUnhandledPress(), await push.takeUnhandledPress()]).toEqual([
      DATA,
      null,
    ]);
  });

  it('returns the notification that launched the app, once', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const push = createPushService();

    expect([await push.takeUnhandledPress(), await push.takeUnhandledPress()]).toEqual([
      DATA,
      null,
    ]);
  });

  it('discards an unhandled press when the notifications are cleared', async () => {
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const push = createPushService();
    await emitBackgroundEvent(PRESS_EVENT);

    await push.clearAllNotifications();

    expect(await push.takeUnhandledPress()).toBeNull();
  });
});
