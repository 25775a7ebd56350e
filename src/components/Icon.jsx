import { Ionicons } from '@react-native-vector-icons/ionicons';
import { COLORS } from '../constants/theme.js';

/** A decorative Ionicon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = COLORS.accent, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
