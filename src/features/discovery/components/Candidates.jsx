import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { showErrorToast } from '../../../services/toasts.js';
import { useCandidates } from '../hooks/useCandidates.js';
import { CardStack, CardStackSkeleton } from './CardStack.jsx';

function NoCandidates({ query, onOpenFilters }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      iconName="compass-outline"
      title={t('discovery.empty.title')}
      message={t('discovery.empty.message')}
      action={{ label: t('discovery.empty.widenFilters'), onPress: onOpenFilters }}
    >
      <Button
        variant="text"
        label={t('discovery.empty.checkAgain')}
        isLoading={query.isFetching}
        isDisabled={!isOnline}
        onPress={() => query.refetch({ throwOnError: true }).catch(showErrorToast)}
      />
    </EmptyState>
  );
}

/** The card stack, or its loading, empty, error or offline state. */
export function Candidates({ onOpenFilters }) {
  const query = useCandidates();
  return (
    <QueryContent query={query} skeleton={<CardStackSkeleton />}>
      {profiles =>
        profiles.length > 0 ? (
          <CardStack profiles={profiles} />
        ) : (
          <NoCandidates query={query} onOpenFilters={onOpenFilters} />
        )
      }
    </QueryContent>
  );
}
