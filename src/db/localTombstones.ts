import dayjs from 'dayjs';

import type { Inventory } from '@/core/inventory';

import type { RecordEntry } from './recordEntry';
import type { RecordStore } from './recordStore';

const RETENTION_DAYS = 30;

/** A deleted subtree of which no record was ever sent. The server never needs to learn of it. */
export interface LocalTombstone {
  deletedAt: string;
  subtreeIds: string[];
}

function listSubtreeIds(inventory: Inventory, id: string): string[] {
  const children = inventory.listStoredChildren(id);
  return [id, ...children.flatMap((child) => listSubtreeIds(inventory, child.id))];
}

/** Returns the tombstones whose root is among `entries`. */
export function listLocalTombstones(
  store: RecordStore,
  entries: readonly RecordEntry[] = store.listModifiedEntries(),
): LocalTombstone[] {
  const isUnsent = (id: string): boolean => {
    const entry = store.getEntry(id);
    return !entry?.server && !entry?.inFlight;
  };

  const tombstones: LocalTombstone[] = [];
  for (const { id, pendingDelete } of entries) {
    if (!pendingDelete || !isUnsent(id)) continue;
    const subtreeIds = listSubtreeIds(store.getInventory(), id);
    if (subtreeIds.every(isUnsent)) {
      tombstones.push({ deletedAt: pendingDelete.deletedAt, subtreeIds });
    }
  }
  return tombstones;
}

/** Removes local tombstones after 30 days. The server purges all other deleted records. */
export function purgeLocalTombstones(store: RecordStore, currentDate: Date): Promise<void> {
  const cutoff = dayjs(currentDate).subtract(RETENTION_DAYS, 'day');
  return store.commit((transaction) => {
    for (const { deletedAt, subtreeIds } of listLocalTombstones(store)) {
      if (cutoff.isAfter(deletedAt)) subtreeIds.forEach((id) => transaction.removeEntry(id));
    }
  });
}
