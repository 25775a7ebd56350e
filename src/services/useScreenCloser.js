import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling screen from its stack, even from beneath other
 * screens. A second call does nothing.
 */
export function useScreenCloser() {
  const navigation = useNavigation();
  return useCallback(
    // With a target, the router pops the screen that dispatched the action and not the top one.
    () => navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key }),
    [navigation],
  );
}
