import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';

/** Returns the screen's close function, and calls it after an unmatch, block or report of `userId`. */
export function useMemberScreenCloser(userId) {
  const closeScreen = useScreenCloser();
  useMemberRemovalListener(removedUserId => {
    if (removedUserId === userId) {
      closeScreen();
    }
  });
  return closeScreen;
}
