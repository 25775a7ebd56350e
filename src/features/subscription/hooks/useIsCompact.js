import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Below this height, the full hero and tiles would push the packages out of view.
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_FULL_LAYOUT_HEIGHT * Math.max(fontScale, 1);
}
