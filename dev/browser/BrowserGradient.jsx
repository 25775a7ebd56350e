import { View } from 'react-native';

/** Draws the props of react-native-linear-gradient with CSS. */
export function BrowserGradient({ colors, start, end, style }) {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]} />;
}
