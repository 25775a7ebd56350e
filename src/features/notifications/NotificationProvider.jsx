import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useSocketEvent } from '../../services/socket/useSocketEvent.js';
import { createNotificationStore } from './store/createNotificationStore.js';
import { isKnownNotificationType } from '@wiama/common/notificationTexts.js';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';

const NotificationStoreContext = createContext(null);

/**
 * Queues the socket's notifications for NotificationRouter, which mounts later, once the account
 * has loaded. It clears an ended match's notification, and at sign-out all of them and the token.
 */
export function NotificationProvider({ children }) {
  const { crashReporter, push, session } = useServices();
  const [store] = useState(createNotificationStore);

  useSocketEvent(SOCKET_EVENTS.notificationNew, notification => {
    // An unknown type stays unseen, so the server delivers it again once the app is updated.
    if (isKnownNotificationType(notification.type)) {
      store.getState().addNotification(notification);
    }
  });
  useSocketEvent(SOCKET_EVENTS.matchEnded, ({ matchId }) => {
    push.clearNotification(matchId).catch(crashReporter.recordError);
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
