import type { InventoryRecord } from '../records';
import { getNameKey } from './destinations';
import type { PlannedGroup, UnitPlan } from './importPlan';

/**
 * Returns the records that `plans` add, parents first. Their ids are indexes and their QR tokens
 * are empty; the copy operation replaces both.
 */
export function buildImportRecords(
  plans: readonly UnitPlan[],
  createdAt: string,
): InventoryRecord[] {
  const records: InventoryRecord[] = [];
  const containerIds = new Map<string, string>();
  const deleted = false;

  function addRecord(record: InventoryRecord): string {
    records.push(record);
    return record.id;
  }

  function getNextId(): string {
    return String(records.length);
  }

  function ensureContainer(parentId: string, labelId: string): string {
    const key = `${parentId}\0${getNameKey(labelId)}`;
    const id =
      containerIds.get(key) ??
      addRecord({
        type: 'container',
        id: getNextId(),
        createdAt,
        deleted,
        parentId,
        labelId,
        name: '',
        notes: '',
        stackPosition: null,
        qrEnabled: true,
        qrToken: '',
      });
    containerIds.set(key, id);
    return id;
  }

  function addItems(parentId: string, { rows }: PlannedGroup): void {
    for (const { name, quantity, notes, tags, valueCents } of rows) {
      const id = getNextId();
      addRecord({
        type: 'item',
        id,
        createdAt,
        deleted,
        parentId,
        name,
        quantity,
        notes,
        tags,
        valueCents,
      });
    }
  }

  for (const plan of plans) {
    const unitId =
      plan.unitId ?? addRecord({ type: 'unit', id: getNextId(), createdAt, deleted, ...plan.unit });
    const areaIds = new Map([...plan.existingAreas].map(([key, area]) => [key, area.id]));
    for (const area of plan.newAreas) {
      const id = getNextId();
      addRecord({ type: 'area', id, createdAt, deleted, parentId: unitId, ...area });
      areaIds.set(getNameKey(area.name), id);
    }
    for (const group of plan.groups) {
      const outerId = areaIds.get(getNameKey(group.areaName)) ?? unitId;
      const parentId =
        group.existingContainerId ??
        (group.containerLabel === '' ? outerId : ensureContainer(outerId, group.containerLabel));
      addItems(parentId, group);
    }
  }
  return records;
}
