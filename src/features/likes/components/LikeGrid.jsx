import { useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { NextPageStatus } from '../../../components/lists/NextPageStatus.jsx';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { loadNextPage } from '../../../services/http/usePagedList.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useSwipe } from '../../discovery/hooks/useSwipe.js';
import { useProfileOpener } from '../../publicProfile/hooks/useProfileOpener.js';
import { LikeTile } from './LikeTile.jsx';
import { tileStyles } from './tileStyles.js';

/** What a Premium member sees: the profiles of the useLikesQuery result `query`. */
export function LikeGrid({ query }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { swipeProfile } = useSwipe();
  const openProfile = useProfileOpener();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLikes() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      testID="like-grid"
      data={query.data.profiles}
      keyExtractor={profile => profile.userId}
      numColumns={2}
      initialNumToRender={3}
      windowSize={7}
      renderItem={({ item: profile, index }) => (
        <LikeTile
          // A tile that moves remounts, which restarts its DoubleTapGuard.
          key={index}
          profile={profile}
          isSwipeDisabled={!isOnline}
          onOpen={() => openProfile(profile)}
          onSwipe={action => swipeProfile(profile, action)}
        />
      )}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          onRefresh={refreshLikes}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={tileStyles.grid}
    />
  );
}
