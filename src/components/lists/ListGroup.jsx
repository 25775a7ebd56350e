import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../theme/useTheme.js';
import { AppText } from '../AppText.jsx';

/** A card of rows with separators, for a screen with the grouped background unless `isInset`. */
export function ListGroup({ title, footnote, isInset, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.text}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, isInset && styles.insetCard]}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={[styles.separator, isInset && styles.insetSeparator]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const createStyles = colors => ({
  section: { gap: SPACING.s },
  text: { paddingHorizontal: SPACING.m },
  card: { paddingHorizontal: SPACING.m, borderRadius: RADII.group, backgroundColor: colors.card },
  separator: { height: 1, backgroundColor: colors.separator },
  insetCard: { backgroundColor: colors.fillSubtle },
  insetSeparator: { backgroundColor: colors.border },
});
