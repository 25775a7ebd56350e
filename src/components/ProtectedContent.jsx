import { useTranslation } from 'react-i18next';
import { useScreenProtection } from '../services/protection/useScreenProtection.js';
import { EmptyState } from './EmptyState.jsx';

export function ProtectionFailure() {
  const { t } = useTranslation();
  return (
    <EmptyState
      iconName="eye-off-outline"
      title={t('protection.hiddenTitle')}
      message={t('protection.hiddenMessage')}
    />
  );
}

/** Mounts `children` while screenshot protection is confirmed, and `skeleton` otherwise. */
export function ProtectedContent({ skeleton, children }) {
  const { isProtected, hasFailed } = useScreenProtection();
  if (hasFailed) {
    return <ProtectionFailure />;
  }
  return isProtected ? children : skeleton;
}
