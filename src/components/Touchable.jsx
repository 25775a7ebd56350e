import { Pressable, StyleSheet } from 'react-native';
import { useIsScreenLocked } from '../services/screenLock.jsx';

/** The base of every control: a role, an accessible `label`, and pressed and disabled styles. */
export function Touchable({ role = 'button', label, isDisabled, style, ...props }) {
  const isScreenLocked = useIsScreenLocked();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled || isScreenLocked}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
