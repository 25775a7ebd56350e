import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/**
 * Returns a function that removes the calling screen from its stack, even from beneath other
 * screens. Only its first call has an effect.
 */
export function useScreenCloser() {
  const navigation = useNavigation();
  const isClosed = useRef(false);

  return useCallback(() => {
    if (!isClosed.current) {
      isClosed.current = true;
      // With a target, the router pops the screen that dispatched the action and not the top one.
      navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
    }
  }, [navigation]);
}
