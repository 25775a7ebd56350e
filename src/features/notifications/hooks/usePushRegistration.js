import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { useRegisterPushToken } from '../api.js';

/** Registers at each return to the foreground or the network, since a token can change or fail. */
export function usePushRegistration() {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { mutate: registerPushToken } = useRegisterPushToken();

  useEffect(() => {
    if (isOnline && isForeground) {
      registerPushToken();
    }
  }, [isForeground, isOnline, registerPushToken]);
}
