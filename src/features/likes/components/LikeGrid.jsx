import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useProfileOpener } from '../../discovery/hooks/useProfileOpener.js';
import { useSwipe } from '../../discovery/hooks/useSwipe.js';
import { LikeTile } from './LikeTile.jsx';
import { tileStyles } from './tileStyles.js';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={COLORS.accent}
        style={styles.status}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        iconName="alert-circle-outline"
        message={t('likes.nextPageFailed')}
        action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
        style={styles.status}
      />
    );
  }
  return null;
}

/** What a Premium member sees: the profiles of the useLikesQuery result `query`. */
export function LikeGrid({ query }) {
  const isOnline = useIsOnline();
  const { swipeProfile, swipedUserIds } = useSwipe();
  const openProfile = useProfileOpener();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLikes() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      testID="like-grid"
      data={query.data.profiles.filter(profile => !swipedUserIds.has(profile.userId))}
      keyExtractor={profile => profile.userId}
      numColumns={2}
      initialNumToRender={3}
      windowSize={7}
      renderItem={({ item: profile }) => (
        <LikeTile
          profile={profile}
          isSwipeDisabled={!isOnline}
          onOpen={() => openProfile(profile)}
          onSwipe={action => swipeProfile(profile, action)}
        />
      )}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshLikes}
      onEndReached={loadNextPage}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={tileStyles.grid}
    />
  );
}

const styles = StyleSheet.create({
  status: { margin: SPACING.s, marginBottom: SPACING.m },
});
