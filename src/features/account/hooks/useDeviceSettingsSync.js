import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { hasChosenLocale } from '../../../i18n/i18n.js';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { reloadQuery } from '../../../services/http/reloadQuery.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useStoredValue } from '../../../services/session/useStoredValue.js';
import { useAccount, useUpdateAccount } from '../api.js';

// The server names towns in the account's language.
const LOCALIZED_QUERY_KEYS = [
  QUERY_KEYS.cities,
  QUERY_KEYS.discovery,
  QUERY_KEYS.likes,
  QUERY_KEYS.profiles,
];

/**
 * Returns the language that this phone has to send, if any: after a change of language, or for a
 * new account. A phone that merely differs from the account leaves the member's choice alone.
 */
function useUnsentLocale() {
  const locale = useTranslation().i18n.language;
  const needsFirstLocale = useAccount(
    ({ user, profile }) => !profile.hasAcceptedTerms && user.locale !== locale,
  );
  const [setting, storeSetting] = useStoredValue('locale');

  useEffect(() => {
    if (setting === null) {
      // A language chosen on Welcome precedes the sign-in, and so the first stored setting.
      storeSetting({ locale, isUnsent: needsFirstLocale || hasChosenLocale() });
    } else if (setting && setting.locale !== locale) {
      storeSetting({ locale, isUnsent: true });
    }
  }, [locale, needsFirstLocale, setting, storeSetting]);

  function markLocaleSent(sentLocale) {
    storeSetting(latest => ({ ...latest, isUnsent: latest.locale !== sentLocale }));
  }

  return { unsentLocale: setting?.isUnsent ? setting.locale : undefined, markLocaleSent };
}

/**
 * Sends this phone's time zone and its changes of language to the server. A failed attempt is
 * repeated at the next return to the foreground or the network.
 */
export function useDeviceSettingsSync() {
  const queryClient = useQueryClient();
  const user = useAccount(account => account.user);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { unsentLocale, markLocaleSent } = useUnsentLocale();
  const { mutate: sendSettings } = useUpdateAccount({
    showsErrors: false,
    onSuccess(_account, { locale }) {
      if (locale) {
        markLocaleSent(locale);
        LOCALIZED_QUERY_KEYS.forEach(queryKey => reloadQuery(queryClient, queryKey));
      }
    },
  });

  // user.timeZone is not a dependency, or two phones would overwrite each other forever.
  const sendChangedSettings = useEffectEvent(settings => {
    const hasChanged = settings.locale || settings.timeZone !== user.timeZone;
    if (hasChanged && user.status !== 'suspended') {
      sendSettings(settings);
    }
  });

  useEffect(() => {
    if (isOnline && isForeground) {
      sendChangedSettings({ locale: unsentLocale, timeZone: getTimeZone() });
    }
  }, [isForeground, isOnline, unsentLocale]);
}
