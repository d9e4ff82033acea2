import type { Item } from './records';

/** The `count` newest items, newest first, in one pass over `items`. */
export function listNewestItems(items: readonly Item[], count: number): Item[] {
  const newestItems: Item[] = [];
  for (const item of items) {
    if (item.createdAt <= (newestItems[count - 1]?.createdAt ?? '')) continue;
    const olderIndex = newestItems.findIndex(({ createdAt }) => createdAt < item.createdAt);
    newestItems.splice(olderIndex === -1 ? newestItems.length : olderIndex, 0, item);
    if (newestItems.length > count) newestItems.pop();
  }
  return newestItems;
}
