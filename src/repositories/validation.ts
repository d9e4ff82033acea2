import { InventoryError } from '@/core/errors';
import { checkRecord } from '@/core/fieldRules';
import { findLayoutProblems, type UnitSize } from '@/core/layoutRules';
import { PARENT_TYPES, type Area, type ChildRecord, type InventoryRecord } from '@/core/records';

export function throwNotFound(recordId: string): never {
  throw new InventoryError({ code: 'record_not_found', recordId });
}

export function assertValidFields(record: InventoryRecord): void {
  const fieldProblem = checkRecord(record);
  if (fieldProblem) {
    throw new InventoryError({ code: 'invalid_field', recordId: record.id, fieldProblem });
  }
}

export function assertValidParent(record: ChildRecord, parent: InventoryRecord): void {
  if (!PARENT_TYPES[record.type].includes(parent.type)) {
    throw new InventoryError({ code: 'invalid_parent', recordId: record.id, parentId: parent.id });
  }
}

/**
 * Checks `changedAreas` against the walls, each other and the rest of `storedAreas`. A problem that
 * a merge left between two unchanged areas does not block the write.
 */
export function assertValidLayout(
  unitSize: UnitSize,
  changedAreas: readonly Area[],
  storedAreas: readonly Area[],
): void {
  const changedAreasById = new Map(changedAreas.map((area) => [area.id, area]));
  const unchangedAreas = storedAreas.filter((area) => !changedAreasById.has(area.id));
  for (const layoutProblem of findLayoutProblems(unitSize, [...changedAreas, ...unchangedAreas])) {
    const area = changedAreasById.get(layoutProblem.areaId);
    if (area) {
      throw new InventoryError({ code: 'invalid_layout', areaName: area.name, layoutProblem });
    }
  }
}
