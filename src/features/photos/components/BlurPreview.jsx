import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { findMainPhoto } from '../photoRules.js';
import { TILE_STYLE } from './tileStyle.js';

/** Shows the member the blurred rendition that others receive before a match. */
export function BlurPreview() {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const photo = useAccount(({ photos }) => findMainPhoto(photos) ?? photos[0]);
  const photoAccessMode = useAccount(account => account.user.photoAccessMode);
  return (
    <View style={styles.card}>
      <MemberPhoto photo={{ ...photo, isClear: false }} style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="bodyBold">{t('photos.blurPreview.title')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('photos.blurPreview.message', { context: photoAccessMode })}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    padding: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.fillSubtle,
  },
  photo: { ...TILE_STYLE, width: 72 },
  texts: { flex: 1, gap: SPACING.xs },
});
