import { createStore } from 'zustand/vanilla';
import { isKnownNotificationType } from '@wiama/common/notificationTexts.js';

/** Creates the notification state of one signed-in account. */
export function createNotificationStore() {
  return createStore((set, get) => ({
    /** What the socket has delivered and NotificationRouter has not finished with. */
    pendingNotifications: [],
    /** The matches whose Match screen must not open, because the member already knows of them. */
    shownMatchIds: [],
    /** The `{type, matchId}` of a pressed notification whose screen has not opened yet. */
    pressedNotification: null,

    addNotification(notification) {
      const { pendingNotifications } = get();
      if (!pendingNotifications.some(({ id }) => id === notification.id)) {
        set({ pendingNotifications: [...pendingNotifications, notification] });
      }
    },

    removeNotification(notificationId) {
      const { pendingNotifications } = get();
      set({ pendingNotifications: pendingNotifications.filter(({ id }) => id !== notificationId) });
    },

    storePress({ type, matchId }) {
      if (isKnownNotificationType(type)) {
        set({ pressedNotification: { type, matchId } });
      }
    },

    clearPress: () => set({ pressedNotification: null }),

    /** Prevents the pending notifications of `matchId` from being displayed or opening a screen. */
    silenceMatch(matchId) {
      const pendingNotifications = get().pendingNotifications.map(notification =>
        notification.matchId === matchId ? { ...notification, isSilent: true } : notification,
      );
      set({ pendingNotifications });
      get().markMatchShown(matchId);
    },

    isMatchShown: matchId => get().shownMatchIds.includes(matchId),

    markMatchShown(matchId) {
      if (!get().isMatchShown(matchId)) {
        set({ shownMatchIds: [...get().shownMatchIds, matchId] });
      }
    },
  }));
}
