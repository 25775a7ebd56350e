import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText.jsx';
import { useTheme } from '../../../theme/useTheme.js';

const STROKE_WIDTH = 4.5;
const MIN_SIZE_FOR_LARGE_TEXT = 60;

/** The compatibility `score`, from 0 to 100, as a ring around its percentage. */
export function ScoreRing({ score, size = 66, isOnDark }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('discovery.compatible', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          {...circleProps}
          stroke={isOnDark ? colors.lightOverlay : colors.accentTintStrong}
        />
        <Circle
          {...circleProps}
          stroke={isOnDark ? colors.onDark : colors.accentBright}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <AppText
        variant={size >= MIN_SIZE_FOR_LARGE_TEXT ? 'bodyBold' : 'captionBold'}
        color={isOnDark ? 'onDark' : 'accent'}
        maxFontSizeMultiplier={1}
      >
        {t('discovery.percentage', { score })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
