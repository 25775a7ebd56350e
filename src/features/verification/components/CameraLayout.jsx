import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Ellipse, Path, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { SelfieLayout } from './SelfieLayout.jsx';

const GUIDE_WIDTH = 290;
const GUIDE_HEIGHT = 370;
// The whole guide, minus an ellipse 12 points inside its edges.
const MASK_PATH = 'M0 0H290V370H0Z M12 185a133 173 0 1 0 266 0a133 173 0 1 0 -266 0Z';
const SHUTTER_SIZE = 80;
// A title and three lines, so that the oval keeps its size when the prompt changes.
const MIN_PROMPT_HEIGHT = 104;

/**
 * Shows `children` through an oval. A mask covers their corners, because a native view's border
 * radius cannot reliably clip a camera view to an ellipse.
 */
function OvalGuide({ ringColor, children }) {
  const { styles, colors } = useTheme(createStyles);
  const [height, setHeight] = useState(GUIDE_HEIGHT);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.guide, { width: (height * GUIDE_WIDTH) / GUIDE_HEIGHT }]}
    >
      <View style={styles.guideContent}>
        <Lattice opacity={0.12} />
        {children}
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GUIDE_WIDTH} ${GUIDE_HEIGHT}`}>
          <Path d={MASK_PATH} fill={colors.darkSurface} fillRule="evenodd" />
          <Ellipse
            cx={145}
            cy={185}
            rx={142}
            ry={182}
            fill="none"
            stroke={colors[ringColor]}
            strokeWidth={4}
          />
        </Svg>
      </View>
    </View>
  );
}

export function ShutterButton({ isLoading, isDisabled, onPress }) {
  const { t } = useTranslation();
  const { styles, colors } = useTheme(createStyles);
  return (
    <Touchable
      label={t('verification.capture.shutter')}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.shutterRing}
    >
      <View style={styles.shutterDisc}>
        {isLoading && <ActivityIndicator color={colors.darkSurface} />}
      </View>
    </Touchable>
  );
}

/** The dark screen: `children` inside the oval, then the `prompt`, then the `control`. */
export function CameraLayout(props) {
  const { detail, ringColor = 'lightOverlay', prompt, control, children } = props;
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <SelfieLayout isDark title={t('verification.title')} detail={detail}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <OvalGuide ringColor={ringColor}>{children}</OvalGuide>
        <View style={styles.prompt}>{prompt}</View>
      </ScrollView>
      <View style={styles.control}>{control}</View>
      <View style={styles.footnote}>
        <Icon name="lock-closed" size={14} color="onDarkSecondary" />
        <AppText variant="caption" color="onDarkSecondary" style={styles.footnoteText}>
          {t('verification.capture.privacy')}
        </AppText>
      </View>
    </SelfieLayout>
  );
}

export function CameraSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <CameraLayout control={<ShutterButton isDisabled />}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onDark} />
    </CameraLayout>
  );
}

const createStyles = colors => ({
  guide: { flexGrow: 1, minHeight: 200, maxHeight: GUIDE_HEIGHT, alignSelf: 'center' },
  guideContent: {
    position: 'absolute',
    inset: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    padding: SPACING.xs + 1,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.onDark,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onDark,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.m + SPACING.xs,
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.xs,
  },
  prompt: { minHeight: MIN_PROMPT_HEIGHT },
  control: { minHeight: SHUTTER_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.l },
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.sm,
  },
  footnoteText: { flexShrink: 1 },
});
