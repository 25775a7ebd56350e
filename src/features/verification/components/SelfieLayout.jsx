import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BackButton } from '../../../components/BackButton.jsx';
import { Explanation } from '../../../components/Explanation.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { TONES } from '../../../components/tones.js';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** The frame of every selfie step. The camera steps are dark, and have a `title` and a `detail`. */
export function SelfieLayout({ isDark, title, detail, children }) {
  const { styles } = useTheme(createStyles);
  return (
    <Screen isDark={isDark} backgroundColor={isDark ? 'darkSurface' : 'background'}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <BackButton isClose isOnDark={isDark} />
        </View>
        {title && (
          <AppText role="heading" variant="headline" color="onDark" isCentered style={styles.title}>
            {title}
          </AppText>
        )}
        <View style={styles.headerSide}>
          {detail && (
            <AppText variant="secondary" color="onDarkSecondary" style={styles.detail}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Screen>
  );
}

/** A portrait emblem with a status icon in one of TONES, above a title and its explanation. */
export function SelfieHeading({ iconName, tone, title, message }) {
  const { colors, styles } = useTheme(createStyles);
  const { backgroundColor, color } = TONES[tone];
  return (
    <View style={styles.heading}>
      <View style={styles.emblem}>
        <View style={styles.portrait}>
          <Gradient />
          <Lattice />
          <Icon name="person" size={48} color="onDark" />
        </View>
        <View style={[styles.status, { backgroundColor: colors[backgroundColor] }]}>
          <Icon name={iconName} size={20} color={color} />
        </View>
      </View>
      <Explanation title={title} titleVariant="title" message={message} />
    </View>
  );
}

const createStyles = colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.s,
  },
  headerSide: { minWidth: SIZES.headerButton + SPACING.xs },
  title: { flex: 1 },
  detail: { alignSelf: 'flex-end' },
  heading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.s },
  emblem: {
    marginBottom: SPACING.xs,
    padding: SPACING.xs + 1,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.accentTintStrong,
  },
  portrait: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  status: {
    position: 'absolute',
    end: -SPACING.s,
    bottom: -SPACING.xs,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.background,
  },
});
