import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useMarkNotificationSeen } from '../api.js';
import { useNotificationStore } from '../NotificationProvider.jsx';
import { isMessageNotification } from '../notificationTypes.js';
import { useMatchOpener } from './useMatchOpener.js';

/**
 * Displays each notification from the socket and marks it seen. A match stays pending until
 * `topRoute` is the tabs, so that its screen never interrupts a chat, a form or a purchase.
 */
export function usePendingNotifications({ topRoute, displayNotification }) {
  const store = useNotificationStore();
  const pendingNotifications = useStore(store, state => state.pendingNotifications);
  const { isMatchShown, removeNotification } = store.getState();
  const openMatch = useMatchOpener();
  const { mutate: markNotificationSeen } = useMarkNotificationSeen();

  function finishNotification(notification) {
    removeNotification(notification.id);
    if (!isMessageNotification(notification)) {
      markNotificationSeen(notification.id);
    }
  }

  function handleMatchNotification(notification) {
    openMatch(notification);
    if (isMatchShown(notification.matchId)) {
      finishNotification(notification);
    }
  }

  const processNotification = useEffectEvent(notification => {
    if (!notification.isSilent) {
      displayNotification(notification);
    }
    if (notification.type === 'match') {
      handleMatchNotification(notification);
    } else {
      finishNotification(notification);
    }
  });

  useEffect(() => {
    if (topRoute) {
      pendingNotifications.forEach(notification => processNotification(notification));
    }
  }, [pendingNotifications, topRoute]);

  useMemberRemovalListener(userId => {
    // The store can already hold a notification that no render has seen.
    store
      .getState()
      .pendingNotifications.filter(notification => notification.userId === userId)
      .forEach(finishNotification);
  });
}
