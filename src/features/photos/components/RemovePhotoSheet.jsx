import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useAccount } from '../../account/api.js';
import { useRemovePhoto } from '../api.js';
import { isOnlyApprovedPhoto } from '../photoRules.js';

/** Confirms the removal of `photoId`. For a member's only photo, it offers `onAdd` instead. */
export function RemovePhotoSheet({ photoId, onAdd, onClose }) {
  const { t } = useTranslation();
  const { user, photos } = useAccount();
  const { mutate: removePhoto, isPending } = useRemovePhoto();

  if (photos.length === 1 && user.status !== 'onboarding') {
    return (
      <ConfirmSheet
        title={t('photos.remove.onlyPhotoTitle')}
        message={t('errors.last_photo_required')}
        confirmLabel={t('photos.add')}
        onConfirm={onAdd}
        onClose={onClose}
      />
    );
  }
  const messageKey = isOnlyApprovedPhoto(photos, photoId) ? 'onlyApprovedMessage' : 'message';
  return (
    <ConfirmSheet
      isDestructive
      title={t('photos.remove.title')}
      message={t(`photos.remove.${messageKey}`)}
      confirmLabel={t('photos.remove.confirm')}
      isLoading={isPending}
      onConfirm={() => removePhoto(photoId)}
      onClose={onClose}
    />
  );
}
