import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice.jsx';
import { translateError } from '../../../i18n/translateError.js';
import { useOptions } from '../../../i18n/useOptions.js';

function RejectionNotice({ photo, photoNumber, onRemove }) {
  const { t } = useTranslation();
  const reason = useOptions().getOptionLabel('moderationReason', photo.rejectReason);
  return (
    <Notice
      tone="destructive"
      iconName="alert-circle"
      title={t('photos.rejection.title', { photoNumber, reason })}
      message={photo.rejectNote || t('photos.rejection.message')}
      action={{
        label: t('photos.rejection.remove', { photoNumber }),
        onPress: () => onRemove(photo.id),
      }}
    />
  );
}

/** Gives the reason for each failed upload and each rejected photo. */
export function PhotoNotices({ photos, uploads, onRemove }) {
  const { t } = useTranslation();
  return (
    <>
      {uploads.map(
        (upload, uploadIndex) =>
          upload.error && (
            <Notice
              key={upload.clientId}
              iconName="alert-circle"
              title={t('photos.upload.failed', { photoNumber: photos.length + uploadIndex + 1 })}
              message={translateError(upload.error)}
            />
          ),
      )}
      {photos.map(
        (photo, photoIndex) =>
          photo.moderation === 'rejected' && (
            <RejectionNotice
              key={photo.id}
              photo={photo}
              photoNumber={photoIndex + 1}
              onRemove={onRemove}
            />
          ),
      )}
    </>
  );
}
