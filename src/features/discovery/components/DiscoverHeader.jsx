import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { countActiveFilters } from '../../preferences/countActiveFilters.js';
import { useQuota } from '../store/swipeStore.js';

const COUNTER_SEPARATOR = '\u00A0· ';

export function DiscoverHeader({ canSwipe, onOpenFilters }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  const { profile, preferences } = useAccount();
  const { discoveriesRemaining } = useQuota();
  const filterCount = countActiveFilters({ preferences, profile });
  const hasFilters = filterCount > 0;
  const hasCounter = canSwipe && discoveriesRemaining !== null;

  const area = t('discovery.area', { city: profile.city, distance: preferences.maxDistanceKm });
  const counterProps = hasCounter && {
    subtitle: (
      <>
        {area + COUNTER_SEPARATOR}
        <AppText variant="secondaryBold" color="accent">
          {t('discovery.remaining', { count: discoveriesRemaining })}
        </AppText>
      </>
    ),
    subtitleAction: {
      label: t('discovery.remainingLabel', { area, count: discoveriesRemaining }),
      onPress: () =>
        navigation.navigate('Paywall', {
          reason: discoveriesRemaining === 0 ? 'discoveries' : 'general',
        }),
    },
  };

  return (
    <ScreenHeader isRoot title={t('common.tabs.Discover')} subtitle={area} {...counterProps}>
      {canSwipe && (
        <IconButton
          iconName="time-outline"
          label={t('discovery.history.title')}
          onPress={() => navigation.navigate('SwipeHistory', { action: 'like' })}
        />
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
  activeFilters: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  filterCount: { position: 'absolute', top: -7, end: -7 },
});
