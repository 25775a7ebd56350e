import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme/useTheme.js';
import { Touchable } from '../Touchable.jsx';
import { RowLayout } from './RowLayout.jsx';

/** A row that toggles as a whole. Other props are those of RowLayout. */
export function SwitchRow({ value, isDisabled, onChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLayout {...rowProps}>
        <View aria-hidden style={[styles.indicator, isDisabled && styles.disabledIndicator]}>
          <Switch
            value={value}
            trackColor={{ false: colors.borderStrong, true: colors.accentBright }}
            ios_backgroundColor={colors.borderStrong}
            thumbColor={colors.onFill}
          />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Only the switch of a disabled row is dimmed, because its description gives the reason.
  row: { opacity: 1 },
  disabledIndicator: { opacity: 0.45 },
  indicator: { pointerEvents: 'none' },
});
