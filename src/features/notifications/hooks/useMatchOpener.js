import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useNotificationStore } from '../NotificationProvider.jsx';

/**
 * Returns `openMatch({matchId, userId})`, which opens the Match screen once for each match, and only
 * above the tabs. A swipe's response and the match's notification both call it, in either order.
 */
export function useMatchOpener() {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { isMatchShown, markMatchShown } = useNotificationStore().getState();

  return ({ matchId, userId }) => {
    const topRouteName = rootNavigation.getRootState()?.routes.at(-1).name;
    if (topRouteName === 'Tabs' && !isMatchShown(matchId)) {
      markMatchShown(matchId);
      rootNavigation.navigate('Match', { matchId, userId });
    } else if (topRouteName === 'Match') {
      // Match screens are not stacked. Further matches are found in Chats.
      markMatchShown(matchId);
    }
  };
}
