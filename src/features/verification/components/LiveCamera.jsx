import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { ProgressBar } from '../../../components/ProgressBar.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { SPACING } from '../../../constants/theme.js';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useScreenProtection } from '../../../services/protection/useScreenProtection.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { useSelfieCapture } from '../hooks/useSelfieCapture.js';
import { CameraLayout, ShutterButton } from './CameraLayout.jsx';

/**
 * The instruction or advice under the oval. `name` is a key of `verification.prompts`. While the
 * pose frame is due, an arrow shows the direction of `pose`, unless the head has turned too far.
 */
function CapturePrompt({ name, pose }) {
  const { t } = useTranslation();
  const gender = useAccount(account => account.profile.gender);
  const title = t(`verification.prompts.${name}.title`);
  const message = t(`verification.prompts.${name}.message`, {
    context: gender,
    direction: pose && t(`verification.directions.${pose}`),
  });
  useAnnouncement(`${title}. ${message}`);
  const arrowPose = name === 'turned_too_far' ? null : pose;

  // The live view is a mirror, so the member's left is also the screen's left.
  return (
    <View testID={pose && `selfie-prompt-${pose}`} style={styles.prompt}>
      <View style={styles.titleRow}>
        {arrowPose === 'turn_left' && <Icon name="arrow-back" size={28} color="accentOnDark" />}
        <AppText variant="smallTitle" color="onDark" isCentered style={styles.title}>
          {title}
        </AppText>
        {arrowPose === 'turn_right' && <Icon name="arrow-forward" size={28} color="accentOnDark" />}
      </View>
      <AppText color="onDarkSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

/** Covers the stopped camera view while the frames are sent. `progress` is from 0 to 1. */
function UploadOverlay({ progress, hasFailed }) {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <Gradient />
      <Lattice />
      <Icon
        name={hasFailed ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        size={64}
        color="onDark"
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

function getPromptName({ step, pose, problem, uploadError }) {
  if (uploadError) {
    return 'upload_failed';
  }
  return problem ?? pose ?? step;
}

/** The live view and its shutter. Other props are those of useSelfieCapture. */
export function LiveCamera({ onCameraError, ...captureOptions }) {
  const { t } = useTranslation();
  const { camera, crashReporter } = useServices();
  const protection = useScreenProtection();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const capture = useSelfieCapture(captureOptions);
  const isCameraActive = isFocused && isForeground && capture.step !== 'upload';
  useScreenLock(capture.isUploading);

  const promptName = protection.hasFailed ? 'unprotected' : getPromptName(capture);
  const control = capture.uploadError ? (
    <Button
      label={t('verification.capture.resend')}
      iconName="refresh"
      variant="light"
      onPress={capture.retryUpload}
    />
  ) : (
    <ShutterButton
      isLoading={capture.isCapturing}
      isDisabled={!isCameraActive || !isCameraReady || capture.isAwaitingChallenge}
      onPress={capture.captureFrame}
    />
  );

  return (
    <CameraLayout
      detail={t('common.countOfTotal', { current: capture.step === 'front' ? 1 : 2, total: 2 })}
      ringColor={capture.problem ? 'warningOnDark' : 'accentBright'}
      prompt={<CapturePrompt name={promptName} pose={capture.pose} />}
      control={!protection.hasFailed && control}
    >
      <Icon
        name={protection.hasFailed ? 'eye-off-outline' : 'camera-outline'}
        size={64}
        color="onDarkSecondary"
      />
      {protection.isProtected && (
        <camera.CameraView
          ref={capture.cameraRef}
          isActive={isCameraActive}
          onReadyChange={setIsCameraReady}
          // The upload needs no camera, so an error must not end it.
          onError={capture.step === 'upload' ? crashReporter.recordError : onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {capture.step === 'upload' && (
        <>
          <UploadOverlay
            progress={capture.uploadProgress}
            hasFailed={Boolean(capture.uploadError)}
          />
          <LeaveConfirmation
            title={t('verification.leave.title')}
            message={t('verification.leave.message')}
            confirmLabel={t('verification.leave.confirm')}
          />
        </>
      )}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.s },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
  },
  title: { flexShrink: 1 },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.m,
  },
  progressBar: { width: '50%' },
});
