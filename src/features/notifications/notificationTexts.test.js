import { i18n } from '../../i18n/i18n.js';
import { NOTIFICATION_TYPES } from './notificationTypes.js';
import { LOCALES, MODERATION_REASONS } from '@wiama/common/enums.js';
import { getNotificationText, NOTIFICATION_TEXTS } from '@wiama/common/notificationTexts.js';

describe('getNotificationText', () => {
  it.each(LOCALES)('uses the option label of every rejection reason in %s', locale => {
    for (const reason of MODERATION_REASONS) {
      const { body } = getNotificationText({ type: 'photo_rejected', reason }, locale);

      expect(body).toContain(i18n.t(`options.moderationReason.${reason}`, { lng: locale }));
    }
  });
});

describe('NOTIFICATION_TYPES', () => {
  it.each(LOCALES)('has the types that have a text in %s', locale => {
    expect(Object.keys(NOTIFICATION_TYPES).sort()).toEqual(
      Object.keys(NOTIFICATION_TEXTS[locale]).sort(),
    );
  });
});
