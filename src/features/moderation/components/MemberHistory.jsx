import { useTranslation } from 'react-i18next';
import { DetailRow } from './DetailRow.jsx';

export function MemberHistory({ item }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.history' });
  const { reportCount, rejectionCount, suspensionCount } = item.member;
  // reportCount counts the reports by members, including the item itself.
  const isMemberReport = item.source === 'member';
  const otherReportCount = isMemberReport ? reportCount - 1 : reportCount;
  return (
    <>
      <DetailRow
        label={t(isMemberReport ? 'otherReports' : 'reports')}
        value={otherReportCount || t('none')}
        color={otherReportCount > 0 ? 'warning' : 'text'}
      />
      {rejectionCount > 0 && (
        <DetailRow label={t('rejections')} value={rejectionCount} color="warning" />
      )}
      {suspensionCount > 0 && (
        <DetailRow label={t('suspensions')} value={suspensionCount} color="destructive" />
      )}
    </>
  );
}
