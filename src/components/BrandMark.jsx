import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { COLORS } from '../constants/theme.js';

const STAR_PATH = 'M16 16H84V84H16Z M50 2L98 50L50 98L2 50Z';

/** Two rings in an eight-point star: a white star, or an accent one if `isInverted`. */
export function BrandMark({ size, isInverted, style }) {
  const starColor = isInverted ? COLORS.accent : COLORS.white;
  const ringColor = isInverted ? COLORS.white : COLORS.accent;
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={STAR_PATH}
          fill={starColor}
          stroke={starColor}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <G fill="none" stroke={ringColor} strokeWidth={4.2}>
          <Circle cx={41.5} cy={50} r={13} />
          <Circle cx={58.5} cy={50} r={13} />
        </G>
      </Svg>
    </View>
  );
}
