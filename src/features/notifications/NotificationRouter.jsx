import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../services/deviceStatus.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { useNotificationDisplay } from './hooks/useNotificationDisplay.js';
import { usePendingNotifications } from './hooks/usePendingNotifications.js';
import { usePressedNotification } from './hooks/usePressedNotification.js';
import { usePushRegistration } from './hooks/usePushRegistration.js';
import { useTopRoute } from './hooks/useTopRoute.js';
import { useNotificationStore } from './NotificationProvider.jsx';
import { isChatScreen, LIKE_DISPLAY_ID } from './notificationTypes.js';

/** Connects notifications to navigation. It mounts beside a stack and draws nothing. */
export function NotificationRouter() {
  const { crashReporter, push } = useServices();
  const store = useNotificationStore();
  const isForeground = useIsForeground();
  const topRoute = useTopRoute();
  const openMatchId = isChatScreen(topRoute?.name) ? topRoute.params.matchId : null;
  const isLikedYouOpen = topRoute && getFocusedRouteNameFromRoute(topRoute) === 'LikedYou';
  // The display id of the notifications whose subject is on screen.
  const openDisplayId = isLikedYouOpen ? LIKE_DISPLAY_ID : openMatchId;
  const displayNotification = useNotificationDisplay(openDisplayId);
  const { storePress } = store.getState();

  useEffect(() => {
    if (openMatchId) {
      store.getState().markMatchShown(openMatchId);
    }
  }, [openMatchId, store]);

  useEffect(() => {
    if (openDisplayId) {
      push.clearNotification(openDisplayId).catch(crashReporter.recordError);
    }
  }, [crashReporter, openDisplayId, push]);

  // A press arrives before the return to the foreground, which is when App lock closes.
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    push
      .takeUnhandledPress()
      .then(pressData => pressData && storePress(pressData))
      .catch(crashReporter.recordError);
    return push.onNotificationPress(storePress);
  }, [crashReporter, isForeground, push, storePress]);

  // A remote push can arrive after its match has ended, so it never opens the Match screen.
  useEffect(() => push.onMessage(displayNotification), [displayNotification, push]);

  usePendingNotifications({ topRoute, displayNotification });
  usePressedNotification();
  usePushRegistration();
  return null;
}
