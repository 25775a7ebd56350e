import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../../services/toasts.js';
import { useSwipeState, useSwipeStore } from '../store/swipeStore.js';
import { useSwipeMutation } from './useSwipeMutation.js';

/**
 * Returns `{lastSwipe, isPending, undoSwipe}`. `undoSwipe()` brings the card of `lastSwipe` back, after
 * withdrawing it if it was a like. The server keeps a pass until the member chooses again.
 */
export function useUndo() {
  const { t } = useTranslation();
  const { getState } = useSwipeStore();
  const lastSwipe = useSwipeState(state => state.lastSwipe);

  const withdrawal = useSwipeMutation(({ profile, undoneSwipe, topUserId }) => {
    // The member can have moved on to another card during the request.
    getState().returnCard(undoneSwipe, { isOnTop: getState().topUserId === topUserId });
    showToast(
      t('discovery.withdrawal.done', { name: profile.firstName, context: undoneSwipe.action }),
    );
  });

  function undoSwipe() {
    const { profile, action } = lastSwipe;
    const { returnCard, topUserId } = getState();
    if (action === 'pass') {
      returnCard(lastSwipe, { isOnTop: true });
      AccessibilityInfo.announceForAccessibility(
        t('discovery.undo.done', { name: profile.firstName }),
      );
    } else {
      withdrawal.mutate({ profile, action: 'pass', undoneSwipe: lastSwipe, topUserId });
    }
  }

  const isPending = withdrawal.isPending && withdrawal.variables.undoneSwipe === lastSwipe;
  return { lastSwipe, isPending, undoSwipe };
}
