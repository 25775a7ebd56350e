import { ActivityIndicator, View } from 'react-native';
import { Explanation } from '../../../components/Explanation.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { TONES } from '../../../components/tones.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The card that opens a settings page, with an icon in one of TONES, or a spinner if `isBusy`. */
export function SummaryCard({ iconName, tone = 'accent', isBusy, title, message }) {
  const { colors, styles } = useTheme(createStyles);
  const { backgroundColor, color } = TONES[tone];
  return (
    <View aria-live="polite" style={styles.card}>
      <Lattice color={color} opacity={0.12} isFading />
      <View aria-hidden style={[styles.disc, { backgroundColor: colors[backgroundColor] }]}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name={iconName} size={30} color={color} />
        )}
      </View>
      <Explanation title={title} titleVariant="headline" message={message} />
    </View>
  );
}

const createStyles = colors => ({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.l,
    borderRadius: RADII.group,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.s,
    borderRadius: RADII.pill,
  },
});
