import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { GRADIENTS, RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The card at the top of My wali. `badge` holds the props of an optional Badge. */
export function GuardianBanner({ title, subtitle, badge }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.banner}>
      <Gradient colors={GRADIENTS.guardian} />
      <Lattice opacity={0.11} />
      <View style={styles.topRow}>
        <Icon name="people" size={32} color="onDark" />
        {badge && <Badge tone="light" {...badge} style={styles.badge} />}
      </View>
      <AppText role="heading" variant="smallTitle" color="onDark">
        {title}
      </AppText>
      <AppText color="onDark">{subtitle}</AppText>
    </View>
  );
}

const createStyles = colors => ({
  banner: {
    gap: SPACING.xs,
    padding: SPACING.m + SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.darkSurface,
    overflow: 'hidden',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.m,
    marginBottom: SPACING.s,
  },
  badge: { flexShrink: 1 },
});
