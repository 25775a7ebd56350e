import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { CheckboxRow } from './CheckboxRow.jsx';
import { Field } from './Field.jsx';

/** A statement that the member must tick. `children` follow it, for links or a note. */
export function AgreementField({ label, value, errorCode, onChange, children }) {
  const { styles } = useTheme(createStyles);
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

const createStyles = colors => ({
  agreement: { gap: SPACING.xs },
  card: {
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.fillSubtle,
  },
  invalidCard: { backgroundColor: colors.destructiveTint },
});
