import { useCallback, useEffect, useState } from 'react';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showErrorToast } from '../../../services/toasts.js';

/**
 * Requests the camera on mount. `status` is 'pending', 'granted', 'denied', 'blocked' or
 * 'unavailable', and turns to 'granted' when the member returns from allowing it in the settings.
 */
export function useCameraAccess() {
  const { camera, crashReporter, permissions } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState('pending');
  const isRefused = status === 'denied' || status === 'blocked';

  const requestAccess = useCallback(async () => {
    try {
      const hasFrontCamera = await camera.hasFrontCamera();
      setStatus(hasFrontCamera ? await permissions.requestPermission('camera') : 'unavailable');
    } catch (error) {
      crashReporter.recordError(error);
      setStatus('unavailable');
    }
  }, [camera, crashReporter, permissions]);

  // Only a grant is taken from a check, because Android reports a blocked permission as denied.
  const checkAccess = useCallback(async () => {
    if ((await permissions.checkPermission('camera')) === 'granted') {
      setStatus('granted');
    }
  }, [permissions]);

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  useEffect(() => {
    if (isForeground && isRefused) {
      checkAccess().catch(crashReporter.recordError);
    }
  }, [checkAccess, crashReporter, isForeground, isRefused]);

  const openSettings = () => permissions.openSettings().then(checkAccess).catch(showErrorToast);

  return { status, requestAccess, openSettings };
}
