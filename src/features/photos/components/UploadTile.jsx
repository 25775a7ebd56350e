import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { TileButton } from './TileButton.jsx';
import { TILE_STYLE } from './tileStyle.js';

function ProgressOverlay({ progress, photoNumber }) {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <ActivityIndicator aria-hidden color={COLORS.white} />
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
  if (!error.isTransient) {
    return (
      <View style={styles.overlay}>
        <Icon name="alert-circle" size={28} color={COLORS.white} />
      </View>
    );
  }
  return (
    <Touchable
      label={t('photos.upload.retry', { photoNumber })}
      onPress={onRetry}
      style={styles.overlay}
    >
      <Icon name="refresh" size={28} color={COLORS.white} />
      <AppText variant="captionBold" color={COLORS.white}>
        {t('common.retry')}
      </AppText>
    </Touchable>
  );
}

/** A picked photo that is being uploaded, or whose upload failed. */
export function UploadTile({ upload, photoNumber, onRetry, onRemove }) {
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
        onPress={() => onRemove(upload)}
      />
    </MemberPhoto>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.darkOverlay,
  },
  progressBar: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, left: SPACING.sm },
});
