import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ellipse, Path, Svg } from 'react-native-svg';
import { Lattice } from '../../../components/Lattice.jsx';
import { COLORS } from '../../../constants/theme.js';

const MAX_WIDTH = 290;
const MAX_HEIGHT = 370;
// The whole guide, minus an ellipse 12 points inside its edges.
const MASK_PATH = 'M0 0H290V370H0Z M12 185a133 173 0 1 0 266 0a133 173 0 1 0 -266 0Z';

/**
 * Shows `children` through an oval. A mask covers their corners, because a native view's border
 * radius cannot reliably clip a camera view to an ellipse.
 */
export function OvalGuide({ ringColor, children }) {
  const [height, setHeight] = useState(MAX_HEIGHT);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.guide, { width: (height * MAX_WIDTH) / MAX_HEIGHT }]}
    >
      <View style={styles.content}>
        <Lattice opacity={0.12} />
        {children}
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAX_WIDTH} ${MAX_HEIGHT}`}>
          <Path d={MASK_PATH} fill={COLORS.dark} fillRule="evenodd" />
          <Ellipse
            cx={145}
            cy={185}
            rx={142}
            ry={182}
            fill="none"
            stroke={ringColor}
            strokeWidth={4}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, minHeight: 200, maxHeight: MAX_HEIGHT, alignSelf: 'center' },
  content: {
    position: 'absolute',
    inset: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
