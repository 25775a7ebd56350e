import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';

/**
 * Returns the screen's close function, and calls it after an unmatch, block or report of `userId`.
 * While `hasOpenSheet`, the other member cannot close the screen, and a report or block with it.
 */
export function useMemberScreenCloser(userId, { hasOpenSheet = false } = {}) {
  const closeScreen = useScreenCloser();
  useMemberRemovalListener((removedUserId, { isOwnAction }) => {
    if (removedUserId === userId && (isOwnAction || !hasOpenSheet)) {
      closeScreen();
    }
  });
  return closeScreen;
}
