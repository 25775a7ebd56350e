import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText.jsx';
import { BackButton } from '../../../components/BackButton.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { useTopInset } from '../../../components/useTopInset.js';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { getHeroHeight } from '../../publicProfile/components/ProfileHero.jsx';

const HEADER_HEIGHT = SIZES.headerButton + 2 * SPACING.s;
const FADE_DISTANCE = 48;

/**
 * The buttons that float over the photos. An opaque bar with the name fades in behind them as the
 * photos scroll away. Until `profile` has loaded, there is only the back button.
 */
export function ProfileDetailHeader({ profile, scrollOffset, onReport, onBlock }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme(createStyles);
  const topInset = useTopInset();
  const opaqueOffset = profile
    ? getHeroHeight(profile) - RADII.card - topInset - HEADER_HEIGHT
    : Infinity;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 - (opaqueOffset - scrollOffset.get()) / FADE_DISTANCE, 0, 1),
  }));
  const name = profile?.firstName;

  return (
    <View style={[styles.header, { paddingTop: topInset + SPACING.s }]}>
      <Gradient
        isVertical
        colors={[colors.background, colors.backgroundTransparent]}
        style={styles.shade}
      />
      <Animated.View style={[styles.bar, fadeStyle]} />
      <BackButton />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <AppText variant="headline" numberOfLines={1}>
          {name}
        </AppText>
      </Animated.View>
      {profile && (
        <>
          <IconButton
            iconName="flag-outline"
            label={t('discovery.report', { name })}
            onPress={onReport}
          />
          <IconButton
            iconName="ban-outline"
            label={t('discovery.block', { name })}
            onPress={onBlock}
          />
        </>
      )}
    </View>
  );
}

const createStyles = colors => ({
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingBottom: SPACING.s,
    pointerEvents: 'box-none',
  },
  // Keeps the status bar legible over any photo.
  shade: { opacity: 0.6 },
  bar: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, paddingStart: SPACING.xs },
});
