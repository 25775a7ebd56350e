import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, G, RadialGradient, Stop, Svg } from 'react-native-svg';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { useSvgId } from '../../../components/useSvgId.js';
import { GRADIENTS, RADII, SIZES } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { tileStyles } from './tileStyles.js';

function Silhouette() {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  return (
    <Svg viewBox="0 0 150 200" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.35" stopColor={colors.darkSurface} stopOpacity={0.38} />
          <Stop offset="0.75" stopColor={colors.darkSurface} stopOpacity={0.12} />
          <Stop offset="1" stopColor={colors.darkSurface} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G fill={`url(#${gradientId})`}>
        <Ellipse cx={75} cy={82} rx={46} ry={54} />
        <Ellipse cx={75} cy={192} rx={92} ry={72} />
      </G>
    </Svg>
  );
}

/** The placeholder of one like. A real blurred photo could be paired with a Discover card. */
export function PlaceholderTile({ tileIndex }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={[tileStyles.tile, styles.centered]}>
      <Gradient colors={GRADIENTS.placeholders[tileIndex % GRADIENTS.placeholders.length]} />
      <Silhouette />
      <Lattice />
      <View style={[styles.lock, styles.centered]}>
        <Icon name="lock-closed" size={20} color="onDark" />
      </View>
    </View>
  );
}

const createStyles = colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  lock: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
});
