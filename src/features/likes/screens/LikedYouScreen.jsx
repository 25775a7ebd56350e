import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { reloadQuery } from '../../../services/http/reloadQuery.js';
import { QUERY_KEYS } from '../../../services/queryKeys.js';
import { useAccount } from '../../account/api.js';
import { VisibilityNotice } from '../../profile/components/VisibilityNotice.jsx';
import { useLikeCount, useLikesQuery } from '../api.js';
import { LikeGrid } from '../components/LikeGrid.jsx';
import { LikesSkeleton } from '../components/LikesSkeleton.jsx';
import { LockedLikes } from '../components/LockedLikes.jsx';
import { SortButton } from '../components/SortButton.jsx';
import { MAX_LIKE_COUNT } from '@wiama/common/limits.js';

function formatLikeCount(t, likeCount) {
  return likeCount < MAX_LIKE_COUNT
    ? t('likes.subtitle', { count: likeCount })
    : t('likes.subtitleAtLimit', { limit: MAX_LIKE_COUNT });
}

export function LikedYouScreen({ navigation }) {
  const { t } = useTranslation();
  const { isIncognito, isPremium } = useAccount(account => account.user);
  const queryClient = useQueryClient();
  const [sort, setSort] = useState('newest');
  const query = useLikesQuery(sort);
  // The tab's count keeps the header in place while another order loads.
  const tabLikeCount = useLikeCount();
  const likeCount = query.data?.likeCount ?? tabLikeCount;

  // No socket event reports that a sender has paused or returned, so each visit reloads the likes.
  useFocusEffect(
    useCallback(() => {
      reloadQuery(queryClient, QUERY_KEYS.likes);
    }, [queryClient]),
  );

  function renderLikes() {
    if (likeCount === 0) {
      return (
        <EmptyState
          iconName="heart-outline"
          title={t('likes.empty.title')}
          message={t(isIncognito ? 'likes.empty.incognitoMessage' : 'likes.empty.message')}
          action={{
            label: t('likes.empty.action'),
            onPress: () => navigation.navigate('Discover'),
          }}
        >
          <VisibilityNotice isCompact />
        </EmptyState>
      );
    }
    return isPremium ? (
      <LikeGrid key={sort} query={query} />
    ) : (
      <LockedLikes likeCount={likeCount} />
    );
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        isRoot
        title={t('common.tabs.LikedYou')}
        subtitle={likeCount > 0 ? formatLikeCount(t, likeCount) : null}
      >
        {isPremium && likeCount > 0 && <SortButton sort={sort} onChange={setSort} />}
      </ScreenHeader>
      <QueryContent query={query} skeleton={<LikesSkeleton />}>
        {renderLikes}
      </QueryContent>
    </Screen>
  );
}
