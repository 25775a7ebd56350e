import { useEffect } from 'react';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useNotificationDisplay } from './hooks/useNotificationDisplay.js';
import { useNotificationOpener } from './hooks/useNotificationOpener.js';
import { usePendingNotifications } from './hooks/usePendingNotifications.js';
import { usePushRegistration } from './hooks/usePushRegistration.js';
import { useTopRoute } from './hooks/useTopRoute.js';
import { useNotificationStore } from './NotificationProvider.jsx';

/** Connects notifications to navigation. It mounts beside the member's stack and draws nothing. */
export function NotificationRouter() {
  const { crashReporter, push } = useServices();
  const store = useNotificationStore();
  const topRoute = useTopRoute();
  const openMatchId = topRoute?.name === 'Chat' ? topRoute.params.matchId : null;
  const displayNotification = useNotificationDisplay(openMatchId);
  const openNotification = useNotificationOpener();

  useEffect(() => {
    if (openMatchId) {
      store.getState().markMatchShown(openMatchId);
      push.clearNotification(openMatchId).catch(crashReporter.recordError);
    }
  }, [crashReporter, openMatchId, push, store]);

  useEffect(() => {
    push
      .takeUnhandledPress()
      .then(pressData => pressData && openNotification(pressData))
      .catch(crashReporter.recordError);
    return push.onNotificationPress(openNotification);
  }, [crashReporter, openNotification, push]);

  // A remote push can arrive after its match has ended, so it never opens the Match screen.
  useEffect(() => push.onMessage(displayNotification), [displayNotification, push]);

  usePendingNotifications({ topRoute, displayNotification });
  usePushRegistration();
  return null;
}
