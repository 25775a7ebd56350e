import { useEffect, useState } from 'react';
import { useQueueItems } from '../api.js';

const PREFETCH_ITEM_COUNT = 5;

/** Steps through `queue` one item at a time, and loads each page before it is needed. */
export function useCurrentItem(queue) {
  const query = useQueueItems(queue);
  const { data: items = [], hasNextPage, fetchNextPage } = query;
  const [skippedIds, setSkippedIds] = useState([]);
  const unseenItems = items.filter(({ id }) => !skippedIds.includes(id));
  // A skipped item moves to the end of the queue.
  const skippedItems = skippedIds.flatMap(skippedId => items.filter(({ id }) => id === skippedId));
  const item = unseenItems[0] ?? skippedItems[0];

  useEffect(() => {
    if (hasNextPage && unseenItems.length <= PREFETCH_ITEM_COUNT) {
      // This restarts a fetch in progress, whose result would restore an item decided since.
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, items.length, unseenItems.length]);

  function skipItem() {
    setSkippedIds([...skippedIds.filter(id => id !== item.id), item.id]);
  }

  return { query, item, skipItem: items.length > 1 ? skipItem : null };
}
