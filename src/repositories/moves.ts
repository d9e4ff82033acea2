import { InventoryError } from '@/core/errors';
import type { ChildRecord, InventoryRecord } from '@/core/records';

import type { RecordWriter } from './recordWriter';
import { assertValidParent } from './validation';

export interface Move {
  recordId: string;
  sourceId: string;
  destinationId: string;
}

/** Only the owner of both units moves a record from one unit to another. */
export function assertMovable(
  writer: RecordWriter,
  record: InventoryRecord,
  parentId: string,
): asserts record is ChildRecord {
  if (record.type !== 'item' && record.type !== 'container') {
    throw new InventoryError({ code: 'invalid_parent', recordId: record.id, parentId });
  }
  assertValidParent(record, writer.requireRecord(parentId));
  const sourceUnit = writer.requireEditableUnit(record.id);
  const destinationUnit = writer.requireEditableUnit(parentId);
  if (sourceUnit.id !== destinationUnit.id) {
    writer.assertOwner(sourceUnit.id);
    writer.assertOwner(destinationUnit.id);
  }
}

export function moveRecord(writer: RecordWriter, recordId: string, destinationId: string): Move {
  const record = writer.requireRecord(recordId);
  assertMovable(writer, record, destinationId);
  writer.updateRecord(record, { parentId: destinationId });
  return { recordId, sourceId: record.parentId, destinationId };
}

/** Returns the moved record, unless it was deleted or moved again since. */
export function findMovedRecord(writer: RecordWriter, move: Move): ChildRecord | undefined {
  const record = writer.inventory.getRecord(move.recordId);
  return record?.type !== 'unit' && record?.parentId === move.destinationId ? record : undefined;
}
