import type { RecordEntry } from '@/db/recordEntry';
import type { Change } from '@/services/api/apiTypes';

import type { TransferLimits } from '../syncContext';

export interface BatchItem {
  /** The entry as it is stored while the change is in flight. */
  entry: RecordEntry;
  change: Change;
}

/** The request holds the change, and the response holds the whole record with the change applied. */
export function estimateTransferBytes(change: Change, entry: RecordEntry | undefined): number {
  return 2 * countJsonBytes(change) + countJsonBytes(entry?.server ?? null);
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Collects the items of one batch within the limits. */
export class BatchBuilder {
  private readonly itemsById = new Map<string, BatchItem>();
  private byteCount = 0;

  constructor(private readonly limits: TransferLimits) {}

  /** Returns false if `item` does not fit. The first item always fits. */
  addItem(item: BatchItem): boolean {
    const { maxBatchChangeCount, maxBatchBytes } = this.limits;
    const itemCount = this.itemsById.size;
    const byteCount = this.byteCount + estimateTransferBytes(item.change, item.entry);
    if (itemCount === maxBatchChangeCount || (itemCount > 0 && byteCount > maxBatchBytes)) {
      return false;
    }
    this.itemsById.set(item.entry.id, item);
    this.byteCount = byteCount;
    return true;
  }

  hasRecord(recordId: string): boolean {
    return this.itemsById.has(recordId);
  }

  listItems(): BatchItem[] {
    return Array.from(this.itemsById.values());
  }
}
