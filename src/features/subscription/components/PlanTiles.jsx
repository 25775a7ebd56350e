import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useIsLargeText } from '../../../theme/useIsLargeText.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import {
  FREE_DAILY_DISCOVERY_LIMIT,
  FREE_DAILY_SUPER_LIKE_LIMIT,
  PREMIUM_DAILY_SUPER_LIKE_LIMIT,
} from '@wiama/common/limits.js';

const ICON_NAMES_BY_FEATURE = {
  likes: { premium: 'heart', free: 'heart' },
  discoveries: { premium: 'infinite', free: 'albums' },
  filters: { premium: 'options', free: 'options' },
  superLikes: { premium: 'star', free: 'star' },
};
const LIMITS = {
  freeDiscoveries: FREE_DAILY_DISCOVERY_LIMIT,
  freeSuperLikes: FREE_DAILY_SUPER_LIKE_LIMIT,
  premiumSuperLikes: PREMIUM_DAILY_SUPER_LIKE_LIMIT,
};

/**
 * What `plan`, 'premium' or 'free', includes. The tile of `highlightedFeature` is tinted.
 * @param {boolean} [props.isAlwaysCompact] Uses the tiles of a short screen on any screen.
 */
export function PlanTiles({ plan, highlightedFeature, isAlwaysCompact }) {
  const { t } = useTranslation(undefined, { keyPrefix: `subscription.plans.${plan}` });
  const { styles } = useTheme(createStyles);
  const isCompact = useIsCompact() || isAlwaysCompact;
  const isSingleColumn = useIsLargeText();

  return (
    <View style={styles.tiles}>
      {Object.entries(ICON_NAMES_BY_FEATURE).map(([feature, iconNames]) => (
        <View
          key={feature}
          accessible
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            isSingleColumn && styles.wideTile,
            feature === highlightedFeature && styles.highlightedTile,
          ]}
        >
          <View style={[styles.heading, isCompact && styles.compactHeading]}>
            <Icon name={iconNames[plan]} size={isCompact ? 16 : 22} />
            <AppText variant={isCompact ? 'secondaryBold' : 'bodyBold'} style={styles.title}>
              {t(`${feature}.title`, LIMITS)}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {t(`${feature}.detail`, LIMITS)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.fillSubtle,
  },
  compactTile: { padding: SPACING.s + 2 },
  wideTile: { flexBasis: '100%' },
  highlightedTile: { backgroundColor: colors.accentTint },
  heading: { gap: SPACING.xs + 2 },
  compactHeading: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
