import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { BrandMark } from '../../../components/BrandMark.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII, SHADOWS } from '../../../constants/theme.js';

const ENTRANCE_SPRING = { duration: 700, dampingRatio: 0.6 };
const ENTRANCE_DISTANCE = 160;
const TILT_DEGREES = 8;
// A short container reduces the portraits' vertical offset before their size.
const MIN_HEIGHT_TO_WIDTH_RATIO = 0.86;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.05;
const MARK_TO_WIDTH_RATIO = 0.22;

/** `direction` is -1 for the left portrait and 1 for the right one. */
function Portrait({ photo, direction, progress, style }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction * interpolate(progress.get(), [0, 1], [ENTRANCE_DISTANCE, 0]) },
      { rotate: `${direction * TILT_DEGREES * interpolate(progress.get(), [0, 1], [3, 1])}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.portrait, style, animatedStyle]}>
      <MemberPhoto photo={photo} style={styles.photo} />
    </Animated.View>
  );
}

/** The two members' photos, which spring in from each side and fit the available space. */
export function MatchPortraits({ ownPhoto, otherPhoto }) {
  const [width, setWidth] = useState(0);
  const progress = useSharedValue(0);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(withSpring(1, ENTRANCE_SPRING));
  }, [progress]);

  function fitToLayout({ nativeEvent: { layout } }) {
    setWidth(Math.min(layout.width, layout.height / MIN_HEIGHT_TO_WIDTH_RATIO));
  }

  return (
    <View onLayout={fitToLayout} style={styles.container}>
      <View style={[styles.frame, { width, maxHeight: width * MAX_HEIGHT_TO_WIDTH_RATIO }]}>
        <Portrait photo={ownPhoto} direction={-1} progress={progress} style={styles.own} />
        <Portrait photo={otherPhoto} direction={1} progress={progress} style={styles.other} />
        <Animated.View style={[styles.mark, markStyle]}>
          <BrandMark size={width * MARK_TO_WIDTH_RATIO} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1 },
  portrait: {
    ...SHADOWS.card,
    position: 'absolute',
    width: '51%',
    aspectRatio: 0.7,
    borderRadius: RADII.card,
  },
  own: { start: '3%', bottom: '3%' },
  other: { end: '3%', top: '3%' },
  photo: { flex: 1, borderRadius: RADII.card },
  mark: { position: 'absolute', top: '66%', start: '43%' },
});
