import { useCallback, useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 2000;

/**
 * Returns `showQuotation(sequence)`, which highlights that message for a moment and moves
 * `messageWindow` to it unless it is in `viewport`. Its identity is stable, for memoised rows.
 */
export function useQuotationHighlight(messageWindow, viewport) {
  const { anchor, moveToQuotation } = messageWindow;
  const [highlight, setHighlight] = useState(anchor?.type === 'quotation' ? anchor : null);

  const revealHighlight = useEffectEvent(() => {
    if (highlight !== anchor && !viewport.isVisible(highlight.sequence)) {
      moveToQuotation(highlight.sequence);
    }
  });

  useEffect(() => {
    if (highlight) {
      revealHighlight();
      const timer = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [highlight]);

  const showQuotation = useCallback(sequence => setHighlight({ sequence }), []);
  return { highlightedSequence: highlight?.sequence, showQuotation };
}
