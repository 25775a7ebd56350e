import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { OfflineNotice } from '../../../components/OfflineNotice.jsx';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useAccount } from '../../account/api.js';
import { getPhotoStatus, movePhotoId } from '../photoRules.js';
import { TILE_STYLE } from './tileStyle.js';

/** The actions on `photo`, one of `photos`. They can produce every order that dragging can. */
export function PhotoMenuSheet({ photo, photos, onReorder, onRemove, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const photoAccessMode = useAccount(account => account.user.photoAccessMode);
  const photoIndex = photos.indexOf(photo);
  const status = getPhotoStatus(photo, photos);

  function createMoveItem(iconName, label, targetIndex) {
    function movePhoto() {
      onReorder(movePhotoId(photos, photo.id, targetIndex));
      onClose();
      AccessibilityInfo.announceForAccessibility(
        t('photos.menu.moved', { photoNumber: targetIndex + 1 }),
      );
    }
    return { iconName, label, onPress: movePhoto };
  }

  const items = [
    status === 'approved' && createMoveItem('star-outline', t('photos.menu.makeMain'), 0),
    photoIndex > 0 && createMoveItem('arrow-back', t('photos.menu.moveEarlier'), photoIndex - 1),
    photoIndex < photos.length - 1 &&
      createMoveItem('arrow-forward', t('photos.menu.moveLater'), photoIndex + 1),
    {
      iconName: 'trash-outline',
      label: t('photos.remove.action'),
      isDestructive: true,
      onPress: () => onRemove(photo.id),
    },
  ].filter(Boolean);

  return (
    <MenuSheet
      title={t('photos.menu.title', { photoNumber: photoIndex + 1 })}
      items={items.map(item => ({ ...item, isDisabled: !isOnline }))}
      onClose={onClose}
    >
      <View style={styles.summary}>
        <MemberPhoto isThumbnail photo={photo} style={styles.thumbnail} />
        <AppText color="textSecondary" style={styles.description}>
          {t(`photos.statusDescription.${status}`, { context: photoAccessMode })}
        </AppText>
      </View>
      <OfflineNotice messageKey="photos.menu.offline" />
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  thumbnail: { ...TILE_STYLE, width: 64 },
  description: { flex: 1 },
});
