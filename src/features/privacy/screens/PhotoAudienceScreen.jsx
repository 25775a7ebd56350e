import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { MemberRow } from '../../../components/lists/MemberRow.jsx';
import { PHOTO_LIST_PROPS } from '../../../components/lists/photoListProps.js';
import { Notice } from '../../../components/Notice.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ListSkeleton } from '../../../components/Skeleton.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useAccount } from '../../account/api.js';
import { PhotoAccessSheet } from '../../chat/components/PhotoAccessSheet.jsx';
import { usePhotoAudience } from '../hooks/usePhotoAudience.js';

function MatchRow({ chat, onPress }) {
  const { t } = useTranslation();
  const { member, hidesOwnPhotos, createdAt } = chat;
  const actionLabel = t(`chat.photoAccess.${hidesOwnPhotos ? 'reveal' : 'hide'}.confirm`);
  return (
    <MemberRow
      name={member.firstName}
      photo={member.photo}
      details={[t('safety.pastMatches.matched', { date: new Date(createdAt) })]}
      action={{ label: actionLabel, onPress }}
    />
  );
}

function AudienceList({ revealedChats, hiddenChats, onSelectChat }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.audience' });
  const requiresFemaleModerator = useAccount(account => account.user.requiresFemaleModerator);
  const moderatorNote = t(requiresFemaleModerator ? 'femaleModerators' : 'moderators');
  const sections = [
    { key: 'revealed', data: revealedChats },
    { key: 'hidden', data: hiddenChats },
  ].filter(section => section.data.length > 0);

  if (sections.length === 0) {
    return <EmptyState iconName="eye-off-outline" title={t('nobody')} message={moderatorNote} />;
  }
  return (
    <SectionList
      {...PHOTO_LIST_PROPS}
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <MatchRow chat={item} onPress={() => onSelectChat(item)} />}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="secondaryBold" color="textSecondary" style={styles.text}>
          {t(section.key)}
        </AppText>
      )}
      ListHeaderComponent={
        revealedChats.length === 0 && (
          <Notice tone="success" iconName="eye-off" message={t('nobody')} />
        )
      }
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {moderatorNote}
        </AppText>
      }
      contentContainerStyle={styles.list}
    />
  );
}

/** "Who sees my photos now": each match, with Hide or Reveal. */
export function PhotoAudienceScreen() {
  const { t } = useTranslation();
  const query = usePhotoAudience();
  // A copy, so that the sheet keeps its question when the chat changes.
  const [selectedChat, setSelectedChat] = useState(null);
  useMemberRemovalListener(userId => {
    setSelectedChat(chat => (chat?.memberId === userId ? null : chat));
  });

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('privacy.audience.title')} />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {audience => <AudienceList {...audience} onSelectChat={setSelectedChat} />}
      </QueryContent>
      {selectedChat && (
        <PhotoAccessSheet
          matchId={selectedChat.id}
          member={selectedChat.member}
          isGranted={selectedChat.hidesOwnPhotos}
          onClose={() => setSelectedChat(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.s, paddingHorizontal: SPACING.m, paddingBottom: SPACING.m },
  text: { paddingHorizontal: SPACING.m, paddingTop: SPACING.s },
});
