import type { InventoryRecord, Unit } from '@/core/records';
import { countRecords, sumTotals } from '@/core/totals';

import { findMovedRecord, moveRecord, type Move } from './moves';
import type { RecordWriter } from './recordWriter';
import { assertValidLayout } from './validation';

export interface Deletion {
  recordIds: readonly string[];
  /** The contents that moved up a level. */
  moves: Move[];
}

export function applyDeletion(
  writer: RecordWriter,
  recordIds: readonly string[],
  keepContents: boolean,
): Deletion {
  const deletedIds = new Set(recordIds);
  const moves = keepContents
    ? recordIds.flatMap((recordId) => moveContentsUp(writer, recordId, deletedIds))
    : [];
  for (const recordId of recordIds) writer.deleteRecord(recordId);
  return { recordIds, moves };
}

/** Moves a record's containers and items to its nearest ancestor that is not being deleted. */
function moveContentsUp(
  writer: RecordWriter,
  recordId: string,
  deletedIds: ReadonlySet<string>,
): Move[] {
  let destination = writer.requireRecord(recordId);
  while (deletedIds.has(destination.id)) {
    if (destination.type === 'unit') return [];
    destination = writer.requireRecord(destination.parentId);
  }
  return writer.inventory
    .listStoredChildren(recordId)
    .filter((child) => child.type !== 'photo' && !child.deleted && !deletedIds.has(child.id))
    .map((child) => moveRecord(writer, child.id, destination.id));
}

export function revertDeletion(writer: RecordWriter, { recordIds, moves }: Deletion): void {
  const restoredIds = new Set(recordIds);
  const recordsByUnit = new Map<Unit, InventoryRecord[]>();
  for (const recordId of recordIds) {
    const record = writer.requireStoredRecord(recordId);
    if (!record.deleted) continue;
    const unit = requireRestorableUnit(writer, record, restoredIds);
    const unitRecords = recordsByUnit.get(unit) ?? [];
    unitRecords.push(record);
    recordsByUnit.set(unit, unitRecords);
    writer.undeleteRecord(recordId);
  }
  assertRoomToRestore(writer, recordsByUnit);

  for (const move of moves) {
    const record = findMovedRecord(writer, move);
    if (record) writer.updateRecord(record, { parentId: move.sourceId });
  }
}

/** Returns the unit that the record reappears in, provided that this account may restore it. */
function requireRestorableUnit(
  writer: RecordWriter,
  record: InventoryRecord,
  restoredIds: ReadonlySet<string>,
): Unit {
  if (record.type === 'unit') {
    writer.assertOwner(record.id);
    return record;
  }
  return restoredIds.has(record.parentId)
    ? requireRestorableUnit(writer, writer.requireStoredRecord(record.parentId), restoredIds)
    : writer.requireEditableUnit(record.parentId);
}

function assertRoomToRestore(
  writer: RecordWriter,
  recordsByUnit: ReadonlyMap<Unit, InventoryRecord[]>,
): void {
  const { getTotals, listChildren } = writer.inventory;
  recordsByUnit.forEach((records, unit) => {
    const areas = records.filter((record) => record.type === 'area');
    assertValidLayout(unit, areas, listChildren(unit.id, 'area'));
  });
  writer.assertUnitsWithinLimits(
    Array.from(recordsByUnit, ([unit, records]) => ({
      unitId: unit.id,
      isNewUnit: unit.deleted,
      totals: sumTotals([countRecords(records), ...records.map(({ id }) => getTotals(id))]),
    })),
  );
}
