import { restoreLocale } from '../../i18n/i18n.js';
import { createHttpClient } from '../../services/http/createHttpClient.js';
import { createAccountStorage } from '../../services/session/createAccountStorage.js';
import { readDisplayHistory, runDisplayOnce } from './displayHistory.js';
import { displaySystemNotification } from './displaySystemNotification.js';
import { isMessageNotification } from './notificationTypes.js';
import { isKnownNotificationType } from '@wiama/common/notificationTexts.js';

/** Clears the message notification of each chat that `unseenNotifications` no longer includes. */
async function clearReadChats(push, accountStorage, unseenNotifications) {
  const entries = await readDisplayHistory(accountStorage);
  const matchIds = new Set(entries.filter(isMessageNotification).map(entry => entry.matchId));
  unseenNotifications.forEach(({ matchId }) => matchIds.delete(matchId));
  await Promise.all([...matchIds].map(matchId => push.clearNotification(matchId)));
}

/**
 * The background task. It displays the unseen notifications, marks none of them seen, and sends no
 * request that counts as opening the app.
 */
export async function checkNotifications({ config, push, session }) {
  if (!(await push.hasPermission())) {
    return;
  }
  await Promise.all([session.restoreSession(), restoreLocale()]);
  const credentials = session.getCredentials();
  if (!credentials) {
    return;
  }
  const accountStorage = createAccountStorage(credentials.userId);
  const httpClient = createHttpClient(config.apiUrl, session, { canEndSession: false });
  const { notifications } = (await httpClient.get('/notifications')).data;

  for (const notification of notifications) {
    if (!notification.isSilent && isKnownNotificationType(notification.type)) {
      await runDisplayOnce(accountStorage, notification, () =>
        displaySystemNotification(push, notification),
      );
    }
  }
  await clearReadChats(push, accountStorage, notifications);
}
