import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../services/session/AccountScope.jsx';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';
import { createNotificationStore } from './store/createNotificationStore.js';
import { isKnownNotificationType } from '@wiama/common/notificationTexts.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const NotificationStoreContext = createContext(null);

/**
 * Queues the socket's notifications for NotificationRouter, which is mounted only once the account
 * has loaded and while the app is unlocked. It clears the notifications of a chat that has ended or
 * was read on any phone, and at sign-out all of them and the token.
 */
export function NotificationProvider({ children }) {
  const { crashReporter, push, session } = useServices();
  const { userId } = useAccountScope();
  const [store] = useState(createNotificationStore);

  function clearChatNotifications(matchId) {
    store.getState().silenceMatch(matchId);
    push.clearNotification(matchId).catch(crashReporter.recordError);
  }

  useSocketEvent(SOCKET_EVENTS.notificationNew, notification => {
    // An unknown type stays unseen, so the server delivers it again once the app is updated.
    if (isKnownNotificationType(notification.type)) {
      store.getState().addNotification(notification);
    }
  });
  useSocketEvent(SOCKET_EVENTS.matchEnded, ({ matchId }) => clearChatNotifications(matchId));
  useSocketEvent(SOCKET_EVENTS.messageRead, ({ matchId, readerId, unreadCount }) => {
    if (readerId === userId && unreadCount === 0) {
      clearChatNotifications(matchId);
    }
  });
  useEffect(
    () =>
      session.addSignOutListener(() =>
        Promise.all([push.clearAllNotifications(), push.unregister()]),
      ),
    [push, session],
  );

  return <NotificationStoreContext value={store}>{children}</NotificationStoreContext>;
}

export function useNotificationStore() {
  return useContext(NotificationStoreContext);
}
