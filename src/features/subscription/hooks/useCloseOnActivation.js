import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../services/toasts.js';

/** Returns to the previous screen when `isPremium` becomes true. */
export function useCloseOnActivation(isPremium) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    // While a legal document covers this screen, goBack would close the document instead.
    if (!isFocused) {
      return;
    }
    if (isPremium && !wasPremium.current) {
      showToast(t('subscription.welcome'), { iconName: 'diamond' });
      navigation.goBack();
    }
    wasPremium.current = isPremium;
  }, [isFocused, isPremium, navigation, t]);
}
