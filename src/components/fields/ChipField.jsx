import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../Touchable.jsx';
import { Field } from './Field.jsx';
import { toggleValue } from './toggleValue.js';

function Chip({ label, isSelected, ...touchableProps }) {
  const { styles } = useTheme(createStyles);
  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      <AppText variant="secondaryBold" color={isSelected ? 'onFill' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Chips that choose one of `options`, each `{value, label}`. Other props are those of Field. */
export function ChipField({ options, value, onChange, ...fieldProps }) {
  const { styles } = useTheme(createStyles);
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Chips that choose up to `maxCount` of `options`. `value` is an array. */
export function MultiChipField({ options, value: values, maxCount, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const counter = t('common.countOfTotal', { current: values.length, total: maxCount });
  return (
    <Field detail={counter} {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={values.includes(value)}
            isDisabled={values.length >= maxCount && !values.includes(value)}
            onPress={() => onChange(toggleValue(values, value))}
          />
        ))}
      </View>
    </Field>
  );
}

const createStyles = colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
