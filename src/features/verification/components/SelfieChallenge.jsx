import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useChallengeQuery } from '../api.js';
import { CameraSkeleton } from './CameraSkeleton.jsx';
import { SelfieCamera } from './SelfieCamera.jsx';
import { SelfieErrorState } from './SelfieErrorState.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';

/** Gets a pose challenge from the server, and opens the camera to answer it. */
export function SelfieChallenge({ allowFaceMatching }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useServices();
  const challengeQuery = useChallengeQuery();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function handleCameraError(error) {
    crashReporter.recordError(error);
    setHasCameraFailed(true);
  }

  if (hasCameraFailed) {
    const action = { label: t('common.retry'), onPress: () => setHasCameraFailed(false) };
    return <SelfieErrorState name="cameraFailed" action={action} />;
  }
  if (challengeQuery.error?.code === 'selfie_attempts_exceeded') {
    const action = { label: t('common.done'), onPress: () => navigation.goBack() };
    return (
      <SelfieErrorState name="attemptsExceeded" iconName="hourglass-outline" action={action} />
    );
  }
  if (challengeQuery.data) {
    return (
      <SelfieCamera
        challenge={challengeQuery.data}
        allowFaceMatching={allowFaceMatching}
        onCameraError={handleCameraError}
      />
    );
  }
  if (challengeQuery.isFetching) {
    return <CameraSkeleton />;
  }
  return (
    <SelfieLayout>
      <QueryContent query={challengeQuery} />
    </SelfieLayout>
  );
}
