import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../services/toasts.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';

/** Closes the calling screen when `isPremium` becomes true. */
export function useCloseOnActivation(isPremium) {
  const { t } = useTranslation();
  const closeScreen = useScreenCloser();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (isPremium && !wasPremium.current) {
      showToast(t('subscription.welcome'), { iconName: 'diamond' });
      closeScreen();
    }
    wasPremium.current = isPremium;
  }, [closeScreen, isPremium, t]);
}
