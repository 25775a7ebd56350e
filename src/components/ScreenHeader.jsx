import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { BackButton } from './BackButton.jsx';

/**
 * A screen's title row, with a back button unless `isRoot`. `children` render at its end.
 * @param {number} [props.gutter] The horizontal padding, equal to that of the content below.
 */
export function ScreenHeader(props) {
  const { title, subtitle, isRoot, gutter = isRoot ? SPACING.l : SPACING.m, children } = props;
  return (
    <View style={[styles.header, isRoot && styles.rootHeader, { paddingHorizontal: gutter }]}>
      {!isRoot && <BackButton />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isRoot ? 'title' : 'smallTitle'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.headerButton + 2 * SPACING.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.s,
  },
  // The title keeps its position in every tab, with or without a subtitle.
  rootHeader: { alignItems: 'flex-start', gap: SPACING.s },
  titles: { flex: 1 },
});
