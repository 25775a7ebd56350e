import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { PALETTES } from '../../theme/palettes.js';

const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

function isGranted({ authorizationStatus }) {
  return GRANTED_STATUSES.includes(authorizationStatus);
}

async function displayNotification({ id, title, body, channel, data }) {
  // Creating an existing channel updates its name, which follows the app's language.
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  await notifee.displayNotification({
    id,
    title,
    body,
    data,
    android: {
      channelId: channel.id,
      // SECRET keeps the notification off a secured lock screen.
      visibility: AndroidVisibility.SECRET,
      smallIcon: 'ic_notification',
      color: PALETTES.light.accentFill,
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
  });
}

/**
 * Creates the PushService that docs/notifications.md describes. Call it from the entry point:
 * Android starts the JavaScript of a closed app for a press, before any component mounts.
 */
export function createPushService() {
  let pressHandler = null;
  let unhandledPressData = null;
  let hasReadInitialNotification = false;

  function dispatchPress({ data }) {
    if (pressHandler) {
      pressHandler(data);
    } else {
      unhandledPressData = data;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      dispatchPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    // No remote transport is bundled, so there is no token and no remote message.
    register: async () => null,
    unregister: async () => {},
    onMessage: () => () => {},

    hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),

    displayNotification,
    clearNotification: async id => notifee.cancelDisplayedNotification(id),
    async clearAllNotifications() {
      unhandledPressData = null;
      hasReadInitialNotification = true;
      await notifee.cancelDisplayedNotifications();
    },

    onNotificationPress(handler) {
      pressHandler = handler;
      return () => {
        pressHandler = null;
      };
    },

    /** Resolves, once, to the `data` of a press that came before any handler, or else to null. */
    async takeUnhandledPress() {
      const pressData = unhandledPressData;
      const readsInitialNotification = !pressData && !hasReadInitialNotification;
      unhandledPressData = null;
      hasReadInitialNotification = true;
      // iOS reports the press that launched the app as an event. Android may report it only here.
      return readsInitialNotification
        ? ((await notifee.getInitialNotification())?.notification.data ?? null)
        : pressData;
    },
  };
}
