import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ProtectedContent } from '../../../components/ProtectedContent.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useCurrentItem } from '../hooks/useCurrentItem.js';
import { ItemCard } from './ItemCard.jsx';

function ItemSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.titleBlock} />
      <SkeletonBlock style={styles.detailsBlock} />
      <SkeletonBlock style={styles.actionsBlock} />
    </Skeleton>
  );
}

export function QueueView({ queue, onReload }) {
  const { t } = useTranslation();
  const { query, item, skipItem } = useCurrentItem(queue);

  function renderItem() {
    if (item) {
      return <ItemCard key={item.id} queue={queue} item={item} onSkip={skipItem} />;
    }
    return (
      <EmptyState
        iconName="checkmark-done"
        title={t('moderation.emptyTitle')}
        message={t(`moderation.emptyMessage.${queue}`)}
        action={{ label: t('moderation.refresh'), variant: 'card', onPress: onReload }}
      />
    );
  }

  return (
    <ProtectedContent skeleton={<ItemSkeleton />}>
      <QueryContent query={query} skeleton={<ItemSkeleton />}>
        {renderItem}
      </QueryContent>
    </ProtectedContent>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.m, padding: SPACING.xl },
  titleBlock: { width: '55%', height: 20 },
  detailsBlock: { height: 240 },
  actionsBlock: { height: SIZES.button },
});
