import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useScreenCloser } from '../../../services/useScreenCloser.js';

/** QueryContent for the result of useProfile, with a state for a profile that is now hidden. */
export function ProfileQueryContent(props) {
  const { t } = useTranslation();
  const closeScreen = useScreenCloser();
  if (!props.query.isUnavailable) {
    return <QueryContent {...props} />;
  }
  return (
    <EmptyState
      iconName="person-outline"
      title={t('discovery.unavailable.title')}
      message={t('discovery.unavailable.message')}
      action={{ label: t('common.continue'), onPress: closeScreen }}
    />
  );
}
