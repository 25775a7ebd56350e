import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { Field } from './Field.jsx';

/**
 * Cards that choose one of `options`, each `{value, label, description?}`. Other props are those of
 * Field.
 */
export function ChoiceCardField({ options, value, isHorizontal, onChange, ...fieldProps }) {
  const { styles } = useTheme(createStyles);
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.cards, isHorizontal && styles.row]}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          const [color, descriptionColor] = isSelected
            ? ['onFill', 'onFill']
            : ['text', 'textSecondary'];
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.card, isHorizontal && styles.fill, isSelected && styles.selectedCard]}
            >
              <View style={styles.fill}>
                <AppText variant={option.description ? 'bodyBold' : 'body'} color={color}>
                  {option.label}
                </AppText>
                {option.description && (
                  <AppText variant="secondary" color={descriptionColor}>
                    {option.description}
                  </AppText>
                )}
              </View>
              {/* It always takes its space, so that selecting a card does not rewrap its text. */}
              <Icon name="checkmark" color={isSelected ? 'onFill' : 'transparent'} />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const createStyles = colors => ({
  cards: { gap: SPACING.s },
  card: {
    minHeight: SIZES.button - SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
