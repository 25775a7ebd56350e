import { useCallback } from 'react';
import { i18n } from '../../../i18n/i18n.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { showToast } from '../../../services/toasts.js';
import { runDisplayOnce } from '../displayHistory.js';
import { displaySystemNotification } from '../displaySystemNotification.js';
import { useNotificationStore } from '../NotificationProvider.jsx';
import { getDisplayId, NOTIFICATION_TYPES } from '../notificationTypes.js';
import { getNotificationText, isKnownNotificationType } from '@wiama/common/notificationTexts.js';

function showNotificationToast(notification, onPress) {
  showToast(i18n.t('notifications.toast', getNotificationText(notification, i18n.language)), {
    iconName: 'notifications',
    action: { label: i18n.t('notifications.view'), onPress },
  });
}

/**
 * Returns a function that displays a notification of a known type once, unless its display id is
 * `openDisplayId`.
 */
export function useNotificationDisplay(openDisplayId) {
  const { crashReporter, push } = useServices();
  const { accountStorage } = useAccountScope();
  const { storePress } = useNotificationStore().getState();

  return useCallback(
    notification => {
      const { type } = notification;
      if (!isKnownNotificationType(type) || getDisplayId(notification) === openDisplayId) {
        return;
      }
      runDisplayOnce(accountStorage, notification, async () => {
        if (await push.hasPermission()) {
          await displaySystemNotification(push, notification);
        } else if (NOTIFICATION_TYPES[type].channelId === 'account') {
          // The other types have a screen or a badge. A decision would go unnoticed.
          showNotificationToast(notification, () => storePress(notification));
        }
      }).catch(crashReporter.recordError);
    },
    [accountStorage, crashReporter, openDisplayId, push, storePress],
  );
}
