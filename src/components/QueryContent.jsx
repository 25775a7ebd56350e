import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError.js';
import { useIsOnline } from '../services/deviceStatus.js';
import { EmptyState } from './EmptyState.jsx';

/**
 * Renders `children(query.data)` once the react-query result `query` has data. Until then it
 * renders the offline state, the error with Retry, or `skeleton`.
 */
export function QueryContent({ query, skeleton, children: renderContent }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return renderContent(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        iconName="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        iconName="alert-circle-outline"
        title={t('common.loadFailed')}
        message={translateError(query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton;
}
