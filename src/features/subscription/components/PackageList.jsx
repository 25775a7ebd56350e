import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { getSavingPercent } from '../pricing.js';
import { PackageCard } from './PackageCard.jsx';

function PackageListPlaceholder({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice iconName="cloud-offline" message={t('subscription.offline')} />;
  }
  if (query.isFetching) {
    return (
      <View>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock style={styles.skeletonCard} />
          <SkeletonBlock style={styles.skeletonCard} />
        </Skeleton>
      </View>
    );
  }
  return (
    <Notice
      iconName="storefront"
      message={t(query.isError ? 'subscription.packagesFailed' : 'subscription.noPackages')}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** The packages of the react-query result `query`, or the reason why there are none. */
export function PackageList({ query, selectedPackage, onSelect }) {
  const { t } = useTranslation();
  const packages = query.data ?? [];

  if (packages.length === 0) {
    return <PackageListPlaceholder query={query} />;
  }
  return (
    <View role="radiogroup" aria-label={t('subscription.packages')} style={styles.cards}>
      {packages.map(storePackage => (
        <PackageCard
          key={storePackage.id}
          storePackage={storePackage}
          savingPercent={getSavingPercent(storePackage, packages)}
          isSelected={storePackage === selectedPackage}
          onPress={() => onSelect(storePackage.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.s,
    rowGap: SPACING.l,
    marginTop: SPACING.s,
  },
  skeleton: { minHeight: 103, flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.s },
  skeletonCard: { flex: 1, borderRadius: RADII.group },
});
