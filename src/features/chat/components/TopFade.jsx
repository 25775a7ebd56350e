import { StyleSheet } from 'react-native';
import { Gradient } from '../../../components/Gradient.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** Fades out the messages that scroll past the top edge of its parent. */
export function TopFade() {
  const { colors } = useTheme();
  return (
    <Gradient
      isVertical
      colors={[colors.background, colors.backgroundTransparent]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: { height: SPACING.m },
});
