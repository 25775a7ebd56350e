import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';

/** A white card of rows with separators, for a screen with the grouped background. */
export function ListGroup({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText
          role="heading"
          variant="secondaryBold"
          color={COLORS.textSecondary}
          style={styles.text}
        >
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="caption" color={COLORS.textSecondary} style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.s },
  text: { paddingHorizontal: SPACING.m },
  card: { paddingHorizontal: SPACING.m, borderRadius: RADII.group, backgroundColor: COLORS.white },
  separator: { height: 1, backgroundColor: COLORS.surface },
});
