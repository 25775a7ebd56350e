import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { PhotoPane } from './PhotoPane.jsx';

const SELFIE_WIDTH = 96;

/**
 * A PhotoPane beside the member's `verifiedSelfie`, if any, which a tap enlarges to the same width.
 * Other props are those of PhotoPane.
 */
export function PhotoComparison({ verifiedSelfie, ...paneProps }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const [isSelfieEnlarged, setIsSelfieEnlarged] = useState(false);
  const selfieLabel = t('moderation.photo.verifiedSelfie');
  return (
    <View style={styles.row}>
      {paneProps.photos.length > 0 && <PhotoPane {...paneProps} fillsHeight />}
      {verifiedSelfie && (
        <Touchable
          label={selfieLabel}
          aria-expanded={isSelfieEnlarged}
          onPress={() => setIsSelfieEnlarged(!isSelfieEnlarged)}
          style={[styles.selfie, isSelfieEnlarged && styles.enlargedSelfie]}
        >
          <MemberPhoto photo={verifiedSelfie} style={styles.selfiePhoto} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {selfieLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = colors => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.s },
  selfie: { width: SELFIE_WIDTH, alignSelf: 'flex-start', gap: SPACING.xs },
  enlargedSelfie: { width: '49%' },
  selfiePhoto: { aspectRatio: 3 / 4, borderRadius: RADII.tile, backgroundColor: colors.fill },
});
