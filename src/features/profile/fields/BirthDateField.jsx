import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field } from '../../../components/fields/Field.jsx';
import { TextBox } from '../../../components/fields/TextBox.jsx';
import { SPACING } from '../../../constants/theme.js';
import { applyDateInput, DATE_PARTS, formatBirthDate, splitDate } from '../birthDates.js';
import { useTodayDate } from '../hooks/useTodayDate.js';
import { calculateAge } from '@wiama/common/age.js';
import { profileSchema } from '@wiama/common/schemas/profile.js';

/** Day, month and year boxes. The hint spells out a valid date, so that a swapped day is noticed. */
export function BirthDateField({ value, errorCode, onChange }) {
  const { t } = useTranslation();
  const inputRefs = useRef([]);
  const today = useTodayDate();
  const hint = profileSchema.fields.birthDate.isValidSync(value, { context: { today } })
    ? describeBirthDate(profileSchema.fields.birthDate.cast(value))
    : t('profile.hints.birthDate');

  function describeBirthDate(birthDate) {
    return t('profile.hints.validBirthDate', {
      date: formatBirthDate(birthDate),
      age: calculateAge(birthDate, today),
    });
  }

  function handleChangeText(partIndex, text) {
    const { date, isPartComplete } = applyDateInput(value, DATE_PARTS[partIndex], text);
    onChange(date);
    const nextInput = inputRefs.current[partIndex + 1];
    if (isPartComplete && nextInput) {
      nextInput.focus();
    } else if (isPartComplete) {
      // The iOS number pad has no key that closes it.
      Keyboard.dismiss();
    }
  }

  return (
    <Field label={t('profile.fields.birthDate')} hint={hint} errorCode={errorCode}>
      <View style={styles.boxes}>
        {DATE_PARTS.map(({ name }, partIndex) => (
          <TextBox
            key={name}
            ref={input => {
              inputRefs.current[partIndex] = input;
            }}
            label={t(`profile.dateParts.${name}.label`)}
            placeholder={t(`profile.dateParts.${name}.placeholder`)}
            inputMode="numeric"
            selectTextOnFocus
            isInvalid={Boolean(errorCode)}
            value={splitDate(value)[name]}
            onChangeText={text => handleChangeText(partIndex, text)}
            style={[styles.box, name === 'year' && styles.yearBox]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.s },
  box: { flex: 2, minWidth: 0, textAlign: 'center' },
  yearBox: { flex: 3 },
});
