import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText.jsx';
import { useTheme } from '../../../theme/useTheme.js';

export const SCORE_RING_SIZE = 62;

const STROKE_WIDTH = 4;
const CENTER = SCORE_RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** The compatibility `score`, from 0 to 100, as a white ring around its percentage. */
export function ScoreRing({ score }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('discovery.compatible', { score })}
      style={styles.ring}
    >
      <Svg width={SCORE_RING_SIZE} height={SCORE_RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.lightOverlay} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.onDark}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText
        variant={score === 100 ? 'secondaryBold' : 'bodyBold'}
        color="onDark"
        maxFontSizeMultiplier={1}
      >
        {t('discovery.percentage', { score })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SCORE_RING_SIZE,
    height: SCORE_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
