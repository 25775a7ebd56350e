import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { usePhotoOrder } from '../hooks/usePhotoOrder.js';
import { usePhotoUploads } from '../hooks/usePhotoUploads.js';
import { PhotoGrid } from './PhotoGrid.jsx';
import { PhotoMenuSheet } from './PhotoMenuSheet.jsx';
import { PhotoNotices } from './PhotoNotices.jsx';
import { PhotoSourceSheet } from './PhotoSourceSheet.jsx';
import { RemovePhotoSheet } from './RemovePhotoSheet.jsx';
import { MAX_PHOTO_COUNT } from '@wiama/common/limits.js';

function getUploadStatus(uploads) {
  if (uploads.length === 0) {
    return 'idle';
  }
  return uploads.every(upload => upload.error) ? 'failed' : 'uploading';
}

/**
 * Adds, removes and reorders the member's photos, and saves each change at once. Unmounting discards
 * the unfinished uploads, so `onUploadStatusChange` receives 'idle', 'uploading' or 'failed'.
 */
export function PhotoEditor({ onUploadStatusChange }) {
  const { t } = useTranslation();
  const { photos, reorderPhotos } = usePhotoOrder();
  const { uploads, startUploads, retryUpload, cancelUpload } = usePhotoUploads();
  const [sheet, setSheet] = useState(null);

  const uploadStatus = getUploadStatus(uploads);
  useEffect(() => {
    onUploadStatusChange(uploadStatus);
  }, [onUploadStatusChange, uploadStatus]);

  const emptySlotCount = MAX_PHOTO_COUNT - photos.length - uploads.length;
  // A sheet closes by itself when its photo is removed, on this phone or on another.
  const selectedPhoto = photos.find(photo => photo.id === sheet?.photoId);
  const openSourceSheet = () => setSheet({ name: 'source' });
  const openRemoveSheet = photoId => setSheet({ name: 'remove', photoId });
  const closeSheet = () => setSheet(null);

  return (
    <View style={styles.editor}>
      <PhotoGrid
        photos={photos}
        uploads={uploads}
        onAdd={openSourceSheet}
        onSelect={photoId => setSheet({ name: 'menu', photoId })}
        onReorder={reorderPhotos}
        onRetryUpload={retryUpload}
        onCancelUpload={cancelUpload}
      />
      {photos.length > 1 && (
        <AppText variant="secondary" color="textSecondary">
          {t('photos.reorderHint')}
        </AppText>
      )}
      <PhotoNotices photos={photos} uploads={uploads} onRemove={openRemoveSheet} />

      {sheet?.name === 'source' && emptySlotCount > 0 && (
        <PhotoSourceSheet maxCount={emptySlotCount} onPick={startUploads} onClose={closeSheet} />
      )}
      {sheet?.name === 'menu' && selectedPhoto && (
        <PhotoMenuSheet
          photo={selectedPhoto}
          photos={photos}
          onReorder={reorderPhotos}
          onRemove={openRemoveSheet}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'remove' && selectedPhoto && (
        <RemovePhotoSheet photoId={selectedPhoto.id} onAdd={openSourceSheet} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
});
