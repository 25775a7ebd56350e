import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { LeaveConfirmation } from '../../../components/sheets/LeaveConfirmation.jsx';
import { COLORS } from '../../../constants/theme.js';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useScreenProtection } from '../../../services/protection/useScreenProtection.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useSelfieCapture } from '../hooks/useSelfieCapture.js';
import { CameraLayout } from './CameraLayout.jsx';
import { CapturePrompt } from './CapturePrompt.jsx';
import { ShutterButton } from './ShutterButton.jsx';
import { UploadOverlay } from './UploadOverlay.jsx';

function getPromptName({ step, problem, uploadError }, pose) {
  if (uploadError) {
    return 'upload_failed';
  }
  return problem ?? pose ?? step;
}

/** The live view and its shutter. Other props are those of useSelfieCapture. */
export function SelfieCamera({ onCameraError, ...captureOptions }) {
  const { t } = useTranslation();
  const { CameraView } = useServices().camera;
  const protection = useScreenProtection();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const capture = useSelfieCapture(captureOptions);
  const isCameraActive = isFocused && isForeground && capture.step !== 'upload';

  const pose = capture.step === 'pose' ? captureOptions.challenge.pose : undefined;
  const promptName = protection.hasFailed ? 'unprotected' : getPromptName(capture, pose);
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
      isDisabled={!isCameraActive || !isCameraReady}
      onPress={capture.captureFrame}
    />
  );

  return (
    <CameraLayout
      detail={t('common.countOfTotal', { current: capture.step === 'front' ? 1 : 2, total: 2 })}
      ringColor={capture.problem ? COLORS.warningOnDark : COLORS.accentBright}
      prompt={<CapturePrompt name={promptName} pose={pose} />}
      control={!protection.hasFailed && control}
    >
      <Icon
        name={protection.hasFailed ? 'eye-off-outline' : 'camera-outline'}
        size={64}
        color={COLORS.textOnDark}
      />
      {protection.isProtected && (
        <CameraView
          ref={capture.cameraRef}
          isActive={isCameraActive}
          onReadyChange={setIsCameraReady}
          onError={onCameraError}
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
