import dayjs from 'dayjs';

import type { Inventory } from '@/core/inventory';

import type { RecordStore } from './recordStore';

const RETENTION_DAYS = 30;

function listSubtreeIds(inventory: Inventory, id: string): string[] {
  const children = inventory.listStoredChildren(id);
  return [id, ...children.flatMap((child) => listSubtreeIds(inventory, child.id))];
}

/**
 * Removes subtrees that were deleted more than 30 days ago and never sent to a server, which would
 * otherwise stay in a signed-out store forever. The server purges all others.
 */
export function purgeLocalTombstones(store: RecordStore, currentDate: Date): Promise<void> {
  const cutoff = dayjs(currentDate).subtract(RETENTION_DAYS, 'day');
  const isUnsent = (id: string): boolean => {
    const entry = store.getEntry(id);
    return !entry?.server && !entry?.inFlight;
  };

  return store.commit((transaction) => {
    for (const { id, pendingDelete } of store.listUnsyncedEntries()) {
      if (!pendingDelete || !cutoff.isAfter(pendingDelete.deletedAt)) continue;
      const subtreeIds = listSubtreeIds(store.getInventory(), id);
      if (!subtreeIds.every(isUnsent)) continue;
      for (const subtreeId of subtreeIds) transaction.removeEntry(subtreeId);
    }
  });
}
