import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { formatDate } from '../../../i18n/i18n.js';
import { useTheme } from '../../../theme/useTheme.js';
import { ContactCard } from '../../chat/components/ContactCard.jsx';
import { GuardianNotice } from '../../chat/components/GuardianNotice.jsx';
import { MessageFooter } from '../../chat/components/MessageFooter.jsx';
import { MessageWarning } from '../../chat/components/MessageWarning.jsx';
import { Quotation } from '../../chat/components/Quotation.jsx';
import { formatClockTime } from '../../chat/formatChatDates.js';
import {
  describeGuardianMessage,
  isContactCard,
  isGuardianNotice,
} from '../../chat/guardianDisplay.js';
import { getMessageText, MAX_BUBBLE_WIDTH } from '../../chat/messageDisplay.js';

function findSender({ member, otherMember }, { senderId }) {
  return [member, otherMember].find(({ userId }) => userId === senderId);
}

/** Returns the props of a Quotation. One from outside the guardian's access has no sender. */
function describeQuotation(t, chat, replyTo) {
  const sender = findSender(chat, replyTo);
  return sender
    ? { message: replyTo, memberName: sender.firstName }
    : {
        message: { body: t('guardian.chat.privateQuotation') },
        memberName: t('guardian.chat.privateMessage'),
      };
}

function SharedBubble({ chat, message, sender, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { isRemoved, replyTo } = message;
  const isFromMember = sender === chat.member;
  const quotation = replyTo && !isRemoved && describeQuotation(t, chat, replyTo);
  const text = getMessageText(message, t);
  const replyLabel =
    quotation && t('chat.reply.label', { text: getMessageText(quotation.message, t) });
  return (
    <Touchable
      label={[sender.firstName, text, replyLabel].filter(Boolean).join(', ')}
      disabled={isRemoved}
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.bubble, isFromMember ? styles.memberBubble : styles.otherBubble]}
    >
      <AppText variant="captionBold" color={isFromMember ? 'accent' : 'textSecondary'}>
        {sender.firstName}
      </AppText>
      {quotation && <Quotation {...quotation} style={styles.quotation} />}
      <MemberText color={isRemoved ? 'textSecondary' : 'text'}>{text}</MemberText>
    </Touchable>
  );
}

/** One message of a shared `chat`. `onSelect` receives `{message, sender}`. */
export function SharedMessage({ chat, message, onSelect }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const sender = findSender(chat, message);
  const isFromMember = sender === chat.member;
  const selectMessage = () => onSelect({ message, sender });

  if (isGuardianNotice(message)) {
    const date = formatDate(message.createdAt, { day: 'numeric', month: 'long' });
    const text =
      isFromMember && message.type === 'guardian_added'
        ? t('guardian.chat.start', { name: sender.firstName, date })
        : describeGuardianMessage(t, message, sender.firstName);
    return <GuardianNotice text={text} />;
  }
  return (
    <View style={styles.row}>
      <View style={[styles.message, isFromMember && styles.memberMessage]}>
        {isContactCard(message) ? (
          <Touchable
            label={describeGuardianMessage(t, message, sender.firstName)}
            onPress={selectMessage}
            onLongPress={selectMessage}
          >
            <ContactCard
              guardian={message.guardian}
              senderName={sender.firstName}
              canCall={!isFromMember}
            />
          </Touchable>
        ) : (
          <SharedBubble chat={chat} message={message} sender={sender} onPress={selectMessage} />
        )}
        <MessageFooter
          isOwn={isFromMember}
          time={formatClockTime(message.createdAt)}
          emojis={message.isRemoved ? [] : message.reactions.map(reaction => reaction.emoji)}
        />
      </View>
      {!isFromMember && <MessageWarning message={message} />}
    </View>
  );
}

const createStyles = colors => ({
  row: { paddingHorizontal: SPACING.m, paddingVertical: SPACING.xs },
  message: { maxWidth: MAX_BUBBLE_WIDTH, alignSelf: 'flex-start' },
  memberMessage: { alignSelf: 'flex-end' },
  bubble: {
    gap: 2,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.s + 2,
    borderRadius: RADII.group,
  },
  memberBubble: { borderBottomEndRadius: SPACING.xs, backgroundColor: colors.accentTint },
  otherBubble: { borderBottomStartRadius: SPACING.xs, backgroundColor: colors.fill },
  quotation: {
    marginHorizontal: -6,
    marginVertical: SPACING.xs,
    backgroundColor: colors.background,
  },
});
