import { useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { PickerSheet } from '../../../components/sheets/PickerSheet.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** A box that lists the chosen `options` and opens a PickerSheet. Other props are those of Field. */
export function PickerField(props) {
  const { options, value: values, maxCount, placeholder, onChange, ...fieldProps } = props;
  const { styles } = useTheme(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels = values.map(value => options.find(option => option.value === value).label);
  const summary = labels.join(', ') || placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${summary}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.box, fieldProps.errorCode && styles.invalidBox]}
      >
        <AppText color={values.length > 0 ? 'text' : 'textSecondary'} style={styles.summary}>
          {summary}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isSheetOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          value={values}
          maxCount={maxCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const createStyles = colors => ({
  box: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    padding: SPACING.m,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.destructive },
  summary: { flex: 1 },
});
