import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';

export function DetailRow({ label, value, color }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="secondaryBold" color={color} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.m },
  label: { maxWidth: '70%' },
  value: { flex: 1, textAlign: 'right' },
});
