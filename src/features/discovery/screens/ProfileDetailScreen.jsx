import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useProfile } from '../../publicProfile/api.js';
import { ProfileQueryContent } from '../../publicProfile/components/ProfileQueryContent.jsx';
import {
  PublicProfile,
  PublicProfileSkeleton,
} from '../../publicProfile/components/PublicProfile.jsx';
import { useMemberScreenCloser } from '../../publicProfile/hooks/useMemberScreenCloser.js';
import { BlockSheet } from '../../safety/components/BlockSheet.jsx';
import { ReportSheet } from '../../safety/components/ReportSheet.jsx';
import { ProfileDetailHeader } from '../components/ProfileDetailHeader.jsx';
import { SwipeButtons } from '../components/SwipeButtons.jsx';
import { WithdrawLikeSheet } from '../components/WithdrawLikeSheet.jsx';
import { useProfileRemover } from '../hooks/useProfileRemover.js';
import { useSwipe } from '../hooks/useSwipe.js';
import { SWIPE_ICONS } from '../swipeIcons.js';

function ProfileActions({ profile: { firstName, viewerAction, matchId }, onSwipe, onWithdraw }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  if (matchId !== null) {
    return (
      <Button
        label={t('matches.sendMessage')}
        iconName="chatbubble-ellipses"
        onPress={() => navigation.navigate('Chat', { matchId }, { pop: true })}
        style={styles.action}
      />
    );
  }
  if (['like', 'superlike'].includes(viewerAction)) {
    return (
      <Notice
        tone="accent"
        iconName={SWIPE_ICONS[viewerAction].name}
        message={t(`discovery.swiped.${viewerAction}`, { name: firstName })}
        action={{ label: t('discovery.withdrawal.action'), onPress: onWithdraw }}
        style={styles.action}
      />
    );
  }
  return <SwipeButtons onSwipe={onSwipe} />;
}

export function ProfileDetailScreen({ route }) {
  const { styles } = useTheme(createStyles);
  const { userId } = route.params;
  const { t } = useTranslation();
  const removeProfile = useProfileRemover();
  const query = useProfile(userId);
  const profile = query.data;
  const { swipeProfile } = useSwipe();
  const [sheet, setSheet] = useState(null);
  // The sheet keeps a copy, because `profile` is dropped if the match ends while it is open.
  const openSheet = name => setSheet({ name, member: profile });
  const closeSheet = () => setSheet(null);
  const closeScreen = useMemberScreenCloser(userId, { hasOpenSheet: sheet !== null });
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

  useEffect(() => {
    if (query.isUnavailable) {
      removeProfile(userId);
    }
  }, [query.isUnavailable, removeProfile, userId]);

  function swipeAndClose(action) {
    if (swipeProfile(profile, action)) {
      closeScreen();
    }
  }

  return (
    <Screen edges={['bottom']}>
      <ProfileDetailHeader
        profile={profile}
        scrollOffset={scrollOffset}
        onReport={() => openSheet('report')}
        onBlock={() => openSheet('block')}
      />
      <ProfileQueryContent query={query} skeleton={<PublicProfileSkeleton />}>
        {({ matchId }) => (
          <>
            <PublicProfile profile={profile} onScroll={handleScroll}>
              {matchId === null && (
                <Notice tone="neutral" iconName="eye-off" message={t('discovery.blurNotice')} />
              )}
              {matchId !== null && profile.photos[0]?.isClear === false && (
                <Notice
                  tone="neutral"
                  iconName="eye-off"
                  message={t('discovery.hiddenPhotosNotice', { name: profile.firstName })}
                />
              )}
            </PublicProfile>
            <View style={styles.footer}>
              <ProfileActions
                profile={profile}
                onSwipe={swipeAndClose}
                onWithdraw={() => openSheet('withdrawal')}
              />
            </View>
          </>
        )}
      </ProfileQueryContent>
      {sheet?.name === 'report' && (
        <ReportSheet member={sheet.member} context="profile" onClose={closeSheet} />
      )}
      {sheet?.name === 'block' && <BlockSheet member={sheet.member} onClose={closeSheet} />}
      {sheet?.name === 'withdrawal' && (
        <WithdrawLikeSheet profile={sheet.member} onClose={closeSheet} />
      )}
      <DoubleTapGuard />
    </Screen>
  );
}

const createStyles = colors => ({
  footer: {
    paddingVertical: SPACING.s + 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: { marginHorizontal: SPACING.l },
});
