import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { showToast } from '../../../services/toasts.js';
import { useSetPhotoAccess } from '../api.js';

/** Asks for confirmation, then reveals the own photos to `member` if `isGranted`, or hides them. */
export function PhotoAccessSheet({ matchId, member, isGranted, onClose }) {
  const keyPrefix = `chat.photoAccess.${isGranted ? 'reveal' : 'hide'}`;
  const { t } = useTranslation(undefined, { keyPrefix });
  const name = member.firstName;
  const setPhotoAccess = useSetPhotoAccess(matchId, {
    onSuccess() {
      onClose();
      showToast(t('done', { name }));
    },
  });

  return (
    <ConfirmSheet
      title={t('title', { name })}
      message={t('message', { name })}
      confirmLabel={t('confirm')}
      isLoading={setPhotoAccess.isPending}
      onConfirm={() => setPhotoAccess.mutate({ isGranted })}
      onClose={onClose}
    />
  );
}
