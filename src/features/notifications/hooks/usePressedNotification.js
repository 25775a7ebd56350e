import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useNotificationStore } from '../NotificationProvider.jsx';
import { NOTIFICATION_TYPES } from '../notificationTypes.js';

/**
 * Opens the screen of the pressed notification. A press stays in the store until the mounted
 * navigator has that screen, since an outdated cached account can select another navigator.
 */
export function usePressedNotification() {
  const navigation = useNavigation();
  const store = useNotificationStore();
  const pressedNotification = useStore(store, state => state.pressedNotification);

  useEffect(() => {
    if (!pressedNotification) {
      return;
    }
    const { type, matchId } = pressedNotification;
    const { screen, params } = NOTIFICATION_TYPES[type];
    if (!navigation.getRootState().routeNames.includes(screen)) {
      return;
    }
    store.getState().clearPress();
    // Going back from the opened screen must not return to the Match screen.
    if (navigation.getCurrentRoute().name === 'Match') {
      navigation.dispatch(StackActions.pop());
    }
    // A nested navigator acts only once on each params object, hence the copy.
    navigation.navigate(screen, matchId ? { matchId } : { ...params }, { pop: true });
  }, [navigation, pressedNotification, store]);
}
