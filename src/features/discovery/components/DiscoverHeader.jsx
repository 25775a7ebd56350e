import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.jsx';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SIZES } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { countActiveFilters } from '../../preferences/countActiveFilters.js';
import { useQuota } from '../store/swipeStore.js';

function DiscoveryCounter({ remainingCount }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  const isExhausted = remainingCount === 0;
  return (
    <Touchable
      label={t('discovery.remainingLabel', { count: remainingCount })}
      onPress={() =>
        navigation.navigate('Paywall', { reason: isExhausted ? 'discoveries' : 'general' })
      }
      style={styles.counter}
    >
      <Badge
        tone={isExhausted ? 'solid' : 'accent'}
        label={t('discovery.remaining', { count: remainingCount })}
      />
    </Touchable>
  );
}

export function DiscoverHeader({ hasCounter, onOpenFilters }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { profile, preferences } = useAccount();
  const quota = useQuota();
  const filterCount = countActiveFilters(preferences);
  const hasFilters = filterCount > 0;

  return (
    <ScreenHeader
      isRoot
      title={t('common.tabs.Discover')}
      subtitle={t('discovery.area', { city: profile.city, distance: preferences.maxDistanceKm })}
    >
      {hasCounter && quota.discoveriesRemaining !== null && (
        <DiscoveryCounter remainingCount={Math.max(0, quota.discoveriesRemaining)} />
      )}
      <IconButton
        iconName={hasFilters ? 'options' : 'options-outline'}
        label={
          hasFilters ? t('discovery.activeFilters', { count: filterCount }) : t('discovery.filters')
        }
        onPress={onOpenFilters}
        style={hasFilters && styles.activeFilters}
      >
        <CountBadge count={filterCount} style={styles.filterCount} />
      </IconButton>
    </ScreenHeader>
  );
}

const createStyles = colors => ({
  counter: { maxWidth: '34%', minHeight: SIZES.touchTarget, justifyContent: 'center' },
  activeFilters: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  filterCount: { position: 'absolute', top: -7, end: -7 },
});
