import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { BackButton } from './BackButton.jsx';

/** A screen's title row, with a back button unless `isRoot`. `children` sit at its end. */
export function ScreenHeader({ title, subtitle, isRoot, children }) {
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <BackButton />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isRoot ? 'title' : 'smallTitle'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color={COLORS.textSecondary}>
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
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
  },
  rootHeader: { gap: SPACING.s, paddingHorizontal: SPACING.l },
  titles: { flex: 1 },
});
