import type { Totals } from './inventory';
import type { InventoryRecord } from './records';

export function createEmptyTotals(): Totals {
  return {
    areaCount: 0,
    containerCount: 0,
    itemCount: 0,
    pieceCount: 0,
    valueCents: 0,
    photoCount: 0,
    photoBytes: 0,
  };
}

export function addRecordToTotals(totals: Totals, record: InventoryRecord): void {
  switch (record.type) {
    case 'item':
      totals.itemCount += 1;
      totals.pieceCount += record.quantity;
      totals.valueCents += record.quantity * (record.valueCents ?? 0);
      break;
    case 'photo':
      totals.photoCount += 1;
      totals.photoBytes += record.bytes;
      break;
    case 'container':
      totals.containerCount += 1;
      break;
    case 'area':
      totals.areaCount += 1;
      break;
  }
}

export function addTotals(totals: Totals, addend: Totals): void {
  totals.areaCount += addend.areaCount;
  totals.containerCount += addend.containerCount;
  totals.itemCount += addend.itemCount;
  totals.pieceCount += addend.pieceCount;
  totals.valueCents += addend.valueCents;
  totals.photoCount += addend.photoCount;
  totals.photoBytes += addend.photoBytes;
}

export function sumTotals(addends: readonly Totals[]): Totals {
  const totals = createEmptyTotals();
  for (const addend of addends) addTotals(totals, addend);
  return totals;
}

/** Totals over exactly these records, without their descendants. */
export function countRecords(records: readonly InventoryRecord[]): Totals {
  const totals = createEmptyTotals();
  for (const record of records) addRecordToTotals(totals, record);
  return totals;
}
