import { useMemberRemovalListener } from '../../../services/memberRemoval.js';
import { useScreenCloser } from '../../../services/useScreenCloser.js';

/**
 * Returns the screen's close function, and calls it after an unmatch, block or report of `userId`.
 * While `isReporting`, the other member cannot close the screen, and the report with it.
 */
export function useMemberScreenCloser(userId, { isReporting = false } = {}) {
  const closeScreen = useScreenCloser();
  useMemberRemovalListener((removedUserId, { isOwnAction }) => {
    if (removedUserId === userId && (isOwnAction || !isReporting)) {
      closeScreen();
    }
  });
  return closeScreen;
}
