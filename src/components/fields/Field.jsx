import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { useAnnouncement } from '../useAnnouncement.js';

/**
 * The label, hint and error around an input.
 * @param {string} [props.detail] Shown at the end of the label, such as a counter.
 * @param {string} [props.errorCode] A key of validation.json, as the shared schemas produce.
 */
export function Field({ label, detail, hint, errorCode, children }) {
  const { t } = useTranslation();
  const errorMessage = errorCode && t([`validation.${errorCode}`, 'validation.invalid']);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {label && (
        <View style={styles.labelRow}>
          <AppText variant="bodyBold" style={styles.label}>
            {label}
          </AppText>
          {detail !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
      {errorCode && (
        <AppText role="alert" variant="secondary" color="destructive">
          {errorMessage}
        </AppText>
      )}
      {hint && !errorCode && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.s },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  label: { flex: 1 },
});
