import { useCallback, useRef, useState } from 'react';
import { MESSAGE_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

const END_OFFSET = 8;
// Within this offset the list follows new messages. Beyond it, it keeps its position.
const FOLLOW_OFFSET = 120;
const KEEP_POSITION = { minIndexForVisible: 0 };
const FOLLOW_LATEST = { ...KEEP_POSITION, autoscrollToTopThreshold: FOLLOW_OFFSET };
// The list is inverted, so 1 is the top. The remainder shows what precedes the target.
const TARGET_VIEW_POSITION = 0.9;
// A message is visible if it is whole, or if it is long and covers this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };
const FRAME_DURATION_MS = 16;
const SCREEN_ROW_COUNT = 10;
const MAX_RETAINED_ROW_COUNT = 2 * MESSAGE_PAGE_SIZE;

function getScrollZone(offset) {
  if (offset > FOLLOW_OFFSET) {
    return 'history';
  }
  return offset > END_OFFSET ? 'nearEnd' : 'end';
}

/**
 * Opens an inverted FlatList of `messageWindow` at the row `targetIndex`, or at the end for -1, and
 * tracks what it shows. `scrollZone` is 'end', 'nearEnd' or 'history', or 'target' until that is known.
 * `visibleRange` holds the first and last sequences on screen.
 */
export function useListViewport(messageWindow, targetIndex) {
  const { messages, newestSequence, hasNewer, moveToLatest, showNewerPage } = messageWindow;
  const listRef = useRef(null);
  const partialContentHeightRef = useRef(null);
  const [isPositioned, setIsPositioned] = useState(targetIndex < 0);
  const [scrollZone, setScrollZone] = useState(targetIndex < 0 ? 'end' : 'target');
  const [visibleRange, setVisibleRange] = useState({ first: Infinity, last: -Infinity });
  const isVisible = sequence => sequence >= visibleRange.first && sequence <= visibleRange.last;
  const isTargetAtEnd = isVisible(messages[targetIndex]?.sequence) && isVisible(newestSequence);
  if (hasNewer && scrollZone !== 'history') {
    setScrollZone('history');
  } else if (isTargetAtEnd && scrollZone === 'target') {
    // This list may never send a scroll event, without which FlatList reports no added row as visible.
    setScrollZone('end');
  }

  function scrollToTarget() {
    setIsPositioned(true);
    listRef.current?.scrollToIndex({
      index: targetIndex,
      viewPosition: TARGET_VIEW_POSITION,
      animated: false,
    });
  }

  // The rows have no fixed height, so scrollToIndex fails until the target is measured.
  function scheduleScrollToTarget() {
    setIsPositioned(false);
    setTimeout(scrollToTarget, FRAME_DURATION_MS);
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    if (hasNewer) {
      partialContentHeightRef.current = contentSize.height;
    }
    // An event from before the layout of the last page can arrive after its render.
    const isContentPartial = contentSize.height === partialContentHeightRef.current;
    setScrollZone(isContentPartial ? 'history' : getScrollZone(contentOffset.y));
    if (contentOffset.y < layoutMeasurement.height) {
      showNewerPage();
    }
  }

  const handleViewableItems = useCallback(({ viewableItems }) => {
    const sequences = viewableItems.map(({ item }) => item.sequence).filter(Boolean);
    setVisibleRange({ first: Math.min(...sequences), last: Math.max(...sequences) });
  }, []);

  function scrollToLatest() {
    if (hasNewer) {
      moveToLatest();
    } else {
      // A message that is being sent can be rendered before the scroll event arrives.
      setScrollZone('end');
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }

  return {
    isPositioned,
    scrollZone,
    visibleRange,
    isVisible,
    scrollToLatest,
    listProps: {
      ref: listRef,
      // FlatList keeps these rows rendered, so the target and each newer page have exact offsets.
      initialNumToRender: Math.min(targetIndex + 1 + SCREEN_ROW_COUNT, MAX_RETAINED_ROW_COUNT),
      maintainVisibleContentPosition: scrollZone === 'history' ? KEEP_POSITION : FOLLOW_LATEST,
      // Android finds the row to keep in place by its index among the attached rows.
      removeClippedSubviews: false,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onLayout: isPositioned ? undefined : scheduleScrollToTarget,
      onScrollToIndexFailed: scheduleScrollToTarget,
      onScroll: handleScroll,
      onViewableItemsChanged: handleViewableItems,
    },
  };
}
