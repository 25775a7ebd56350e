import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsAppLocked, useIsAppLockEnabled } from '../services/appLock/useAppLock.js';
import { useIsForeground } from '../services/deviceStatus.js';
import { useServices } from '../services/ServicesProvider.jsx';
import { showToast } from '../services/toasts.js';
import { BrandCover } from './BrandCover.jsx';
import { Toast } from './Toast.jsx';

/** Covers the app in the app switcher, and explains a screenshot attempt or a failed protection. */
export function ProtectionOverlay() {
  const { t } = useTranslation();
  const { screenCapture, screenProtection } = useServices();
  const status = useStore(screenProtection.store, state => state.status);
  const isForeground = useIsForeground();
  const isAppLockEnabled = useIsAppLockEnabled();
  const isAppLocked = useIsAppLocked();

  useEffect(() => {
    const needsBlock = isAppLockEnabled && screenCapture.needsBlockForAppSwitcher;
    return needsBlock ? screenProtection.acquireProtection() : undefined;
  }, [isAppLockEnabled, screenCapture, screenProtection]);

  useEffect(() => {
    if (status !== 'active') {
      return undefined;
    }
    return screenCapture.subscribeToScreenshots(() => {
      showToast(t('protection.screenshotBlocked'), { iconName: 'lock-closed' });
    });
  }, [screenCapture, status, t]);

  // iOS refuses protection while the window is not visible.
  useEffect(() => {
    if (isForeground) {
      screenProtection.retryProtection();
    }
  }, [isForeground, screenProtection]);

  if (isAppLocked) {
    return null;
  }
  if (!isForeground && (status === 'active' || isAppLockEnabled)) {
    return <BrandCover />;
  }
  if (status === 'failed') {
    return (
      <Toast
        isAtBottom
        iconName="warning"
        message={t('protection.failed')}
        action={{ label: t('common.retry'), onPress: screenProtection.retryProtection }}
      />
    );
  }
  return null;
}
