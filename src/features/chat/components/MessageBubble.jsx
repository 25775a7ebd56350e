import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { isContactCard } from '../guardianDisplay.js';
import { ContactCard } from './ContactCard.jsx';
import { Quotation } from './Quotation.jsx';

/** Draws a message's text and quotation. Its parent must be inside ProtectedContent. */
export function MessageBubble({ message, memberName, maxLineCount, onShowQuotation }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { body, isOwn, isRemoved, replyTo } = message;
  if (isContactCard(message)) {
    return <ContactCard guardian={message.guardian} senderName={isOwn ? undefined : memberName} />;
  }
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.received, isRemoved && styles.removed]}
    >
      {replyTo && !isRemoved && (
        // Screen readers reach it through an action of the enclosing message.
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={!onShowQuotation}
          onPress={onShowQuotation}
          style={({ pressed }) => [styles.quotationButton, pressed && styles.pressed]}
        >
          <Quotation
            message={replyTo}
            memberName={memberName}
            isOnFill={isOwn}
            style={isOwn ? styles.ownQuotation : styles.receivedQuotation}
          />
        </Pressable>
      )}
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
  quotationButton: { minWidth: 120, marginHorizontal: -6, marginTop: -2, marginBottom: 6 },
  pressed: { opacity: 0.65 },
  ownQuotation: { backgroundColor: colors.accentFillDeep },
  receivedQuotation: { backgroundColor: colors.background },
});
