import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useChatClient } from '../ChatProvider.jsx';
import { useRecord } from '../hooks/useRecord.js';
import { useWriteErrorHandler } from '../hooks/useWriteErrorHandler.js';
import { Quotation } from './Quotation.jsx';

/** The message that the draft of `chat` replies to, above the composer's field. */
export function DraftReply({ chat }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { saveDraftReply } = useChatClient();
  const handleWriteError = useWriteErrorHandler();
  const message = useRecord('messages', chat.draftReplyId);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.reply}>
      <Icon name="arrow-undo" size={20} />
      <Quotation message={message} memberName={chat.member.firstName} style={styles.quotation} />
      <Touchable
        label={t('chat.reply.cancel')}
        onPress={() => saveDraftReply(chat.id, null).catch(handleWriteError)}
        style={styles.cancelButton}
      >
        <Icon name="close" color="textSecondary" />
      </Touchable>
    </View>
  );
}

const createStyles = colors => ({
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    paddingStart: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.accentTint,
  },
  quotation: { flex: 1 },
  cancelButton: {
    width: SIZES.headerButton,
    height: SIZES.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
