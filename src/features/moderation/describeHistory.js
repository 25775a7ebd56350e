import { i18n } from '../../i18n/i18n.js';

/** Returns the history of the item's member, such as "2 other reports · 1 rejection", or ''. */
export function describeHistory({ source, member }) {
  const counts = {
    // reportCount counts the reports by members, including the item itself.
    ...(source === 'member'
      ? { otherReports: member.reportCount - 1 }
      : { reports: member.reportCount }),
    upheldReports: member.upheldReportCount,
    rejections: member.rejectionCount,
    // The card has its own notice for a current suspension.
    suspensions: member.suspensionCount - (member.status === 'suspended' ? 1 : 0),
  };
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`moderation.history.${name}`, { count }));
  if (member.hasEarlierAccount) {
    parts.push(i18n.t('moderation.history.earlierAccount'));
  }
  return parts.join(' · ');
}
