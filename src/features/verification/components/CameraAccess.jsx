import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { useCameraAccess } from '../hooks/useCameraAccess.js';
import { CameraSkeleton } from './CameraSkeleton.jsx';
import { SelfieErrorState } from './SelfieErrorState.jsx';

/** Renders `children` once the app may use a front camera. */
export function CameraAccess({ children }) {
  const { t } = useTranslation();
  const { status, requestAccess, openSettings } = useCameraAccess();
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };

  switch (status) {
    case 'pending':
      return <CameraSkeleton />;
    case 'granted':
      return children;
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
