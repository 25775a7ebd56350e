import { StyleSheet, Switch, View } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { Touchable } from '../Touchable.jsx';
import { RowLayout } from './RowLayout.jsx';

const TRACK_COLORS = { false: COLORS.borderStrong, true: COLORS.accentBright };

/** A row that toggles as a whole. Other props are those of RowLayout. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <Touchable
      role="switch"
      label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowLayout {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} trackColor={TRACK_COLORS} thumbColor={COLORS.white} />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
