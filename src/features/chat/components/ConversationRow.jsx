import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { CountBadge } from '../../../components/CountBadge.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatPreviewTime } from '../formatChatDates.js';
import { describeGuardianMessage, isContactCard, isGuardianNotice } from '../guardianDisplay.js';
import { useIsTyping } from '../hooks/useIsTyping.js';
import { getWarningLabel } from '../messageDisplay.js';
import { MemberAvatar } from './MemberAvatar.jsx';

const OWN_PREVIEW_KEYS = {
  sent: 'chat.list.ownPreview',
  pending: 'chat.list.pendingPreview',
};

function usePreview(chat, lastMessage) {
  const { t } = useTranslation();
  const isTyping = useIsTyping(chat.id);
  const color = chat.unreadCount > 0 ? 'text' : 'textSecondary';

  if (chat.hasEnded || lastMessage.status === 'failed') {
    return { text: t('chat.list.failedPreview', { text: lastMessage.body }), color: 'destructive' };
  }
  if (chat.isUnavailable) {
    return { text: t('chat.unavailable.title'), color: 'textSecondary' };
  }
  if (isTyping) {
    return { text: t('chat.typing'), color: 'accent' };
  }
  if (chat.draft.trim() && chat.unreadCount === 0) {
    return { text: t('chat.list.draftPreview', { text: chat.draft }), color: 'accent' };
  }
  if (lastMessage.isRemoved) {
    return { text: t('chat.message.removed'), color };
  }
  if (
    lastMessage.status === 'sent' &&
    (isGuardianNotice(lastMessage) || isContactCard(lastMessage))
  ) {
    return { text: describeGuardianMessage(t, lastMessage, chat.member.firstName), color };
  }
  if (lastMessage.isOwn) {
    return { text: t(OWN_PREVIEW_KEYS[lastMessage.status], { text: lastMessage.body }), color };
  }
  if (lastMessage.labels.includes('blocklisted_term')) {
    return { text: t('chat.list.offensivePreview'), color: 'warning', hasWarning: true };
  }
  return { text: lastMessage.body, color, hasWarning: Boolean(getWarningLabel(lastMessage)) };
}

export const ConversationRow = memo(function ConversationRow(props) {
  const { chat, lastMessage, today, onOpenChat } = props;
  const { styles } = useTheme(createStyles);
  const { member, unreadCount } = chat;
  const { t } = useTranslation();
  const preview = usePreview(chat, lastMessage);
  const time = chat.hasEnded
    ? t('chat.list.ended')
    : formatPreviewTime(lastMessage.createdAt, today);
  const warningLabel = preview.hasWarning && t('chat.list.warning');
  const unreadLabel = unreadCount > 0 && t('chat.list.unreadCount', { count: unreadCount });

  return (
    <Touchable
      label={[member.firstName, unreadLabel, warningLabel, preview.text, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpenChat(chat.id)}
      style={styles.row}
    >
      <MemberAvatar member={member} size={56} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="bodyBold" numberOfLines={1} style={styles.text}>
            {member.firstName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {preview.hasWarning && <Icon name="warning" size={16} color="warning" />}
          <MemberText
            variant={unreadCount > 0 ? 'secondaryBold' : 'secondary'}
            color={preview.color}
            numberOfLines={1}
            style={styles.text}
          >
            {preview.text}
          </MemberText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const createStyles = colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m, paddingHorizontal: SPACING.l },
  content: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  text: { flex: 1, textAlign: 'left' },
});
