import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { ProtectedContent } from '../../../components/ProtectedContent.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { ChatHeader } from '../components/ChatHeader.jsx';
import { ChatSheet } from '../components/ChatSheet.jsx';
import { ChatSkeleton } from '../components/ChatSkeleton.jsx';
import { Conversation } from '../components/Conversation.jsx';
import { useChat } from '../hooks/useChat.js';

export function ChatScreen({ navigation, route }) {
  const { matchId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const closeScreen = useScreenCloser();
  const chatQuery = useChat(matchId);
  const member = chatQuery.data?.member;
  const [sheet, setSheet] = useState(null);

  // A match that is ended from a sheet closes the screen. Otherwise an explanation is shown.
  useMemberRemovalListener(userId => {
    if (userId === sheet?.member.userId) {
      closeScreen();
    }
  });

  const selectMessage = useCallback(
    message => {
      haptics.playLightImpact();
      setSheet({ name: 'message', member, message });
    },
    [haptics, member],
  );

  function openProfile() {
    setSheet(null);
    navigation.navigate('ProfileDetail', { userId: member.userId });
  }

  function renderChat(chat) {
    return chat ? (
      <ProtectedContent skeleton={<ChatSkeleton />}>
        <Conversation chat={chat} onSelectMessage={selectMessage} />
      </ProtectedContent>
    ) : (
      <EmptyState
        iconName="chatbubbles-outline"
        title={t('chat.ended.title')}
        message={t('chat.ended.message')}
        action={{
          label: t('chat.ended.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
        }}
      />
    );
  }

  // The keyboard covers the bottom inset, which Screen already pads.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen>
        <ChatHeader
          chat={chatQuery.data}
          onOpenProfile={openProfile}
          onOpenMenu={() => setSheet({ name: 'menu', member })}
        />
        <QueryContent query={chatQuery} skeleton={<ChatSkeleton />}>
          {renderChat}
        </QueryContent>
        {sheet && (
          <ChatSheet
            matchId={matchId}
            sheet={sheet}
            onChange={setSheet}
            onOpenProfile={openProfile}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
