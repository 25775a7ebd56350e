import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { showToast } from '../../../services/toasts.js';
import { useReinstateMember } from '../suspensionApi.js';

export function ReinstateSheet({ userId, name, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.suspensions' });
  const reinstateMember = useReinstateMember({
    onReinstated({ isRepeat }) {
      onClose();
      showToast(t(isRepeat ? 'alreadyDone' : 'done', { name }));
    },
  });

  return (
    <ConfirmSheet
      title={t('confirmTitle', { name })}
      message={t('confirmMessage')}
      confirmLabel={t('reinstate')}
      isLoading={reinstateMember.isPending}
      onConfirm={() => reinstateMember.mutate(userId)}
      onClose={onClose}
    />
  );
}
