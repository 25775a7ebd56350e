import { useCallback, useRef } from 'react';
import { i18n } from '../../../i18n/i18n.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';
import { useNotificationOpener } from './useNotificationOpener.js';
import { getNotificationText, isKnownNotificationType } from '@wiama/common/notificationTexts.js';

const CHANNEL_ID_BY_TYPE = { match: 'matches', message: 'messages' };

function formatDisplayedNotification({ id, type, matchId, reason }) {
  const channelId = CHANNEL_ID_BY_TYPE[type] ?? 'account';
  return {
    // The notifications of one chat share an id, so each replaces the last.
    id: matchId ?? id,
    ...getNotificationText({ type, reason }, i18n.language),
    channel: { id: channelId, name: i18n.t(`notifications.channels.${channelId}`) },
    // Notifee refuses a null value in `data`.
    data: matchId ? { type, matchId } : { type },
  };
}

function showNotificationToast(notification, onPress) {
  showToast(i18n.t('notifications.toast', getNotificationText(notification, i18n.language)), {
    iconName: 'notifications',
    action: { label: i18n.t('notifications.view'), onPress },
  });
}

/**
 * Returns a function that displays a notification of a known type, unless it is about the chat
 * `openMatchId` or was displayed before: the socket and a remote push can both deliver it.
 */
export function useNotificationDisplay(openMatchId) {
  const { crashReporter, push } = useServices();
  const openNotification = useNotificationOpener();
  const handledIds = useRef(new Set());

  return useCallback(
    async notification => {
      const isRepeated = handledIds.current.has(notification.id);
      handledIds.current.add(notification.id);
      const isAboutOpenChat = openMatchId && notification.matchId === openMatchId;
      if (isRepeated || isAboutOpenChat || !isKnownNotificationType(notification.type)) {
        return;
      }
      try {
        if (await push.hasPermission()) {
          await push.displayNotification(formatDisplayedNotification(notification));
        } else if (!notification.matchId) {
          // Matches and messages have their own screen and badge. A decision would go unnoticed.
          showNotificationToast(notification, () => openNotification(notification));
        }
      } catch (error) {
        crashReporter.recordError(error);
      }
    },
    [crashReporter, openMatchId, openNotification, push],
  );
}
