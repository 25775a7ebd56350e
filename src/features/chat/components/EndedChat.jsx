import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ProtectedContent } from '../../../components/ProtectedContent.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useChatClient } from '../ChatProvider.jsx';
import { useUnsentMessages } from '../hooks/useUnsentMessages.js';
import { useWriteErrorHandler } from '../hooks/useWriteErrorHandler.js';
import { MAX_BUBBLE_WIDTH } from '../messageDisplay.js';
import { MessageBubble } from './MessageBubble.jsx';
import { MessageFooter } from './MessageFooter.jsx';

function UnsentMessages({ messages }) {
  return (
    <ProtectedContent>
      {messages.map(message => (
        <View key={message.id} style={styles.message}>
          <MessageBubble message={message} />
          <MessageFooter isOwn status="failed" emojis={[]} />
        </View>
      ))}
    </ProtectedContent>
  );
}

/**
 * Replaces a chat whose match has ended, and shows its unsent messages until they are dismissed.
 * @param {object | null} props.member Null if the chat was never on this phone.
 */
export function EndedChat({ matchId, member, onReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteChat } = useChatClient();
  const handleWriteError = useWriteErrorHandler();
  const messages = useUnsentMessages()
    ?.filter(message => message.matchId === matchId)
    .reverse();
  if (!messages) {
    return null;
  }
  const count = messages.length;

  function returnToChats() {
    navigation.popTo('Tabs', { screen: 'Chats' });
    if (count > 0) {
      deleteChat(member.userId).catch(handleWriteError);
    }
  }

  return (
    <>
      <EmptyState
        iconName="chatbubbles-outline"
        title={t('chat.ended.title')}
        message={count > 0 ? t('chat.ended.unsent', { count }) : t('chat.ended.message')}
      >
        {count > 0 && <UnsentMessages messages={messages} />}
      </EmptyState>
      <View style={styles.buttons}>
        <Button
          label={count > 0 ? t('chat.ended.dismiss', { count }) : t('chat.ended.action')}
          onPress={returnToChats}
        />
        <Button
          variant="destructiveText"
          iconName="flag-outline"
          label={t('chat.report')}
          onPress={member ? onReport : () => navigation.navigate('PastMatches')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: MAX_BUBBLE_WIDTH, alignSelf: 'center', marginTop: SPACING.s },
  buttons: { gap: SPACING.xs, paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
});
