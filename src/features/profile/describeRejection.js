import { i18n } from '../../i18n/i18n.js';

/** Returns `message` preceded by the reason and the moderator's note of a rejected item. */
export function describeRejection({ rejectReason, rejectNote }, message) {
  const reason = i18n.t(`options.moderationReason.${rejectReason}`);
  const note = rejectNote && i18n.t('profile.rejection.note', { note: rejectNote });
  return [i18n.t('profile.rejection.reason', { reason }), note, message].filter(Boolean).join('\n');
}
