import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { Field } from './Field.jsx';
import { toggleValue } from './toggleValue.js';

function Chip({ label, iconName, isSelected, ...touchableProps }) {
  const { styles } = useTheme(createStyles);
  return (
    <Touchable
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, iconName && styles.iconChip, isSelected && styles.selectedChip]}
      {...touchableProps}
    >
      {iconName && <Icon name={iconName} size={18} color={isSelected ? 'onFill' : 'accent'} />}
      <AppText variant="secondaryBold" color={isSelected ? 'onFill' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * Chips that choose one of `options`, each `{value, label, iconName?}`. `label` is not displayed.
 * @param {boolean} [props.isClearable] Pressing the selected chip changes the value to null.
 */
export function ChipGroup({ label, options, value, isClearable, onChange }) {
  const { styles } = useTheme(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          iconName={option.iconName}
          isSelected={option.value === value}
          onPress={() => onChange(isClearable && option.value === value ? null : option.value)}
        />
      ))}
    </View>
  );
}

/** A labelled ChipGroup. Other props are those of Field. */
export function ChipField({ options, value, isClearable, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        value={value}
        isClearable={isClearable}
        onChange={onChange}
      />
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
        {options.map(({ value, label, iconName }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            iconName={iconName}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  iconChip: { paddingStart: SPACING.sm },
  label: { flexShrink: 1 },
  selectedChip: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
