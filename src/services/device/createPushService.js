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

/**
 * Creates the Android channel, or updates its name, and resolves to its id. Version 1.0.0 created a
 * silent channel as `id`. Android keeps a channel's sound, even through deletion, so a channel with
 * another id replaces that one and takes the importance that the member gave it.
 */
async function createChannel({ id, name }) {
  const channelId = `${id}-v2`;
  const silentChannel = await notifee.getChannel(id);
  const importance = silentChannel?.importance ?? AndroidImportance.HIGH;
  await notifee.createChannel({ id: channelId, name, importance, sound: 'default' });
  if (silentChannel) {
    await notifee.deleteChannel(id);
  }
  return channelId;
}

async function displayNotification({ id, title, body, channel, data }) {
  const channelId = await createChannel(channel);
  await notifee.displayNotification({
    id,
    title,
    body,
    data,
    ios: { sound: 'default' },
    android: {
      channelId,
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
 * Creates the PushService that docs/billing-and-push.md describes. Call it from the entry point:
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
