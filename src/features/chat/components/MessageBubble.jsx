import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme.js';

/** Draws a message's text. Its parent must be inside ProtectedContent. */
export function MessageBubble({ message, maxLineCount }) {
  const { t } = useTranslation();
  const { body, isOwn, isRemoved } = message;
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.received, isRemoved && styles.removed]}
    >
      {isRemoved ? (
        <AppText variant="secondary" color={COLORS.textSecondary}>
          {t('chat.message.removed')}
        </AppText>
      ) : (
        <MemberText color={isOwn ? COLORS.white : COLORS.text} numberOfLines={maxLineCount}>
          {body}
        </MemberText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.s + 2,
    borderRadius: RADII.group,
  },
  own: { borderBottomRightRadius: SPACING.xs, backgroundColor: COLORS.accent },
  received: { borderBottomLeftRadius: SPACING.xs, backgroundColor: COLORS.surface },
  removed: { borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.white },
});
