import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { formatClockTime, formatDaySeparator } from '../formatChatDates.js';
import { useLongPress } from '../hooks/useLongPress.js';
import { getWarningLabel, listEmojis } from '../messageDisplay.js';
import { FailedMessageActions } from './FailedMessageActions.jsx';
import { MessageBubble } from './MessageBubble.jsx';
import { MessageFooter } from './MessageFooter.jsx';

const MAX_BUBBLE_WIDTH = '82%';

function MessageWarning({ screeningLabel }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.warning}>
      <Icon name="warning" size={16} color="warning" />
      <AppText variant="caption" color="warning" style={styles.warningText}>
        {t(`chat.warnings.${screeningLabel}`)}
      </AppText>
    </View>
  );
}

function SelectableMessage({ message, memberName, isRead, onSelect }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { userId } = useAccountScope();
  const { isOwn, isRemoved } = message;
  const isSelectable = message.status === 'sent' && !isRemoved;
  const selectMessage = () => onSelect(message);
  const { gesture, pressStyle } = useLongPress(selectMessage, isSelectable);

  const status = isRead ? 'read' : message.status;
  const time = formatClockTime(message.createdAt);
  const emojis = listEmojis(message, userId);
  const labelParts = [
    isOwn ? t('chat.message.you') : memberName,
    isRemoved ? t('chat.message.removed') : message.body,
    time,
    isOwn && t(`chat.message.status.${status}`),
    ...emojis.map(emoji => t('chat.message.reaction', { emoji: t(`chat.reactions.${emoji}`) })),
  ];
  // A screen reader's double tap replaces the long press: VoiceOver calls onAccessibilityTap,
  // and TalkBack the `activate` action.
  const screenReaderProps = isSelectable && {
    accessibilityHint: t('chat.message.optionsHint'),
    accessibilityActions: [{ name: 'activate', label: t('chat.message.options') }],
    onAccessibilityAction: selectMessage,
    onAccessibilityTap: selectMessage,
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-disabled={!isSelectable}
        {...screenReaderProps}
        style={[
          styles.message,
          isOwn && styles.ownMessage,
          emojis.length > 0 && styles.withReactions,
          pressStyle,
        ]}
      >
        <MessageBubble message={message} />
        <MessageFooter isOwn={isOwn} status={status} time={time} emojis={emojis} />
      </Animated.View>
    </GestureDetector>
  );
}

export const MessageRow = memo(function MessageRow({ isFirstOfDay, today, ...messageProps }) {
  const { styles } = useTheme(createStyles);
  const { message } = messageProps;
  const screeningLabel = getWarningLabel(message);
  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="captionBold"
          color="textSecondary"
          isCentered
          style={styles.daySeparator}
        >
          {formatDaySeparator(message.createdAt, today)}
        </AppText>
      )}
      <SelectableMessage {...messageProps} />
      {screeningLabel && <MessageWarning screeningLabel={screeningLabel} />}
      {message.status === 'failed' && <FailedMessageActions recordId={message.id} />}
    </View>
  );
});

const createStyles = colors => ({
  row: { paddingVertical: SPACING.xs },
  daySeparator: { marginVertical: SPACING.s },
  message: { maxWidth: MAX_BUBBLE_WIDTH, alignSelf: 'flex-start', alignItems: 'flex-start' },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  // A short bubble widens, so that its reactions still overlap it.
  withReactions: { alignItems: 'stretch' },
  warning: {
    width: MAX_BUBBLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.s,
    borderRadius: RADII.tile,
    backgroundColor: colors.warningTint,
  },
  warningText: { flex: 1 },
});
