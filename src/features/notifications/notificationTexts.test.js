import { i18n } from '../../i18n/i18n.js';
import { LOCALES, MODERATION_REASONS } from '@wiama/common/enums.js';
import { getNotificationText } from '@wiama/common/notificationTexts.js';

describe('getNotificationText', () => {
  it.each(LOCALES)('uses the option label of every rejection reason in %s', locale => {
    for (const reason of MODERATION_REASONS) {
      const { body } = getNotificationText({ type: 'photo_rejected', reason }, locale);

      expect(body).toContain(i18n.t(`options.moderationReason.${reason}`, { lng: locale }));
    }
  });
});
