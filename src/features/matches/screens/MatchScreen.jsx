import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Lattice } from '../../../components/Lattice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useAccount } from '../../account/api.js';
import { UnmatchSheet } from '../../chat/components/UnmatchSheet.jsx';
import { useChat } from '../../chat/hooks/useChat.js';
import { MatchGuardians } from '../../guardian/components/MatchGuardians.jsx';
import { findMainPhoto } from '../../photos/photoRules.js';
import { useProfile } from '../../publicProfile/api.js';
import { useMemberScreenCloser } from '../../publicProfile/hooks/useMemberScreenCloser.js';
import { MatchPortraits } from '../components/MatchPortraits.jsx';
import { OtherMatchesButton } from '../components/OtherMatchesButton.jsx';
import { PhotoAccessSummary } from '../components/PhotoAccessSummary.jsx';
import { SharedAnswers } from '../components/SharedAnswers.jsx';

// The system shows the match's notification over the top of this screen.
const NOTIFICATION_BANNER_HEIGHT = 100;

/**
 * Offline, or until the other member's profile loads, it is shown without their name and photo.
 * `route.params.offersUnmatch` is true when the member tried to withdraw the like that made it.
 */
export function MatchScreen({ navigation, route }) {
  const { matchId, userId, offersUnmatch } = route.params;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { data: profile, isUnavailable } = useProfile(userId);
  const ownPhoto = useAccount(account => findMainPhoto(account.photos));
  const { data: chat } = useChat(matchId);
  // The own portrait is drawn as the other member sees it, and blurred until that is known.
  const isOwnPhotoClear = chat?.hidesOwnPhotos === false;
  const closeScreen = useMemberScreenCloser(userId);
  const [isUnmatchOpen, setIsUnmatchOpen] = useState(false);
  const context = offersUnmatch ? 'withdrawal' : undefined;

  useEffect(() => {
    haptics.playLightImpact();
  }, [haptics]);

  useEffect(() => {
    if (isUnavailable) {
      closeScreen();
    }
  }, [closeScreen, isUnavailable]);

  const buttons = (
    <>
      {chat && !offersUnmatch && <MatchGuardians chat={chat} />}
      <Button
        label={t('matches.sendMessage')}
        onPress={() => navigation.replace('Chat', { matchId })}
      />
      <Button variant="card" label={t('matches.keepSwiping')} onPress={closeScreen} />
      {offersUnmatch && (
        <Button
          variant="destructiveText"
          label={t('chat.unmatch.action')}
          isDisabled={!profile}
          onPress={() => setIsUnmatchOpen(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      backgroundColor="accentTint"
      background={<Lattice isFading color="accentBright" opacity={0.2} />}
    >
      <ScrollBody footer={buttons} style={styles.body}>
        <MatchPortraits
          ownPhoto={ownPhoto && { ...ownPhoto, isClear: isOwnPhotoClear }}
          otherPhoto={profile?.photos[0]}
        />
        <View style={styles.texts}>
          <AppText role="heading" variant="largeTitle" color="accent" isCentered>
            {t('matches.title')}
          </AppText>
          <View>
            <AppText color="textSecondary" isCentered>
              {profile
                ? t('matches.message', { name: profile.firstName, context })
                : t('matches.messageWithoutName')}
            </AppText>
            {chat && <PhotoAccessSummary chat={chat} />}
          </View>
          {profile && !offersUnmatch && <SharedAnswers profile={profile} />}
          <OtherMatchesButton
            matchId={matchId}
            onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
          />
        </View>
      </ScrollBody>
      {isUnmatchOpen && profile && (
        <UnmatchSheet matchId={matchId} member={profile} onClose={() => setIsUnmatchOpen(false)} />
      )}
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.s, paddingTop: NOTIFICATION_BANNER_HEIGHT, paddingBottom: SPACING.s },
  texts: { flexGrow: 0.1, gap: SPACING.s },
});
