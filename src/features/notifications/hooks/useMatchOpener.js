import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useNotificationStore } from '../NotificationProvider.jsx';

const INTERRUPTIBLE_ROUTE_NAMES = ['Tabs', 'SwipeHistory'];

/**
 * Returns `openMatch({matchId, userId})`, which opens the Match screen once for each match, and only
 * above a list. A swipe's response and the match's notification both call it, in either order. With
 * `offersUnmatch`, for a like that was withdrawn too late, the screen always opens.
 */
export function useMatchOpener() {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { isMatchShown, markMatchShown } = useNotificationStore().getState();

  return ({ matchId, userId, offersUnmatch }) => {
    const topRouteName = rootNavigation.getRootState()?.routes.at(-1).name;
    const canOpen = INTERRUPTIBLE_ROUTE_NAMES.includes(topRouteName) && !isMatchShown(matchId);
    if (canOpen || offersUnmatch) {
      markMatchShown(matchId);
      rootNavigation.navigate('Match', { matchId, userId, offersUnmatch });
    } else if (topRouteName === 'Match') {
      // Match screens are not stacked. Further matches are found in Chats.
      markMatchShown(matchId);
    }
  };
}
