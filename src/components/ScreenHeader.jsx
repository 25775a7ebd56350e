import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { BackButton } from './BackButton.jsx';
import { Touchable } from './Touchable.jsx';

/**
 * A screen's title row, with a back button unless `isRoot`. `children` render at its end.
 * @param {number} [props.gutter] The horizontal padding, equal to that of the content below.
 * @param {{label: string, onPress: Function}} [props.subtitleAction] Makes the subtitle a button.
 */
export function ScreenHeader(props) {
  const { title, subtitle, subtitleAction, isRoot, children } = props;
  const { gutter = isRoot ? SPACING.l : SPACING.m } = props;
  const subtitleText = subtitle && (
    <AppText variant="secondary" color="textSecondary">
      {subtitle}
    </AppText>
  );
  return (
    <View style={[styles.header, isRoot && styles.rootHeader, { paddingHorizontal: gutter }]}>
      {!isRoot && <BackButton />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isRoot ? 'title' : 'smallTitle'}>
          {title}
        </AppText>
        {subtitleAction ? (
          <Touchable {...subtitleAction} style={styles.subtitleButton}>
            {subtitleText}
          </Touchable>
        ) : (
          subtitleText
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
  // The touch target extends over the title.
  subtitleButton: { marginTop: -SPACING.xl, paddingTop: SPACING.xl },
});
