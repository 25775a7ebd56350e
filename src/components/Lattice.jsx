import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Mask, Path, Pattern, Rect, Stop, Svg } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.js';
import { useSvgId } from './useSvgId.js';

const TILE_SIZE = 60;
const TILE_PATH = [
  // A square, and the same square turned 45°.
  'M15 15H45V45H15Z M30 8.8L51.2 30L30 51.2L8.8 30Z',
  // A line from each of the eight points to the tile's edge.
  'M15 15L0 0 M45 15L60 0 M45 45L60 60 M15 45L0 60',
  'M30 8.8V0 M51.2 30H60 M30 51.2V60 M8.8 30H0',
].join(' ');

/** The star lattice in the token `color`, filling its parent. `isFading` fades its bottom. */
export const Lattice = memo(function Lattice({ color = 'onDark', opacity = 0.28, isFading }) {
  const { colors } = useTheme();
  const id = useSvgId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={`${id}tile`}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill="none" stroke={colors[color]} strokeOpacity={opacity} />
          </Pattern>
          <LinearGradient id={`${id}fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.lightSurface} />
            <Stop offset="0.7" stopColor={colors.lightSurface} stopOpacity={0} />
          </LinearGradient>
          <Mask id={`${id}mask`}>
            <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
          </Mask>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill={`url(#${id}tile)`}
          mask={isFading ? `url(#${id}mask)` : undefined}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
