import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { showToast } from '../../../services/toasts.js';
import { useUnblockMember } from '../api.js';

export function UnblockSheet({ block, onClose }) {
  const { t } = useTranslation();
  const { blockedId, firstName: name } = block;
  const unblockMember = useUnblockMember({
    onSuccess() {
      onClose();
      showToast(t('safety.unblock.done', { name }));
    },
  });

  return (
    <ConfirmSheet
      title={t('safety.unblock.title', { name })}
      message={t('safety.unblock.message')}
      confirmLabel={t('safety.unblock.action')}
      isLoading={unblockMember.isPending}
      onConfirm={() => unblockMember.mutate(blockedId)}
      onClose={onClose}
    />
  );
}
