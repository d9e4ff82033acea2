import type { Inventory } from '../inventory';
import { getNameKey } from './destinations';
import type { PlannedGroup, UnitPlan } from './importPlan';
import { getLocationKey } from './rowGroups';
import type { RowLocation } from './rowReader';

/** A location whose records may not exist yet. */
export interface PlannedLocation {
  unit: { name: string };
  area?: { name: string; color?: string };
  container?: { labelId: string };
}

/** The resolver tells where a row will be stored. A row outside `plans` keeps the file's names. */
export function createLocationResolver(
  inventory: Inventory,
  plans: readonly UnitPlan[],
): (row: RowLocation) => PlannedLocation {
  const targets = new Map<string, { plan: UnitPlan; group: PlannedGroup }>();
  for (const plan of plans) {
    for (const group of plan.groups) targets.set(getLocationKey(group), { plan, group });
  }

  return (row) => {
    const container = row.containerLabel === '' ? undefined : { labelId: row.containerLabel };
    const target = targets.get(getLocationKey(row));
    if (!target) {
      const area = row.areaName === '' ? undefined : { name: row.areaName };
      return { unit: { name: row.unitName }, area, container };
    }

    const { plan, group } = target;
    const areaKey = getNameKey(row.areaName);
    const area =
      plan.existingAreas.get(areaKey) ??
      plan.newAreas.find(({ name }) => getNameKey(name) === areaKey);
    const existingLocation =
      group.existingContainerId && inventory.getLocation(group.existingContainerId);
    return existingLocation || { unit: plan.unit, area, container };
  };
}
