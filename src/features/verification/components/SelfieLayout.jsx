import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BackButton } from '../../../components/BackButton.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { COLORS, SIZES, SPACING } from '../../../constants/theme.js';

/** The frame of every selfie step. The camera steps are dark, and have a `title` and a `detail`. */
export function SelfieLayout({ isDark, title, detail, children }) {
  return (
    <Screen isDark={isDark} backgroundColor={isDark ? COLORS.dark : COLORS.white}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <BackButton isClose isOnDark={isDark} />
        </View>
        {title && (
          <AppText
            role="heading"
            variant="headline"
            color={COLORS.white}
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        <View style={styles.headerSide}>
          {detail && (
            <AppText variant="secondary" color={COLORS.textOnDark} style={styles.detail}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  headerSide: { minWidth: SIZES.headerButton + SPACING.xs },
  title: { flex: 1 },
  detail: { textAlign: 'right' },
});
