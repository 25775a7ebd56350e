import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { BlurBadge } from './BlurBadge.jsx';

const MAX_SCALE = 4;

function ZoomablePhoto({ photo, label }) {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const pinchGesture = Gesture.Pinch()
    .onStart(event => focalPoint.set({ x: event.focalX, y: event.focalY }))
    .onUpdate(event => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() => scale.set(withSpring(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.get().x * (1 - scale.get()) },
      { translateY: focalPoint.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.clearPage}>
        <Animated.View style={[styles.zoomedContent, zoomStyle]}>
          <MemberPhoto photo={photo} label={label} contentFit="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** One page of the photo viewer. A clear photo is shown whole, and grows while it is pinched. */
export function ViewerPhoto({ photo, label }) {
  if (photo.isClear) {
    return <ZoomablePhoto photo={photo} label={label} />;
  }
  return (
    <MemberPhoto photo={photo} label={label} style={styles.blurredPhoto}>
      <BlurBadge />
    </MemberPhoto>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clearPage: { flex: 1, marginVertical: SPACING.m, overflow: 'hidden' },
  zoomedContent: { flex: 1, transformOrigin: 'left top' },
  blurredPhoto: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.m,
    borderRadius: RADII.card,
  },
});
