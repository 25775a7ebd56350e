import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { getPhotoStatus } from '../photoRules.js';
import { AddPhotoTile } from './AddPhotoTile.jsx';
import { OwnPhotoTile } from './OwnPhotoTile.jsx';
import { TileButton } from './TileButton.jsx';
import { UploadTile } from './UploadTile.jsx';
import { MAX_PHOTO_COUNT } from '@wiama/common/limits.js';

const COLUMN_COUNT = 3;

function createSlots(photos, uploads) {
  const emptySlotCount = Math.max(MAX_PHOTO_COUNT - photos.length - uploads.length, 0);
  return [
    ...photos.map(photo => ({ key: photo.id, photo })),
    ...uploads.map(upload => ({ key: upload.clientId, upload })),
    ...Array.from({ length: emptySlotCount }, (_value, emptySlotIndex) => ({
      key: `empty-${emptySlotIndex}`,
      isRepeated: emptySlotIndex > 0,
    })),
  ];
}

// The corner button opens the same menu as a tap, for members who cannot use gestures.
function DraggablePhoto({ photo, photoNumber, status, onPress }) {
  const { t } = useTranslation();
  return (
    <View>
      <Sortable.Handle>
        <Sortable.Touchable aria-hidden onTap={onPress}>
          <OwnPhotoTile photo={photo} status={status} />
        </Sortable.Touchable>
      </Sortable.Handle>
      <TileButton
        iconName="ellipsis-horizontal"
        label={t('photos.tileLabel', { photoNumber, status: t(`photos.status.${status}`) })}
        accessibilityHint={t('photos.tileHint')}
        onPress={onPress}
      />
    </View>
  );
}

/** Six slots: the saved photos, which can be dragged, then the uploads, then empty slots. */
export function PhotoGrid(props) {
  const { photos, uploads, onAdd, onSelect, onReorder, onRetryUpload, onCancelUpload } = props;
  const { haptics } = useServices();
  const isOnline = useIsOnline();

  function renderSlot({ item: { photo, upload, isRepeated }, index }) {
    const photoNumber = index + 1;
    if (photo) {
      return (
        <DraggablePhoto
          photo={photo}
          photoNumber={photoNumber}
          status={getPhotoStatus(photo, photos)}
          onPress={() => onSelect(photo.id)}
        />
      );
    }
    return (
      <Sortable.Handle mode="fixed-order">
        {upload ? (
          <UploadTile
            upload={upload}
            photoNumber={photoNumber}
            onRetry={onRetryUpload}
            onCancel={onCancelUpload}
          />
        ) : (
          <AddPhotoTile isRepeated={isRepeated} onPress={onAdd} />
        )}
      </Sortable.Handle>
    );
  }

  function handleDragEnd({ data: slots, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) {
      onReorder(slots.filter(slot => slot.photo).map(slot => slot.photo.id));
    }
  }

  return (
    <Sortable.Grid
      customHandle
      columns={COLUMN_COUNT}
      columnGap={SPACING.s}
      rowGap={SPACING.s}
      data={createSlots(photos, uploads)}
      renderItem={renderSlot}
      // Reanimated drops the last frame of an entering animation, which can leave a tile invisible.
      itemEntering={null}
      sortEnabled={isOnline}
      onDragStart={() => haptics.playLightImpact()}
      onDragEnd={handleDragEnd}
    />
  );
}
