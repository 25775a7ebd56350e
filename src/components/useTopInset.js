import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../services/deviceStatus.js';

/** Returns the top inset inside a Screen without that edge. Offline, its banner applies the inset. */
export function useTopInset() {
  const insets = useSafeAreaInsets();
  return useIsOnline() ? insets.top : 0;
}
