import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { formatDaySeparator } from '../formatChatDates.js';
import { FailedMessageActions } from './FailedMessageActions.jsx';
import { MessageWarning } from './MessageWarning.jsx';
import { SelectableMessage } from './SelectableMessage.jsx';

function UnreadDivider() {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={styles.divider}>
      <View style={styles.dividerLine} />
      <AppText role="heading" variant="captionBold" color="accent">
        {t('chat.history.unread')}
      </AppText>
      <View style={styles.dividerLine} />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props) {
  const { isFirstOfDay, isFirstUnread, isHighlighted, today, ...messageProps } = props;
  const { styles } = useTheme(createStyles);
  const { message, onOpenSheet } = messageProps;
  return (
    <View>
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
      {isFirstUnread && <UnreadDivider />}
      <View style={[styles.content, isHighlighted && styles.highlightedContent]}>
        <SelectableMessage {...messageProps} />
        <MessageWarning message={message} onOpenSheet={onOpenSheet} />
        {message.status === 'failed' && <FailedMessageActions recordId={message.id} />}
      </View>
    </View>
  );
});

const createStyles = colors => ({
  content: { paddingHorizontal: SPACING.m, paddingVertical: SPACING.xs },
  highlightedContent: { backgroundColor: colors.accentTintStrong },
  daySeparator: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
  },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.accentDisabled },
});
