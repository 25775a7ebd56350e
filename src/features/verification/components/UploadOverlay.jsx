import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';

/** Covers the stopped camera view while the frames are sent. `progress` is from 0 to 1. */
export function UploadOverlay({ progress, hasFailed }) {
  const { t } = useTranslation();
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View style={styles.overlay}>
      <Gradient />
      <Lattice />
      <Icon
        name={hasFailed ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        size={64}
        color={COLORS.white}
      />
      {!hasFailed && (
        <View
          accessible
          role="progressbar"
          aria-label={t('verification.prompts.upload.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.m,
  },
  track: { width: '50%', borderRadius: RADII.pill, backgroundColor: COLORS.scrim },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: COLORS.white },
});
