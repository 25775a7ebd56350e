import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReasonList } from '../../../components/lists/ReasonList.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { showToast } from '../../../services/toasts.js';
import { useReportMember } from '../api.js';
import { REPORT_REASONS } from '@wiama/common/enums.js';

/**
 * Reports `member`, `{userId, firstName, gender}`, with one tap on a reason.
 * @param {string} props.context 'profile', or 'photo' or 'message' with its id as `refId`.
 * @param {boolean} [props.isFromGuardian] The message is in a shared chat, so nobody is hidden.
 */
export function ReportSheet({ member, context, refId, isFromGuardian, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId: targetUserId, firstName: name, gender } = member;
  const reportMember = useReportMember({
    hidesMember: !isFromGuardian,
    onSuccess(report) {
      onClose();
      if (report) {
        navigation.navigate('ReportSent', { reportId: report.id, name, isFromGuardian });
      } else {
        showToast(t('safety.reportSent.title'));
      }
    },
  });

  return (
    <BottomSheet title={t(`safety.report.title.${context}`, { name })} onClose={onClose}>
      <Notice
        tone="neutral"
        iconName="lock-closed"
        message={t('safety.report.effect', { name, context: isFromGuardian ? 'guardian' : gender })}
      />
      <ReasonList
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`safety.report.reasons.${value}`),
        }))}
        pendingReason={reportMember.isPending ? reportMember.variables.reason : null}
        onSelect={reason => reportMember.mutate({ targetUserId, context, refId, reason })}
      />
    </BottomSheet>
  );
}
