import { isQueuedCreate, isUnsynced, type RecordEntry } from './recordEntry';

/** The entries that are stored under one key. A commit replaces a bucket and never changes one. */
export class Bucket {
  readonly unsyncedEntries: readonly RecordEntry[];
  readonly modifiedEntries: readonly RecordEntry[];
  /** Built on the first lookup, because start-up needs almost none. */
  private entriesById: Map<string, RecordEntry> | undefined;

  constructor(readonly entries: readonly RecordEntry[]) {
    this.unsyncedEntries = entries.filter(isUnsynced);
    this.modifiedEntries = this.unsyncedEntries.filter((entry) => !isQueuedCreate(entry));
  }

  getEntry(id: string): RecordEntry | undefined {
    this.entriesById ??= new Map(this.entries.map((entry) => [entry.id, entry]));
    return this.entriesById.get(id);
  }
}
