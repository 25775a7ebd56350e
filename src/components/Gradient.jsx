import { StyleSheet, View } from 'react-native';
import { GRADIENTS } from '../constants/theme.js';
import { useServices } from '../services/ServicesProvider.jsx';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 1 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A childless gradient that fills its parent, diagonal unless `isVertical`. */
export function Gradient({ colors = GRADIENTS.brand, isVertical, style }) {
  const { GradientView } = useServices();
  return (
    <View style={[styles.container, style]}>
      <GradientView
        colors={colors}
        start={TOP_LEFT}
        end={isVertical ? BOTTOM_LEFT : BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
