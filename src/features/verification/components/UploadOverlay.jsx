import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';

/** Covers the stopped camera view while the frames are sent. `progress` is from 0 to 1. */
export function UploadOverlay({ progress, hasFailed }) {
  const { t } = useTranslation();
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
        <ProgressBar
          label={t('verification.prompts.upload.title')}
          progress={progress}
          style={styles.progressBar}
        />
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
  progressBar: { width: '50%' },
});
