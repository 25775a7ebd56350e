import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { formatClockTime } from '../formatChatDates.js';
import { describeGuardianMessage, isContactCard } from '../guardianDisplay.js';
import { useLongPress } from '../hooks/useLongPress.js';
import { useReplyStarter } from '../hooks/useReplyStarter.js';
import { getMessageText, listEmojis, MAX_BUBBLE_WIDTH } from '../messageDisplay.js';
import { MessageBubble } from './MessageBubble.jsx';
import { MessageFooter } from './MessageFooter.jsx';
import { ReplySwipe } from './ReplySwipe.jsx';

// A screen reader's double tap replaces the long press: VoiceOver calls onAccessibilityTap, and
// TalkBack the `activate` action, which must be the first of `actions`.
function createScreenReaderProps(actions) {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(action => action.name === nativeEvent.actionName).onPress(),
    onAccessibilityTap: actions[0].onPress,
  };
}

/**
 * A bubble and its footer, with the long press, the reply swipe and their screen reader actions.
 * If `isReadOnly`, the only action is to report a received message.
 */
export function SelectableMessage(props) {
  const { message, memberName, isRead, isReadOnly, onOpenSheet, onShowQuotation } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { userId } = useAccountScope();
  const startReply = useReplyStarter();
  const { isOwn, isRemoved, replyTo } = message;
  const isSelectable = message.status === 'sent' && !isRemoved && !(isReadOnly && isOwn);
  const hasQuotation = replyTo !== null && !isRemoved;
  const replyToMessage = () => startReply(message);
  const showQuotation = () => onShowQuotation(replyTo.sequence);

  function openMenu() {
    haptics.playLightImpact();
    onOpenSheet({ name: isReadOnly ? 'report' : 'message', message });
  }

  const { gesture, pressStyle } = useLongPress(openMenu, isSelectable);
  const status = isRead ? 'read' : message.status;
  const time = formatClockTime(message.createdAt);
  const emojis = listEmojis(message, userId);
  const labelParts = [
    isOwn ? t('chat.message.you') : memberName,
    // The body of a card is in its recipient's language.
    isOwn && isContactCard(message)
      ? describeGuardianMessage(t, message)
      : getMessageText(message, t),
    hasQuotation && t('chat.reply.label', { text: getMessageText(replyTo, t) }),
    time,
    isOwn && t(`chat.message.status.${status}`),
    ...emojis.map(emoji => t('chat.message.reaction', { emoji: t(`chat.reactions.${emoji}`) })),
  ];
  const actions = [
    {
      name: 'activate',
      label: t(`chat.message.${isReadOnly ? 'report' : 'options'}`),
      onPress: openMenu,
    },
    !isReadOnly && { name: 'reply', label: t('chat.reply.action'), onPress: replyToMessage },
    hasQuotation && { name: 'showQuotation', label: t('chat.reply.show'), onPress: showQuotation },
  ].filter(Boolean);

  return (
    <ReplySwipe isEnabled={isSelectable && !isReadOnly} onReply={replyToMessage}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="button"
          aria-label={labelParts.filter(Boolean).join(', ')}
          aria-disabled={!isSelectable}
          accessibilityHint={
            isSelectable && !isReadOnly ? t('chat.message.optionsHint') : undefined
          }
          {...(isSelectable && createScreenReaderProps(actions))}
          style={[
            styles.message,
            isOwn && styles.ownMessage,
            emojis.length > 0 && styles.withReactions,
            pressStyle,
          ]}
        >
          <MessageBubble
            message={message}
            memberName={memberName}
            onShowQuotation={showQuotation}
          />
          <MessageFooter isOwn={isOwn} status={status} time={time} emojis={emojis} />
        </Animated.View>
      </GestureDetector>
    </ReplySwipe>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: MAX_BUBBLE_WIDTH, alignSelf: 'flex-start', alignItems: 'flex-start' },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  // A short bubble widens, so that its reactions still overlap it.
  withReactions: { alignItems: 'stretch' },
});
