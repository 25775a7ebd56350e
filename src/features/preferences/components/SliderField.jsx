import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/fields/Field.jsx';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useIsScreenLocked } from '../../../services/screenLock.jsx';
import { useTheme } from '../../../theme/useTheme.js';

const INDEX_OFFSETS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_OFFSETS).map(name => ({ name }));

/** A slider over the ascending `steps`. A `value` between two steps is drawn at the higher one. */
export function SliderField({ label, steps, value, valueText, onChange }) {
  const { colors } = useTheme();
  const isScreenLocked = useIsScreenLocked();
  const stepIndex = steps.findIndex(step => step >= value);

  function selectStep(index) {
    if (!isScreenLocked && index !== stepIndex && steps[index] !== undefined) {
      onChange(steps[index]);
    }
  }

  return (
    // The native sliders announce a percentage, so screen readers adjust this view instead.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event => {
        selectStep(stepIndex + INDEX_OFFSETS[event.nativeEvent.actionName]);
      }}
    >
      <Field label={label} detail={valueText}>
        <View aria-hidden style={styles.track}>
          {/* Positions start at 1, because the library treats the value 0 as missing. */}
          <Slider
            minimumValue={1}
            maximumValue={steps.length}
            step={1}
            value={stepIndex + 1}
            onValueChange={position => selectStep(Math.round(position) - 1)}
            disabled={isScreenLocked}
            tapToSeek
            minimumTrackTintColor={colors.accentBright}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.accentBright}
            style={styles.slider}
          />
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: -SPACING.sm },
  slider: { height: SIZES.touchTarget },
});
