import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { SPACING } from '../../../constants/theme.js';
import { TILE_STYLE } from './tileStyle.js';

const BADGE_TONE_BY_STATUS = { main: 'darkOverlay', pending: 'warning', rejected: 'destructive' };

/** One of the member's own photos, with a badge unless its `status` is 'approved'. */
export function OwnPhotoTile({ photo, status, style }) {
  const { t } = useTranslation();
  const tone = BADGE_TONE_BY_STATUS[status];
  return (
    <MemberPhoto isThumbnail photo={photo} style={[styles.tile, style]}>
      {tone && <Badge label={t(`photos.status.${status}`)} tone={tone} style={styles.badge} />}
    </MemberPhoto>
  );
}

const styles = StyleSheet.create({
  tile: { ...TILE_STYLE, justifyContent: 'flex-end' },
  badge: { marginHorizontal: SPACING.xs, marginBottom: SPACING.s, paddingVertical: SPACING.xs },
});
