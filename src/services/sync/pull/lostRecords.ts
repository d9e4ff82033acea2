import { pickRecordFields } from '@/core/recordFields';
import {
  createLocalEntry,
  resolveRecord,
  type RecordEntry,
  type ServerRecord,
} from '@/db/recordEntry';

import type { SyncContext } from '../syncContext';

/** Turns the entry of a record that the server no longer has into an unsent create. */
type EntryRecreator = (
  entry: RecordEntry,
  server: ServerRecord,
  baseVersion: number,
) => RecordEntry;

export function createEntryRecreator({ store, getCurrentDate }: SyncContext): EntryRecreator {
  // Deleting one of these again would cancel the changes that wait on its conflict card.
  const contestedIds = new Set(
    store.listModifiedEntries().flatMap((entry) => entry.deletedRecordIds ?? []),
  );

  return (entry, server, baseVersion) => {
    const record = pickRecordFields(resolveRecord(entry) ?? server);
    const recreatedEntry = createLocalEntry({ ...record, deleted: false });
    if (!record.deleted || contestedIds.has(entry.id)) return recreatedEntry;
    const deletedAt = getCurrentDate().toISOString();
    return { ...recreatedEntry, pendingDelete: { baseVersion, deletedAt } };
  };
}
