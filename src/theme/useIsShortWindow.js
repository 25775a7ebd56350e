import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True when the window's height needs a layout with fewer or smaller parts. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
