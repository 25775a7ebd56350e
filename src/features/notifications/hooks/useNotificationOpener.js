import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { NOTIFICATION_TYPES } from '../notificationTypes.js';
import { isKnownNotificationType } from '@wiama/common/notificationTexts.js';

/** Returns `openNotification({type, matchId})`, which opens the screen that it concerns. */
export function useNotificationOpener() {
  const navigation = useNavigation();

  return useCallback(
    ({ type, matchId }) => {
      if (!isKnownNotificationType(type)) {
        return;
      }
      // Going back from the opened screen must not return to the Match screen.
      if (navigation.getCurrentRoute().name === 'Match') {
        navigation.dispatch(StackActions.pop());
      }
      const { screen, params } = NOTIFICATION_TYPES[type];
      // A nested navigator acts only once on each params object, hence the copy.
      navigation.navigate(screen, matchId ? { matchId } : { ...params }, { pop: true });
    },
    [navigation],
  );
}
