import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useNotificationStore } from '../NotificationProvider.jsx';

/**
 * Returns `openMatch({matchId, userId})`, which opens the Match screen once for each match. A
 * swipe's response and the match's notification both call it, in either order.
 */
export function useMatchOpener() {
  const navigation = useNavigation();
  const store = useNotificationStore();

  return useCallback(
    ({ matchId, userId }) => {
      const { isMatchAnnounced, markMatchAnnounced } = store.getState();
      if (!isMatchAnnounced(matchId)) {
        markMatchAnnounced(matchId);
        navigation.navigate('Match', { matchId, userId });
      }
    },
    [navigation, store],
  );
}
