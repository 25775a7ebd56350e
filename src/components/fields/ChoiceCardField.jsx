import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { Field } from './Field.jsx';

/** Cards that choose one of `options`. Other props are those of Field. */
export function ChoiceCardField({ options, value, isHorizontal, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.cards, isHorizontal && styles.row]}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.card, isHorizontal && styles.fill, isSelected && styles.selectedCard]}
            >
              <AppText color={isSelected ? COLORS.white : COLORS.text} style={styles.fill}>
                {option.label}
              </AppText>
              {isSelected && <Icon name="checkmark" color={COLORS.white} />}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.s },
  card: {
    minHeight: SIZES.button - SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  selectedCard: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
