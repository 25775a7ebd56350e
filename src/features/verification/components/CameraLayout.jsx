import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { OvalGuide } from './OvalGuide.jsx';
import { SelfieLayout } from './SelfieLayout.jsx';
import { SHUTTER_SIZE } from './ShutterButton.jsx';

// A title and three lines, so that the oval keeps its size when the prompt changes.
const MIN_PROMPT_HEIGHT = 104;

/** The dark screen: `children` inside the oval, then the `prompt`, then the `control`. */
export function CameraLayout(props) {
  const { detail, ringColor = COLORS.lightOverlay, prompt, control, children } = props;
  const { t } = useTranslation();
  return (
    <SelfieLayout isDark title={t('verification.title')} detail={detail}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <OvalGuide ringColor={ringColor}>{children}</OvalGuide>
        <View style={styles.prompt}>{prompt}</View>
      </ScrollView>
      <View style={styles.control}>{control}</View>
      <View style={styles.footnote}>
        <Icon name="lock-closed" size={14} color={COLORS.textOnDark} />
        <AppText variant="caption" color={COLORS.textOnDark} style={styles.footnoteText}>
          {t('verification.capture.privacy')}
        </AppText>
      </View>
    </SelfieLayout>
  );
}

const styles = StyleSheet.create({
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
