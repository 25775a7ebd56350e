import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useMessageWindow } from '../hooks/useMessageWindow.js';
import { ChatSkeleton } from './ChatSkeleton.jsx';
import { Composer } from './Composer.jsx';
import { MessageList } from './MessageList.jsx';
import { OpeningQuestions } from './OpeningQuestions.jsx';

/** The messages and the composer of `chat`. Its parent must be ProtectedContent. */
export function Conversation({ chat, onSelectMessage }) {
  const { t } = useTranslation();
  const messageWindow = useMessageWindow(chat);
  const messageCount = messageWindow.messages?.length;
  const composerRef = useRef(null);
  const listRef = useRef(null);

  return (
    <>
      <Badge
        tone="neutral"
        iconName="lock-closed"
        label={t('protection.active')}
        style={styles.protectionBadge}
      />
      {messageCount === undefined && <ChatSkeleton />}
      {messageCount === 0 && (
        <OpeningQuestions
          chat={chat}
          onSelectQuestion={question => composerRef.current.fillText(question)}
        />
      )}
      {messageCount > 0 && (
        <MessageList
          ref={listRef}
          chat={chat}
          messageWindow={messageWindow}
          onSelectMessage={onSelectMessage}
        />
      )}
      <Composer ref={composerRef} chat={chat} onSend={() => listRef.current?.scrollToLatest()} />
    </>
  );
}

const styles = StyleSheet.create({
  protectionBadge: { alignSelf: 'center', margin: SPACING.s },
});
