import { Ionicons } from '@react-native-vector-icons/ionicons';
import { useTheme } from '../theme/useTheme.js';

/** A decorative Ionicon in the palette token `color`. Adjacent text carries the meaning. */
export function Icon({ name, size = 22, color = 'accent', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
