import type { Inventory } from '@/core/inventory';
import {
  isLocalCreate,
  omitChangedFields,
  omitFields,
  omitIfEmpty,
  unblockEntry,
  type RecordEntry,
} from '@/db/recordEntry';
import type { Transaction } from '@/db/transaction';

import { listMoveSourceIds } from '../outbox';
import { writeEntry } from '../serverCopies';

/** Reverts `fields` to the server's values, whether they are pending or in conflict. */
export function discardFields(
  transaction: Transaction,
  entry: RecordEntry,
  fields: readonly string[],
): void {
  if (fields.includes('parentId')) reconfirmEnclosingDeletes(transaction, entry);
  writeEntry(transaction, {
    ...unblockEntry(entry),
    pending: omitChangedFields(entry.pending, fields),
    conflicts: omitIfEmpty(omitFields(entry.conflicts, fields)),
  });
}

/** Removes a local create with its new contents. Records that were moved into it move back. */
export function discardCreate(transaction: Transaction, inventory: Inventory, id: string): void {
  for (const child of inventory.listStoredChildren(id)) {
    const childEntry = transaction.getEntry(child.id);
    if (!childEntry) continue;
    // A child that is in flight is being created elsewhere, and was moved here since.
    if (isLocalCreate(childEntry) && !childEntry.inFlight) {
      discardCreate(transaction, inventory, child.id);
    } else {
      discardFields(transaction, childEntry, ['parentId']);
    }
  }
  transaction.removeEntry(id);
}

/**
 * A discarded move can return a record to a parent that the user deleted without it. That delete
 * becomes a conflict, so that the user decides again with the contents in view.
 */
function reconfirmEnclosingDeletes(transaction: Transaction, movedEntry: RecordEntry): void {
  for (const id of listMoveSourceIds(transaction, movedEntry)) {
    const entry = transaction.getEntry(id);
    if (!entry?.pendingDelete || entry.server?.deleted) continue;
    const conflicts = { ...entry.conflicts, deleted: { localValue: true, remoteValue: false } };
    writeEntry(transaction, { ...entry, pendingDelete: undefined, conflicts });
  }
}
