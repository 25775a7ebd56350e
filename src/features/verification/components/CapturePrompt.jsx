import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';

/**
 * The instruction or advice under the oval. `name` is a key of `verification.prompts`. While the
 * pose frame is due, an arrow shows the direction of `pose`, unless the head has turned too far.
 */
export function CapturePrompt({ name, pose }) {
  const { t } = useTranslation();
  const gender = useAccount(account => account.profile.gender);
  const title = t(`verification.prompts.${name}.title`);
  const message = t(`verification.prompts.${name}.message`, {
    context: gender,
    direction: pose && t(`verification.directions.${pose}`),
  });
  useAnnouncement(`${title}. ${message}`);
  const arrowPose = name === 'turned_too_far' ? null : pose;

  // The live view is a mirror, so the member's left is also the screen's left.
  return (
    <View testID={pose && `selfie-prompt-${pose}`} style={styles.prompt}>
      <View style={styles.titleRow}>
        {arrowPose === 'turn_left' && (
          <Icon name="arrow-back" size={28} color={COLORS.accentLight} />
        )}
        <AppText variant="smallTitle" color={COLORS.white} isCentered style={styles.title}>
          {title}
        </AppText>
        {arrowPose === 'turn_right' && (
          <Icon name="arrow-forward" size={28} color={COLORS.accentLight} />
        )}
      </View>
      <AppText color={COLORS.textOnDark} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.s },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
  },
  title: { flexShrink: 1 },
});
