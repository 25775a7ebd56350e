import { QueryContent } from '../../../components/QueryContent.jsx';
import { useCandidates } from '../hooks/useCandidates.js';
import { useSwipe } from '../hooks/useSwipe.js';
import { useUndo } from '../hooks/useUndo.js';
import { CardStack, CardStackSkeleton } from './CardStack.jsx';
import { NoCandidates } from './NoCandidates.jsx';

/** The card stack, or its loading, empty, error or offline state. */
export function Candidates({ isVisible, onOpenFilters }) {
  const query = useCandidates(isVisible);
  // The stack unmounts with its last card, whose request must keep its Retry.
  const swipe = useSwipe();
  const undo = useUndo();
  return (
    <QueryContent query={query} skeleton={<CardStackSkeleton />}>
      {profiles =>
        profiles.length > 0 ? (
          <CardStack profiles={profiles} isVisible={isVisible} swipe={swipe} undo={undo} />
        ) : (
          <NoCandidates query={query} undo={undo} onOpenFilters={onOpenFilters} />
        )
      }
    </QueryContent>
  );
}
