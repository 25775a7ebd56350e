import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { showToast } from '../../../services/toasts.js';
import { useBlockMember } from '../api.js';

/** Asks for confirmation, then blocks `member`: `{userId, firstName, gender}`. */
export function BlockSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { userId, firstName: name, gender } = member;
  const blockMember = useBlockMember({
    onSuccess() {
      onClose();
      showToast(t('safety.block.done', { name }));
    },
  });

  return (
    <ConfirmSheet
      title={t('safety.block.title', { name })}
      message={t('safety.block.message', { name, context: gender })}
      confirmLabel={t('safety.block.confirm')}
      isDestructive
      isLoading={blockMember.isPending}
      onConfirm={() => blockMember.mutate(userId)}
      onClose={onClose}
    />
  );
}
