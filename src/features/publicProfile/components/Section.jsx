import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';

/** A titled part of a profile. `detail` is shown at the end of the title. */
export function Section({ title, detail, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.titles}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingTop: SPACING.xs },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.s,
  },
});
