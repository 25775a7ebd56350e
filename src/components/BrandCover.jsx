import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme.js';
import { BrandMark } from './BrandMark.jsx';

/** An opaque cover that continues the native launch screen. */
export function BrandCover() {
  const { colors } = useTheme();
  // The colour is fixed at mount, or restoring the Appearance setting would make the cover flash.
  const [backgroundColor] = useState(colors.launchBackground);
  return (
    <View testID="brand-cover" style={[styles.cover, { backgroundColor }]}>
      <BrandMark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
