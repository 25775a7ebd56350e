import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedListScreen } from '../../../components/lists/PagedListScreen.jsx';
import { SegmentedControl } from '../../../components/SegmentedControl.jsx';
import { SPACING } from '../../../constants/theme.js';
import { showToast } from '../../../services/toasts.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';
import { useSwipeHistory } from '../api.js';
import { SwipeHistoryRow } from '../components/SwipeHistoryRow.jsx';
import { WithdrawLikeSheet } from '../components/WithdrawLikeSheet.jsx';
import { useSwipe } from '../hooks/useSwipe.js';
import { useQuota } from '../store/swipeStore.js';

const EMPTY_ICON_NAMES = { like: 'heart-outline', pass: 'time-outline' };

/** Your choices. `route.params.action`, 'like' or 'pass', selects the first list. */
export function SwipeHistoryScreen({ route }) {
  const { t } = useTranslation();
  const closeScreen = useScreenCloser();
  const [action, setAction] = useState(route.params.action);
  const [withdrawnProfile, setWithdrawnProfile] = useState(null);
  const query = useSwipeHistory(action);
  const { discoveriesRemaining } = useQuota();
  const { swipeProfile } = useSwipe(({ profile }) =>
    showToast(t('discovery.swiped.like', { name: profile.firstName })),
  );
  const showsCost = action === 'pass' && discoveriesRemaining !== null;

  return (
    <PagedListScreen
      title={t('discovery.history.title')}
      toolbar={
        <SegmentedControl
          options={['like', 'pass'].map(value => ({
            value,
            label: t(`discovery.history.${value}.tab`),
          }))}
          value={action}
          onChange={setAction}
          style={styles.tabs}
        />
      }
      introduction={
        showsCost
          ? t('discovery.history.pass.cost', { count: discoveriesRemaining })
          : t(`discovery.history.${action}.introduction`)
      }
      emptyState={{
        iconName: EMPTY_ICON_NAMES[action],
        title: t(`discovery.history.${action}.emptyTitle`),
        message: t(`discovery.history.${action}.emptyMessage`),
        action: { label: t('likes.empty.action'), onPress: closeScreen },
      }}
      query={query}
      getRowKey={profile => profile.userId}
      renderRow={(profile, index) => (
        <SwipeHistoryRow
          profile={profile}
          index={index}
          onLike={() => swipeProfile(profile, 'like')}
          onWithdraw={() => setWithdrawnProfile(profile)}
        />
      )}
    >
      {withdrawnProfile && (
        <WithdrawLikeSheet profile={withdrawnProfile} onClose={() => setWithdrawnProfile(null)} />
      )}
    </PagedListScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.m, marginVertical: SPACING.xs },
});
