import isEqual from 'fast-deep-equal';

import type { StoreDocument } from './documents';
import type { RecordEntry } from './recordEntry';

export interface StoreReader {
  getEntry(id: string): RecordEntry | undefined;
  getDocument<Value>(document: StoreDocument<Value>): Value;
}

/** Collects the writes of one commit. Its reads see those writes; the store's reads do not. */
export class Transaction implements StoreReader {
  /** `undefined` marks a removal. */
  readonly entryWrites = new Map<string, RecordEntry | undefined>();
  readonly documentWrites = new Map<string, unknown>();

  constructor(private readonly committed: StoreReader) {}

  getEntry(id: string): RecordEntry | undefined {
    return this.entryWrites.has(id) ? this.entryWrites.get(id) : this.committed.getEntry(id);
  }

  setEntry(entry: RecordEntry): void {
    this.entryWrites.set(entry.id, entry);
  }

  removeEntry(id: string): void {
    this.entryWrites.set(id, undefined);
  }

  getDocument<Value>(document: StoreDocument<Value>): Value {
    return this.documentWrites.has(document.key)
      ? (this.documentWrites.get(document.key) as Value)
      : this.committed.getDocument(document);
  }

  /** An equal value is not written, so the stored value keeps its identity. */
  setDocument<Value>(document: StoreDocument<Value>, value: Value): void {
    if (!isEqual(value, this.getDocument(document))) this.documentWrites.set(document.key, value);
  }
}
