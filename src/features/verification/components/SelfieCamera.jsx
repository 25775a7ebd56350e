import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useChallengeRequest } from '../api.js';
import { useCameraAccess } from '../hooks/useCameraAccess.js';
import { CameraSkeleton } from './CameraLayout.jsx';
import { LiveCamera } from './LiveCamera.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

/** Shows the texts of `name`, a key of `verification.errors`. Other props go to EmptyState. */
function SelfieErrorState({ name, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <SelfieLayout>
      <EmptyState
        iconName="camera-outline"
        title={t(`verification.errors.${name}.title`)}
        message={t(`verification.errors.${name}.message`)}
        {...emptyStateProps}
      />
    </SelfieLayout>
  );
}

/** Gets a pose challenge from the server, and opens the camera to answer it. */
function SelfieChallenge({ allowFaceMatching }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const isOnline = useIsOnline();
  const challengeRequest = useChallengeRequest();
  const { challenge, error, mutate: requestChallenge } = challengeRequest;
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function handleCameraError(cameraError) {
    crashReporter.recordError(cameraError);
    setHasCameraFailed(true);
  }

  if (hasCameraFailed) {
    const action = { label: t('common.retry'), onPress: () => setHasCameraFailed(false) };
    return <SelfieErrorState name="cameraFailed" action={action} />;
  }
  if (error?.code === 'selfie_attempts_exceeded') {
    const action = { label: t('common.done'), onPress: () => navigation.goBack() };
    return (
      <SelfieErrorState name="attemptsExceeded" iconName="hourglass-outline" action={action} />
    );
  }
  if (challenge) {
    return (
      <LiveCamera
        challengeRequest={challengeRequest}
        allowFaceMatching={allowFaceMatching}
        onCameraError={handleCameraError}
      />
    );
  }
  if (isOnline && !error) {
    return <CameraSkeleton />;
  }
  return (
    <SelfieLayout>
      <QueryContent query={{ isError: true, error, refetch: requestChallenge }} />
    </SelfieLayout>
  );
}

/** The camera step. It obtains the permission, then a challenge, then the two frames. */
export function SelfieCamera({ allowFaceMatching }) {
  const { t } = useTranslation();
  const { status, requestAccess, openSettings } = useCameraAccess();
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };

  switch (status) {
    case 'pending':
      return <CameraSkeleton />;
    case 'granted':
      return <SelfieChallenge allowFaceMatching={allowFaceMatching} />;
    case 'denied':
      return (
        <SelfieErrorState
          name="denied"
          action={{ label: t('verification.errors.denied.action'), onPress: requestAccess }}
        >
          <Button {...settingsAction} variant="text" />
        </SelfieErrorState>
      );
    case 'blocked':
      return <SelfieErrorState name="blocked" action={settingsAction} />;
    default:
      return (
        <SelfieErrorState
          name="unavailable"
          action={{ label: t('common.retry'), onPress: requestAccess }}
        />
      );
  }
}
