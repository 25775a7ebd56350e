import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ProtectionNotice } from '../../../components/ProtectionNotice.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { ChatSkeleton } from '../../chat/components/ChatSkeleton.jsx';
import { ReportSheet } from '../../safety/components/ReportSheet.jsx';
import { SharedChatHeader } from '../components/SharedChatHeader.jsx';
import { SharedMessageList } from '../components/SharedMessageList.jsx';
import { useSharedChat } from '../sharedChatApi.js';

function SharedConversation({ query, onReport }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(null);
  const reportItem = {
    iconName: 'flag-outline',
    label: t('chat.message.report'),
    isDestructive: true,
    onPress() {
      setSelection(null);
      onReport({ member: selection.sender, refId: selection.message.id });
    },
  };

  return (
    <>
      <ProtectionNotice />
      <SharedMessageList query={query} onSelectMessage={setSelection} />
      {query.isRefetchError ? (
        <Notice
          iconName="cloud-offline-outline"
          message={t('guardian.chat.stale')}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
          style={styles.footer}
        />
      ) : (
        <Notice
          tone="neutral"
          iconName="eye-outline"
          message={t('guardian.chat.readOnly')}
          style={styles.footer}
        />
      )}
      {selection && (
        <MenuSheet
          title={selection.sender.firstName}
          items={[reportItem]}
          onClose={() => setSelection(null)}
        >
          <MemberText color="textSecondary" numberOfLines={4}>
            {selection.message.body}
          </MemberText>
        </MenuSheet>
      )}
    </>
  );
}

function OnlineChat({ matchId, onReport }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guardian.chat.ended' });
  const navigation = useNavigation();
  const query = useSharedChat(matchId);

  function renderChat(data) {
    return data ? (
      <SharedConversation query={query} onReport={onReport} />
    ) : (
      <EmptyState
        iconName="chatbubbles-outline"
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: () => navigation.popTo('Family') }}
      />
    );
  }

  return (
    <>
      <SharedChatHeader chat={query.data?.chat} />
      <QueryContent query={query} skeleton={<ChatSkeleton />}>
        {renderChat}
      </QueryContent>
    </>
  );
}

function OfflineChat() {
  const { t } = useTranslation();
  return (
    <>
      <SharedChatHeader />
      <EmptyState
        iconName="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    </>
  );
}

/**
 * A chat as its guardian reads it. An offline phone cannot learn that his access has ended, so it
 * drops the messages. A report in progress outlives his access.
 */
export function GuardianChatScreen({ route }) {
  const isOnline = useIsOnline();
  const [report, setReport] = useState(null);
  return (
    <Screen>
      {isOnline ? (
        <OnlineChat matchId={route.params.matchId} onReport={setReport} />
      ) : (
        <OfflineChat />
      )}
      {report && (
        <ReportSheet {...report} context="message" isFromGuardian onClose={() => setReport(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: SPACING.m, marginVertical: SPACING.s },
});
