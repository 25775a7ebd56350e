import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../../../components/fields/CheckboxRow.jsx';
import { Field } from '../../../components/fields/Field.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';

/** A statement that the member must tick. `children` follow it, for links or a note. */
export function AgreementField({ label, value, errorCode, onChange, children }) {
  return (
    <View style={styles.agreement}>
      <Field errorCode={errorCode}>
        <View style={[styles.card, errorCode && styles.invalidCard]}>
          <CheckboxRow label={label} textVariant="secondary" value={value} onChange={onChange} />
        </View>
      </Field>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  agreement: { gap: SPACING.xs },
  card: {
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.groupedBackground,
  },
  invalidCard: { backgroundColor: COLORS.destructiveTint },
});
