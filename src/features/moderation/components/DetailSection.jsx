import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';

export function DetailSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondaryBold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs + 2 },
});
