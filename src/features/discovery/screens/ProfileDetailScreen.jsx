import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { BlockSheet } from '../../safety/components/BlockSheet.jsx';
import { ReportSheet } from '../../safety/components/ReportSheet.jsx';
import { useProfile } from '../api.js';
import { ProfileDetailHeader } from '../components/ProfileDetailHeader.jsx';
import { ProfileQueryContent } from '../components/ProfileQueryContent.jsx';
import { PublicProfile, PublicProfileSkeleton } from '../components/PublicProfile.jsx';
import { useMemberScreenCloser } from '../hooks/useMemberScreenCloser.js';
import { useSwipe } from '../hooks/useSwipe.js';

export function ProfileDetailScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useProfile(userId);
  const profile = query.data;
  const { swipeProfile } = useSwipe();
  const closeScreen = useMemberScreenCloser(userId);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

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
        onReport={() => setOpenSheetName('report')}
        onBlock={() => setOpenSheetName('block')}
      />
      <ProfileQueryContent query={query} skeleton={<PublicProfileSkeleton />}>
        {({ viewerAction, matchId }) => (
          <PublicProfile
            profile={profile}
            onSwipe={viewerAction === null && matchId === null ? swipeAndClose : undefined}
            onScroll={handleScroll}
          >
            {matchId === null && (
              <Notice tone="neutral" iconName="eye-off" message={t('discovery.blurNotice')} />
            )}
          </PublicProfile>
        )}
      </ProfileQueryContent>
      {profile?.matchId && (
        <View style={styles.footer}>
          <Button
            label={t('matches.sendMessage')}
            iconName="chatbubble-ellipses"
            onPress={() => navigation.navigate('Chat', { matchId: profile.matchId }, { pop: true })}
          />
        </View>
      )}
      {profile && openSheetName === 'report' && (
        <ReportSheet member={profile} context="profile" onClose={closeSheet} />
      )}
      {profile && openSheetName === 'block' && <BlockSheet member={profile} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
});
