import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useDiscardRevision } from '../api.js';
import { describeRejection } from '../describeRejection.js';

/** Explains the pending or rejected revision of `profile`, and offers the approved text if any. */
export function RevisionNotice({ profile }) {
  const { t } = useTranslation();
  const discardRevision = useDiscardRevision();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRejected = profile.revisionStatus === 'rejected';
  const hasApprovedValues = profile.moderation === 'approved';
  const keyPrefix = `profile.revision.${hasApprovedValues ? 'edit' : 'first'}.${profile.revisionStatus}`;
  const message = t(`${keyPrefix}.message`);
  const restoreAction = {
    label: t('profile.revision.restore.action'),
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <Notice
        tone={isRejected ? 'destructive' : 'warning'}
        iconName={isRejected ? 'alert-circle' : 'time'}
        title={t(`${keyPrefix}.title`)}
        message={isRejected ? describeRejection(profile, message) : message}
        action={hasApprovedValues ? restoreAction : undefined}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.revision.restore.title')}
          message={t('profile.revision.restore.message')}
          confirmLabel={t('profile.revision.restore.confirm')}
          isDestructive
          isLoading={discardRevision.isPending}
          onConfirm={discardRevision.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
