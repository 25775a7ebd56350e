import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { TileButton } from './TileButton.jsx';
import { TILE_STYLE } from './tileStyle.js';

function ProgressOverlay({ progress, photoNumber }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme(createStyles);
  return (
    <View style={styles.overlay}>
      <ActivityIndicator aria-hidden color={colors.onDark} />
      <ProgressBar
        label={t('photos.upload.progress', { photoNumber })}
        progress={progress}
        style={styles.progressBar}
      />
    </View>
  );
}

function FailureOverlay({ error, photoNumber, onRetry }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  if (!error.isTransient) {
    return (
      <View style={styles.overlay}>
        <Icon name="alert-circle" size={28} color="onDark" />
      </View>
    );
  }
  return (
    <Touchable
      label={t('photos.upload.retry', { photoNumber })}
      onPress={onRetry}
      style={styles.overlay}
    >
      <Icon name="refresh" size={28} color="onDark" />
      <AppText variant="captionBold" color="onDark">
        {t('common.retry')}
      </AppText>
    </Touchable>
  );
}

/** A picked photo that is being uploaded, or whose upload failed. */
export function UploadTile({ upload, photoNumber, onRetry, onCancel }) {
  const { t } = useTranslation();
  const { file, progress, error } = upload;
  return (
    <MemberPhoto photo={{ localUri: file.uri, isClear: true }} style={TILE_STYLE}>
      {error ? (
        <FailureOverlay error={error} photoNumber={photoNumber} onRetry={() => onRetry(upload)} />
      ) : (
        <ProgressOverlay progress={progress} photoNumber={photoNumber} />
      )}
      <TileButton
        iconName="close"
        label={t('photos.upload.cancel', { photoNumber })}
        onPress={() => onCancel(upload)}
      />
    </MemberPhoto>
  );
}

const createStyles = colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.darkOverlay,
  },
  progressBar: { position: 'absolute', end: SPACING.sm, bottom: SPACING.sm, start: SPACING.sm },
});
