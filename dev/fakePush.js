import { createStore } from 'zustand/vanilla';

const UNKNOWN_MATCH_ID = '00000000-0000-4000-8000-000000000000';

function createRandomId() {
  return `dev-${Math.random().toString(36).slice(2)}`;
}

/**
 * Creates a PushService whose displayed notifications are `store`'s `notifications`, which
 * FakeNotificationBanner draws. The permission starts granted.
 */
export function createFakePush() {
  const store = createStore(() => ({ notifications: [], permission: 'granted' }));
  const handlers = { message: null, press: null };
  let token = null;
  let unhandledPressData = null;
  let latestMatchId = UNKNOWN_MATCH_ID;

  function setHandler(eventName, handler) {
    handlers[eventName] = handler;
    return () => {
      handlers[eventName] = null;
    };
  }

  function getNotificationsWithout(id) {
    return store.getState().notifications.filter(notification => notification.id !== id);
  }

  function emitMessage(payload) {
    handlers.message?.({ id: createRandomId(), matchId: null, reason: null, ...payload });
  }

  /** `permission` is 'granted', 'denied', or 'undetermined', which the next request grants. */
  function setPermission(permission) {
    store.setState({ permission });
  }

  async function hasPermission() {
    return store.getState().permission === 'granted';
  }

  return {
    async register() {
      token ??= createRandomId();
      return token;
    },
    async unregister() {
      token = null;
    },
    onMessage: handler => setHandler('message', handler),

    hasPermission,
    requestPermission() {
      if (store.getState().permission === 'undetermined') {
        setPermission('granted');
      }
      return hasPermission();
    },

    async displayNotification(notification) {
      latestMatchId = notification.data.matchId ?? latestMatchId;
      store.setState({
        notifications: [...getNotificationsWithout(notification.id), notification],
      });
    },
    clearNotification: async id => store.setState({ notifications: getNotificationsWithout(id) }),
    clearAllNotifications: async () => store.setState({ notifications: [] }),
    onNotificationPress: handler => setHandler('press', handler),
    async takeUnhandledPress() {
      const pressData = unhandledPressData;
      unhandledPressData = null;
      return pressData;
    },

    store,
    emitMessage,
    setPermission,
    pressNotification({ id, data }) {
      store.setState({ notifications: getNotificationsWithout(id) });
      unhandledPressData = handlers.press ? null : data;
      handlers.press?.(data);
    },
    controls: {
      title: 'Notifications',
      actions: {
        'Push a match': () => emitMessage({ type: 'match', matchId: latestMatchId }),
        'Push a photo rejection': () => emitMessage({ type: 'photo_rejected', reason: 'no_face' }),
        'Reset the notification permission': () => setPermission('undetermined'),
        'Deny the notification permission': () => setPermission('denied'),
      },
    },
  };
}
