import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SHADOWS, SIZES, SPACING } from '../../../constants/theme.js';
import { useScreenProtection } from '../../../services/protection/useScreenProtection.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccountScope } from '../../../services/session/AccountScope.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { useChatClient } from '../ChatProvider.jsx';
import { CONTACT_ICON_NAMES, listContactDetails } from '../contactDetails.js';
import { useReplyStarter } from '../hooks/useReplyStarter.js';
import { useWriteErrorHandler } from '../hooks/useWriteErrorHandler.js';
import { getOwnEmoji } from '../messageDisplay.js';
import { MessageBubble } from './MessageBubble.jsx';
import { REACTION_EMOJIS } from '@wiama/common/enums.js';

/** The long-press menu of a message. Choosing the current reaction again removes it. */
export function MessageSheet({ message, memberName, onSelectContact, onReport, onClose }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { haptics } = useServices();
  const { userId } = useAccountScope();
  const { setReaction } = useChatClient();
  const { isProtected } = useScreenProtection();
  const handleWriteError = useWriteErrorHandler();
  const ownEmoji = getOwnEmoji(message, userId);
  const startReply = useReplyStarter();
  const replyItem = {
    iconName: 'arrow-undo-outline',
    label: t('chat.reply.action'),
    onPress() {
      startReply(message);
      onClose();
    },
  };
  const contactDetails = isProtected ? listContactDetails(message) : [];
  const contactItems = contactDetails.map(contactDetail => ({
    iconName: CONTACT_ICON_NAMES[contactDetail.type],
    label: contactDetail.text,
    onPress: () => onSelectContact(contactDetail),
  }));
  const reportItem = {
    iconName: 'flag-outline',
    label: t('chat.message.report'),
    isDestructive: true,
    onPress: onReport,
  };

  function selectEmoji(emoji) {
    haptics.playLightImpact();
    setReaction(message.id, emoji === ownEmoji ? null : emoji).catch(handleWriteError);
    onClose();
  }

  return (
    <MenuSheet
      title={t('chat.message.options')}
      items={[replyItem, ...contactItems, ...(message.isOwn ? [] : [reportItem])]}
      onClose={onClose}
    >
      {isProtected && (
        <View style={message.isOwn ? styles.ownQuote : styles.receivedQuote}>
          <MessageBubble message={message} memberName={memberName} maxLineCount={4} />
        </View>
      )}
      <View style={styles.emojis}>
        {REACTION_EMOJIS.map(emoji => (
          <Touchable
            key={emoji}
            label={t(`chat.reactions.${emoji}`)}
            aria-selected={emoji === ownEmoji}
            onPress={() => selectEmoji(emoji)}
            style={[styles.emoji, emoji === ownEmoji && styles.selectedEmoji]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1}>
              {emoji}
            </AppText>
          </Touchable>
        ))}
      </View>
    </MenuSheet>
  );
}

const createStyles = colors => ({
  ownQuote: { alignItems: 'flex-end' },
  receivedQuote: { alignItems: 'flex-start' },
  emojis: {
    ...SHADOWS.control,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.s,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  emoji: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedEmoji: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTintStrong,
  },
});
