import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.js';

const STAR_PATH = 'M16 16H84V84H16Z M50 2L98 50L50 98L2 50Z';

/** Two rings in an eight-point star. `starColor` and `ringColor` name palette tokens. */
export function BrandMark({
  size,
  starColor = 'lightSurface',
  ringColor = 'accentOnLight',
  style,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={STAR_PATH}
          fill={colors[starColor]}
          stroke={colors[starColor]}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <G fill="none" stroke={colors[ringColor]} strokeWidth={4.2}>
          <Circle cx={41.5} cy={50} r={13} />
          <Circle cx={58.5} cy={50} r={13} />
        </G>
      </Svg>
    </View>
  );
}
