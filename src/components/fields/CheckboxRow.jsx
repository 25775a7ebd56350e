import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';

export function CheckboxRow({ label, textVariant, value, isDisabled, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        color={value ? 'accent' : 'borderStrong'}
      />
      <AppText variant={textVariant} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.headerButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
