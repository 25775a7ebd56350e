import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components/lists/SwitchRow.jsx';
import { LOCK_TIMEOUT_SECONDS } from '../../../services/appLock/createAppLock.js';
import { useIsAppLockEnabled } from '../../../services/appLock/useAppLock.js';
import { useApiMutation } from '../../../services/http/useApiMutation.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { showToast } from '../../../services/toasts.js';

/** The switch of App lock. It moves only after the phone's owner has been authenticated. */
export function AppLockRow() {
  const { t } = useTranslation();
  const { appLock, authenticator } = useServices();
  const isEnabled = useIsAppLockEnabled();

  const { mutate: changeAppLock } = useApiMutation({
    async mutationFn(isEnabling) {
      const result = await authenticator.authenticateOwner({
        promptMessage: t(`privacy.appLock.${isEnabling ? 'enablePrompt' : 'disablePrompt'}`),
        cancelLabel: t('common.cancel'),
      });
      if (result === 'authenticated' || (result === 'no_passcode' && !isEnabling)) {
        await appLock.setEnabled(isEnabling);
      } else if (result !== 'cancelled') {
        showToast(t(`privacy.appLock.errors.${result}`), { iconName: 'alert-circle' });
      }
    },
  });

  return (
    <SwitchRow
      iconName="finger-print"
      label={t('privacy.appLock.label')}
      labelVariant="bodyBold"
      description={t(`privacy.appLock.${isEnabled ? 'enabled' : 'description'}`, {
        seconds: LOCK_TIMEOUT_SECONDS,
      })}
      value={isEnabled}
      onChange={changeAppLock}
    />
  );
}
