import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { AddPhotoTile } from '../../photos/components/AddPhotoTile.jsx';
import { OwnPhotoTile } from '../../photos/components/OwnPhotoTile.jsx';
import { getPhotoStatus } from '../../photos/photoRules.js';
import { EditableCard } from './EditableCard.jsx';

const COLUMN_COUNT = 3;

/** The member's photos with their statuses and rejection reasons. Every tile opens the editor. */
export function PhotosCard({ photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoAccessMode = useAccount(account => account.user.photoAccessMode);
  const openEditor = () => navigation.navigate('EditPhotos');

  function renderPhoto(photo, photoIndex) {
    const status = getPhotoStatus(photo, photos);
    const label = t('photos.tileLabel', {
      photoNumber: photoIndex + 1,
      status: t(`photos.status.${status}`),
    });
    return (
      <Touchable key={photo.id} label={label} onPress={openEditor} style={styles.cell}>
        <OwnPhotoTile photo={photo} status={status} />
      </Touchable>
    );
  }

  function renderRejection({ id, moderation, rejectReason }, photoIndex) {
    if (moderation !== 'rejected') {
      return null;
    }
    const reason = t(`options.moderationReason.${rejectReason}`);
    const message = t('photos.rejection.title', { photoNumber: photoIndex + 1, reason });
    return <Notice key={id} tone="destructive" iconName="alert-circle" message={message} />;
  }

  return (
    <EditableCard title={t('profile.sections.photos')} onEdit={openEditor}>
      <View style={styles.grid}>
        {photos.map(renderPhoto)}
        {photos.length % COLUMN_COUNT !== 0 && (
          <View style={styles.cell}>
            <AddPhotoTile onPress={openEditor} />
          </View>
        )}
      </View>
      {photos.map(renderRejection)}
      <AppText variant="secondary" color="textSecondary">
        {t('profile.photosNote', { context: photoAccessMode })}
      </AppText>
    </EditableCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Slightly under a third, or rounding can wrap the last column.
  cell: { width: '33.33%', padding: SPACING.xs },
});
