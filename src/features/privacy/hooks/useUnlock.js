import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useDeduplicatedMutation } from '../../../services/http/useDeduplicatedMutation.js';
import { useServices } from '../../../services/ServicesProvider.jsx';

/**
 * Shows the system's prompt once the app is in the foreground, and again at each `requestUnlock`.
 * `result` is that of the latest prompt. After 'no_passcode', `requestUnlock` turns App lock off:
 * only someone who knew the phone's passcode can have removed it.
 */
export function useUnlock() {
  const { t } = useTranslation();
  const { appLock, authenticator } = useServices();
  const isForeground = useIsForeground();

  const { data, isError, isIdle, isPending, mutate } = useDeduplicatedMutation({
    async mutationFn({ canDisableLock }) {
      const result = await authenticator.authenticateOwner({
        promptMessage: t('privacy.lockScreen.prompt'),
        cancelLabel: t('common.cancel'),
      });
      if (result === 'authenticated') {
        appLock.unlockApp();
      } else if (result === 'no_passcode' && canDisableLock) {
        await appLock.setEnabled(false);
      }
      return result;
    },
  });

  // Closing the prompt also returns the app to the foreground, so only the first one is automatic.
  useEffect(() => {
    if (isForeground && isIdle) {
      mutate({ canDisableLock: false });
    }
  }, [isForeground, isIdle, mutate]);

  return {
    result: isError ? 'failed' : data,
    isPending,
    requestUnlock: () => mutate({ canDisableLock: data === 'no_passcode' }),
  };
}
