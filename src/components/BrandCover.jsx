import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/theme.js';
import { BrandMark } from './BrandMark.jsx';

/** An opaque cover that continues the native launch screen. */
export function BrandCover() {
  return (
    <View testID="brand-cover" style={styles.cover}>
      <BrandMark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.accent,
  },
});
