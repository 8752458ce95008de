import type { FeedItem } from '@porukam/api';
import { useEffect, useState } from 'react';

export const TAKEN_ORDER_DISPLAY_MS = 3000;

export type FeedEntry = { item: FeedItem; isTaken: boolean };

function mergeFeed(entries: FeedEntry[], feed: FeedItem[] = []): FeedEntry[] {
  const merged = new Map(entries.map(({ item }) => [item.id, { item, isTaken: true }]));
  feed.forEach((item) => merged.set(item.id, { item, isTaken: false }));
  return [...merged.values()];
}

/**
 * Appends new orders, and keeps an order that has left `feed` for `TAKEN_ORDER_DISPLAY_MS`, so
 * that the driver sees why it goes and a tap does not land on the next order.
 */
export function useFeedEntries(feed: FeedItem[] | undefined): FeedEntry[] {
  const [mergedFeed, setMergedFeed] = useState(feed);
  const [entries, setEntries] = useState(() => mergeFeed([], feed));
  if (feed !== mergedFeed) {
    setMergedFeed(feed);
    setEntries(mergeFeed(entries, feed));
  }

  const takenCount = entries.filter(({ isTaken }) => isTaken).length;
  useEffect(() => {
    if (takenCount === 0) return undefined;
    const removeTaken = () => setEntries((current) => current.filter(({ isTaken }) => !isTaken));
    const timer = setTimeout(removeTaken, TAKEN_ORDER_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [takenCount]);

  return entries;
}
