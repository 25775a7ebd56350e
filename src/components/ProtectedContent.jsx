import { useTranslation } from 'react-i18next';
import { useScreenProtection } from '../services/protection/useScreenProtection.js';
import { EmptyState } from './EmptyState.jsx';

/** Renders `children` once screenshot protection is confirmed, and `skeleton` until then. */
export function ProtectedContent({ skeleton, children }) {
  const { t } = useTranslation();
  const { isProtected, hasFailed } = useScreenProtection();

  if (hasFailed) {
    return (
      <EmptyState
        iconName="eye-off-outline"
        title={t('protection.hiddenTitle')}
        message={t('protection.hiddenMessage')}
      />
    );
  }
  return isProtected ? children : skeleton;
}
