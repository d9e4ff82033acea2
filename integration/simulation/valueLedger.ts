import type { InventoryRecord } from '@/core/records';
import { toFieldValues, type FieldValues } from '@/db/recordEntry';

const TRACKED_FIELDS = ['name', 'notes', 'parentId'];

export function listValueKeys(recordId: string, values: FieldValues) {
  return TRACKED_FIELDS.filter((field) => values[field]).map(
    (field) => `${recordId} ${field}=${values[field]}`,
  );
}

export function listRecordValueKeys(record: InventoryRecord) {
  return listValueKeys(record.id, toFieldValues(record));
}

/** Tracks the values that users saved, and those that a user saw and then replaced or deleted. */
export class ValueLedger {
  private readonly savedKeys = new Set<string>();
  private readonly releasedKeys = new Set<string>();

  releaseValues(recordId: string, values: FieldValues) {
    for (const key of listValueKeys(recordId, values)) this.releasedKeys.add(key);
  }

  releaseRecords(records: readonly InventoryRecord[]) {
    for (const record of records) this.releaseValues(record.id, toFieldValues(record));
  }

  /** Registers the difference that one save made to the records that a device shows. */
  registerSave(before: readonly InventoryRecord[], after: readonly InventoryRecord[]) {
    const beforeKeys = new Set(before.flatMap(listRecordValueKeys));
    const afterKeys = new Set(after.flatMap(listRecordValueKeys));
    for (const key of afterKeys) if (!beforeKeys.has(key)) this.savedKeys.add(key);
    for (const key of beforeKeys) if (!afterKeys.has(key)) this.releasedKeys.add(key);
  }

  listRequiredKeys() {
    return [...this.savedKeys].filter((key) => !this.releasedKeys.has(key));
  }
}
