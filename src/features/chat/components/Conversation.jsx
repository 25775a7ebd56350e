import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ProtectionNotice } from '../../../components/ProtectionNotice.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useMarkChatOpened } from '../api.js';
import { hasConversationStarted, isGuardianNotice } from '../guardianDisplay.js';
import { useMessageWindow } from '../hooks/useMessageWindow.js';
import { ChatSkeleton } from './ChatSkeleton.jsx';
import { Composer } from './Composer.jsx';
import { ConnectionNotice } from './ConnectionNotice.jsx';
import { GuardianStrip } from './GuardianStrip.jsx';
import { HiddenPhotosStrip } from './HiddenPhotosStrip.jsx';
import { MessageList } from './MessageList.jsx';
import { OpeningNotices } from './OpeningNotices.jsx';
import { OpeningQuestions } from './OpeningQuestions.jsx';
import { UnavailableNotice } from './UnavailableNotice.jsx';

/** The messages and the composer of `chat`. Its parent must be ProtectedContent. */
export function Conversation({ chat, onOpenSheet }) {
  const messageWindow = useMessageWindow(chat);
  const isEmpty = !hasConversationStarted(chat) && messageWindow?.messages.every(isGuardianNotice);
  const composerRef = useRef(null);
  const listRef = useRef(null);
  useMarkChatOpened(chat);

  return (
    <>
      {chat.guardians.length > 0 && (
        <GuardianStrip chat={chat} onPress={() => onOpenSheet({ name: 'guardianInfo' })} />
      )}
      {chat.hidesOwnPhotos && !chat.isUnavailable && (
        <HiddenPhotosStrip member={chat.member} onReveal={() => onOpenSheet({ name: 'reveal' })} />
      )}
      <ConnectionNotice style={styles.connectionNotice} />
      <ProtectionNotice />
      {!messageWindow && <ChatSkeleton />}
      {isEmpty && !chat.isUnavailable && (
        <OpeningQuestions
          chat={chat}
          onSelectQuestion={question => composerRef.current.fillText(question)}
        >
          <OpeningNotices chat={chat} messageWindow={messageWindow} />
        </OpeningQuestions>
      )}
      {messageWindow && !isEmpty && (
        <MessageList
          key={messageWindow.listKey}
          ref={listRef}
          chat={chat}
          messageWindow={messageWindow}
          onOpenSheet={onOpenSheet}
        />
      )}
      {chat.isUnavailable ? (
        <UnavailableNotice
          member={chat.member}
          isChatEmpty={isEmpty}
          onOpenMenu={() => onOpenSheet({ name: 'menu' })}
        />
      ) : (
        <Composer ref={composerRef} chat={chat} onSend={() => listRef.current?.scrollToLatest()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  connectionNotice: { marginHorizontal: SPACING.m, marginTop: SPACING.s },
});
