import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';

/** Draws a message's text. Its parent must be inside ProtectedContent. */
export function MessageBubble({ message, maxLineCount }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { body, isOwn, isRemoved } = message;
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.received, isRemoved && styles.removed]}
    >
      {isRemoved ? (
        <AppText variant="secondary" color="textSecondary">
          {t('chat.message.removed')}
        </AppText>
      ) : (
        <MemberText color={isOwn ? 'onFill' : 'text'} numberOfLines={maxLineCount}>
          {body}
        </MemberText>
      )}
    </View>
  );
}

const createStyles = colors => ({
  bubble: {
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.s + 2,
    borderRadius: RADII.group,
  },
  own: { borderBottomEndRadius: SPACING.xs, backgroundColor: colors.accentFill },
  received: { borderBottomStartRadius: SPACING.xs, backgroundColor: colors.fill },
  removed: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
});
