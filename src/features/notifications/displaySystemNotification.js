import { i18n } from '../../i18n/i18n.js';
import { isAppLockEnabled } from '../../services/appLock/appLockSetting.js';
import { getDisplayId, NOTIFICATION_TYPES } from './notificationTypes.js';
import { getNotificationText } from '@wiama/common/notificationTexts.js';

async function getDisplayedText(notification) {
  return (await isAppLockEnabled())
    ? { title: i18n.t('notifications.neutral.title'), body: i18n.t('notifications.neutral.body') }
    : getNotificationText(notification, i18n.language);
}

export async function displaySystemNotification(push, notification) {
  const { type, matchId } = notification;
  const { channelId } = NOTIFICATION_TYPES[type];
  await push.displayNotification({
    id: getDisplayId(notification),
    ...(await getDisplayedText(notification)),
    channel: { id: channelId, name: i18n.t(`notifications.channels.${channelId}`) },
    // Notifee refuses a null value in `data`.
    data: matchId ? { type, matchId } : { type },
  });
}
