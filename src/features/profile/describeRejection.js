import { i18n } from '../../i18n/i18n.js';

/** Returns `message` preceded by the reason, the faulty fields and the note of a rejected item. */
export function describeRejection({ rejectReason, rejectNote, rejectedFields = [] }, message) {
  const reason = i18n.t(`options.moderationReason.${rejectReason}`);
  const labels = rejectedFields.map(field => i18n.t(`profile.fields.${field}`)).join(', ');
  const lines = [
    i18n.t('profile.rejection.reason', { reason }),
    labels && i18n.t('profile.rejection.fields', { labels }),
    rejectNote && i18n.t('profile.rejection.note', { note: rejectNote }),
    message,
  ];
  return lines.filter(Boolean).join('\n');
}
