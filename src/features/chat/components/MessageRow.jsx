import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { describeGuardianMessage, isGuardianNotice } from '../guardianDisplay.js';
import { FailedMessageActions } from './FailedMessageActions.jsx';
import { GuardianNotice } from './GuardianNotice.jsx';
import { DaySeparator, UnreadDivider } from './MessageDividers.jsx';
import { MessageWarning } from './MessageWarning.jsx';
import { SelectableMessage } from './SelectableMessage.jsx';

export const MessageRow = memo(function MessageRow(props) {
  const { isFirstOfDay, isFirstUnread, isHighlighted, isWithheld, today, ...messageProps } = props;
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { message, memberName, onOpenSheet } = messageProps;
  return (
    <View>
      {isFirstOfDay && <DaySeparator time={message.createdAt} today={today} />}
      {isFirstUnread && <UnreadDivider />}
      <View style={[styles.content, isHighlighted && styles.highlightedContent]}>
        {isGuardianNotice(message) ? (
          <GuardianNotice text={describeGuardianMessage(t, message, memberName)} />
        ) : (
          <SelectableMessage {...messageProps} />
        )}
        {isWithheld && (
          <AppText variant="caption" color="textSecondary" style={message.isOwn && styles.ownNote}>
            {t('guardian.messages.withheld')}
          </AppText>
        )}
        <MessageWarning message={message} onOpenSheet={onOpenSheet} />
        {message.status === 'failed' && <FailedMessageActions recordId={message.id} />}
      </View>
    </View>
  );
});

const createStyles = colors => ({
  content: { paddingHorizontal: SPACING.m, paddingVertical: SPACING.xs },
  highlightedContent: { backgroundColor: colors.accentTintStrong },
  ownNote: { alignSelf: 'flex-end' },
});
