import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { showErrorToast } from '../../../services/toasts.js';
import { useIsShortWindow } from '../../../theme/useIsShortWindow.js';
import { useUpdatePreferences } from '../../preferences/api.js';
import { useSwipeHistory, useWiderDistances } from '../api.js';
import { useSwipeState } from '../store/swipeStore.js';
import { CardStackSkeleton } from './CardStack.jsx';
import { MAX_CANDIDATE_COUNT } from '@wiama/common/limits.js';

/** Returns the props of a ListRow for each action that yields more profiles. */
function useSuggestions({ discoveryUpdatedAt, undo, onSelectDistance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A swipe in flight would make each count wrong by one.
  const isEnabled = useSwipeState(state => state.pendingSwipes.length === 0);
  const widerDistances = useWiderDistances({ discoveryUpdatedAt, isEnabled });
  const passes = useSwipeHistory('pass', { isEnabled });

  const suggestions = widerDistances.map(({ maxDistanceKm, candidateCount }, index) => ({
    iconName: index === 0 ? 'navigate-outline' : 'map-outline',
    label: t('discovery.empty.distance', { distance: maxDistanceKm }),
    description: t('discovery.empty.candidateCount', {
      count: candidateCount,
      context: candidateCount === MAX_CANDIDATE_COUNT ? 'atLimit' : undefined,
    }),
    onPress: () => onSelectDistance(maxDistanceKm),
  }));
  if (passes.data?.length > 0) {
    suggestions.push({
      iconName: 'time-outline',
      label: t('discovery.empty.reconsider'),
      description: t('discovery.empty.passCount', {
        count: passes.data.length,
        context: passes.hasNextPage ? 'atLimit' : undefined,
      }),
      onPress: () => navigation.navigate('SwipeHistory', { action: 'pass' }),
    });
  }
  // Undo comes first, so that the rows that load later do not push it off a small screen.
  if (undo.lastSwipe) {
    suggestions.unshift({
      iconName: 'arrow-undo-outline',
      label: t('discovery.undo.action'),
      description: t('discovery.undo.description', { name: undo.lastSwipe.profile.firstName }),
      onPress: undo.undoSwipe,
    });
  }
  return suggestions;
}

/** Discover without a card. `query` and `undo` are the results of useCandidates and useUndo. */
export function NoCandidates({ query, undo, onOpenFilters }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useUpdatePreferences({
    isStored: ({ preferences }, changes) => preferences.maxDistanceKm === changes.maxDistanceKm,
  });
  const suggestions = useSuggestions({
    discoveryUpdatedAt: query.dataUpdatedAt,
    undo,
    onSelectDistance: maxDistanceKm => update.mutate({ maxDistanceKm }),
  });
  const hasSuggestions = suggestions.length > 0;
  // In a short window, the illustration and the suggestions would push the button off the screen.
  const isShortWindow = useIsShortWindow();

  if (update.isPending || undo.isPending) {
    return <CardStackSkeleton />;
  }
  return (
    <View style={styles.fill}>
      <EmptyState
        iconName={hasSuggestions && isShortWindow ? undefined : 'compass-outline'}
        title={t('discovery.empty.title')}
        message={t('discovery.empty.message')}
      >
        <View style={styles.actions}>
          {hasSuggestions && (
            <ListGroup isInset>
              {suggestions.map(suggestion => (
                <ListRow key={suggestion.label} labelVariant="bodyBold" {...suggestion} />
              ))}
            </ListGroup>
          )}
          <Button
            variant={hasSuggestions ? 'secondary' : 'primary'}
            iconName="options-outline"
            label={t('discovery.empty.widenFilters')}
            onPress={onOpenFilters}
          />
        </View>
        <Button
          variant="text"
          label={t('discovery.empty.checkAgain')}
          isLoading={query.isFetching}
          isDisabled={!isOnline}
          onPress={() => query.refetch({ throwOnError: true }).catch(showErrorToast)}
        />
      </EmptyState>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { gap: SPACING.sm, marginTop: SPACING.s, marginHorizontal: -SPACING.s },
});
