import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProtectedContent } from '../../../components/ProtectedContent.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { ChatHeader } from '../components/ChatHeader.jsx';
import { ChatSheet } from '../components/ChatSheet.jsx';
import { ChatSkeleton } from '../components/ChatSkeleton.jsx';
import { Conversation } from '../components/Conversation.jsx';
import { EndedChat } from '../components/EndedChat.jsx';
import { useChat } from '../hooks/useChat.js';

export function ChatScreen({ navigation, route }) {
  const { matchId } = route.params;
  const insets = useSafeAreaInsets();
  const closeScreen = useScreenCloser();
  const chatQuery = useChat(matchId);
  const { member } = chatQuery;
  const [sheet, setSheet] = useState(null);

  // If the other member ends the match, the screen stays, and so does a report or block in progress.
  useMemberRemovalListener((userId, { isOwnAction }) => {
    if (isOwnAction && userId === member?.userId) {
      closeScreen();
    }
  });

  function openProfile() {
    setSheet(null);
    navigation.navigate('ProfileDetail', { userId: member.userId });
  }

  function renderChat(chat) {
    return chat ? (
      <ProtectedContent skeleton={<ChatSkeleton />}>
        <Conversation chat={chat} onOpenSheet={setSheet} />
      </ProtectedContent>
    ) : (
      <EndedChat matchId={matchId} member={member} onReport={() => setSheet({ name: 'report' })} />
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
          onOpenMenu={() => setSheet({ name: 'menu' })}
        />
        <QueryContent query={chatQuery} skeleton={<ChatSkeleton />}>
          {renderChat}
        </QueryContent>
        {sheet && (
          <ChatSheet
            matchId={matchId}
            chat={chatQuery.data}
            member={member}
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
