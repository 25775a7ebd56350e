import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { useAccount, useUpdateAccount } from '../api.js';

/**
 * Sends this phone's language and time zone to the server. A failed attempt is repeated at the next
 * return to the foreground or the network.
 */
export function useDeviceSettingsSync() {
  const locale = useTranslation().i18n.language;
  const user = useAccount(account => account.user);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { mutate: sendSettings } = useUpdateAccount({ showsErrors: false });

  // The stored values are not dependencies, or two phones would overwrite each other forever.
  const sendChangedSettings = useEffectEvent(settings => {
    const hasChanged = settings.locale !== user.locale || settings.timeZone !== user.timeZone;
    if (hasChanged && user.status !== 'suspended') {
      sendSettings(settings);
    }
  });

  useEffect(() => {
    if (isOnline && isForeground) {
      sendChangedSettings({ locale, timeZone: getTimeZone() });
    }
  }, [isForeground, isOnline, locale]);
}
