import { createStore } from 'zustand/vanilla';

/** Creates the notification state of one signed-in account. */
export function createNotificationStore() {
  return createStore((set, get) => ({
    /** What the socket has delivered and NotificationRouter has not finished with. */
    pendingNotifications: [],
    /** The matches whose Match screen must not open, because the member already knows of them. */
    announcedMatchIds: [],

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

    isMatchAnnounced: matchId => get().announcedMatchIds.includes(matchId),

    markMatchAnnounced(matchId) {
      if (!get().isMatchAnnounced(matchId)) {
        set({ announcedMatchIds: [...get().announcedMatchIds, matchId] });
      }
    },
  }));
}
