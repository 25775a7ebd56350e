import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const SCREEN_BY_TYPE = {
  message_removed: 'OwnDecisions',
  photo_rejected: 'EditPhotos',
  profile_rejected: 'EditProfile',
  profile_approved: 'ProfilePreview',
  selfie_rejected: 'Selfie',
  selfie_verified: 'ProfilePreview',
};

/** Returns `openNotification({type, matchId})`, which opens the screen that it concerns. */
export function useNotificationOpener() {
  const navigation = useNavigation();

  return useCallback(
    ({ type, matchId }) => {
      // Going back from the opened screen must not return to the Match screen.
      if (navigation.getCurrentRoute().name === 'Match') {
        navigation.dispatch(StackActions.pop());
      }
      if (matchId) {
        navigation.navigate('Chat', { matchId }, { pop: true });
      } else if (SCREEN_BY_TYPE[type]) {
        navigation.navigate(SCREEN_BY_TYPE[type], undefined, { pop: true });
      }
    },
    [navigation],
  );
}
