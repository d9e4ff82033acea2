import type { Inventory } from '../inventory';
import { getLabelIdKey } from '../labelIds';
import { DEFAULT_FLOOR, pickAreaColor } from '../layout/defaults';
import { placeAreas } from '../layout/freeFloor';
import { LIMITS } from '../limits';
import type { Area, AreaFields, Container, UnitFields } from '../records';
import { getDestinationKey, getNameKey, type Destination } from './destinations';
import type { RowGroup } from './rowGroups';

/** A new unit grows beyond the default size until each area has a square of this side. */
const NEW_AREA_SIDE_FT = 3;

interface ImportOptions {
  /** By the unit's name in the file. A unit without a destination is not imported. */
  destinations: ReadonlyMap<string, Destination>;
  /** Puts items in a container that already has their Label ID, instead of in a new copy. */
  reusesContainers: boolean;
}

export interface PlannedGroup extends RowGroup {
  existingContainerId: string | undefined;
}

/** What an import adds to one new or existing unit. */
export interface UnitPlan {
  /** Undefined for a new unit. */
  unitId: string | undefined;
  unit: UnitFields;
  groups: PlannedGroup[];
  /** By `getNameKey` of the area's name. */
  existingAreas: Map<string, Area>;
  newAreas: AreaFields[];
  /** Areas for which no floor is left. Their contents go to Unsorted. */
  unplacedAreaNames: string[];
  /** Label IDs of the file that containers of this unit already have. */
  duplicateLabelIds: string[];
  itemCount: number;
}

/** The first spelling of each area name that `existingAreas` lacks. */
function listNewAreaNames(
  groups: readonly RowGroup[],
  existingAreas: ReadonlyMap<string, Area>,
): string[] {
  const namesByKey = new Map<string, string>();
  for (const { areaName } of groups) {
    const key = getNameKey(areaName);
    if (key !== '' && !existingAreas.has(key) && !namesByKey.has(key)) {
      namesByKey.set(key, areaName);
    }
  }
  return [...namesByKey.values()];
}

function buildNewUnit(name: string, areaCount: number): UnitFields {
  const areasPerSide = Math.ceil(Math.sqrt(Math.min(areaCount, LIMITS.areasPerUnit)));
  const sideFt = Math.max(DEFAULT_FLOOR.widthFt, areasPerSide * NEW_AREA_SIDE_FT);
  return { ...DEFAULT_FLOOR, name, widthFt: sideFt, lengthFt: sideFt };
}

/** Of several containers with a group's Label ID, the finder prefers one in the group's area. */
function createContainerFinder(
  inventory: Inventory,
  unitId: string | undefined,
): (group: RowGroup) => Container | undefined {
  const containers = new Map<string, Container>();
  for (const record of unitId === undefined ? [] : inventory.listDescendants(unitId)) {
    if (record.type !== 'container') continue;
    const labelKey = getLabelIdKey(record.labelId);
    const areaName = inventory.getRecordOfType('area', record.parentId)?.name ?? '';
    containers.set(labelKey, record).set(`${labelKey}\0${getNameKey(areaName)}`, record);
  }
  return ({ areaName, containerLabel }) => {
    if (containerLabel === '' || containers.size === 0) return undefined;
    const labelKey = getLabelIdKey(containerLabel);
    return containers.get(`${labelKey}\0${getNameKey(areaName)}`) ?? containers.get(labelKey);
  };
}

function planUnit(
  inventory: Inventory,
  destination: Destination,
  rowGroups: readonly RowGroup[],
  reusesContainers: boolean,
): UnitPlan | undefined {
  const unitId = destination.kind === 'existing' ? destination.unitId : undefined;
  const findContainer = createContainerFinder(inventory, unitId);
  const duplicateLabelIds = new Set<string>();
  const groups = rowGroups.map((group) => {
    const container = findContainer(group);
    if (container) duplicateLabelIds.add(container.labelId);
    return { ...group, existingContainerId: reusesContainers ? container?.id : undefined };
  });

  const areas = unitId === undefined ? [] : inventory.listChildren(unitId, 'area');
  const existingAreas = new Map(areas.map((area) => [getNameKey(area.name), area]));
  const areaNames = listNewAreaNames(
    groups.filter((group) => group.existingContainerId === undefined),
    existingAreas,
  );
  const unit =
    destination.kind === 'new'
      ? buildNewUnit(destination.name, areaNames.length)
      : inventory.getRecordOfType('unit', destination.unitId);
  if (!unit) return undefined;

  const newAreas = placeNamedAreas(unit, areas, areaNames);
  return {
    unitId,
    unit,
    groups,
    existingAreas,
    newAreas,
    unplacedAreaNames: areaNames.slice(newAreas.length),
    duplicateLabelIds: [...duplicateLabelIds],
    itemCount: groups.reduce((count, group) => count + group.rows.length, 0),
  };
}

/** Returns an area for each leading name that finds free floor. */
function placeNamedAreas(
  unit: UnitFields,
  existingAreas: readonly AreaFields[],
  names: readonly string[],
): AreaFields[] {
  const count = Math.min(names.length, LIMITS.areasPerUnit - existingAreas.length);
  if (count <= 0) return [];
  const occupiedBounds = existingAreas.map((area) => area.bounds);
  const freeBounds = placeAreas(unit, occupiedBounds, count);
  const usedColors = existingAreas.map((area) => area.color);
  return names.flatMap((name, index) => {
    const bounds = freeBounds[index];
    if (!bounds) return [];
    const color = pickAreaColor(usedColors);
    usedColors.push(color);
    return [{ name, bounds, color }];
  });
}

/** Returns one plan per destination. A destination unit that no longer exists has none. */
export function planImport(
  inventory: Inventory,
  groups: readonly RowGroup[],
  { destinations, reusesContainers }: ImportOptions,
): UnitPlan[] {
  const targets = new Map<string, { destination: Destination; groups: RowGroup[] }>();
  for (const group of groups) {
    const destination = destinations.get(group.unitName);
    if (!destination) continue;
    const key = getDestinationKey(destination);
    const target = targets.get(key) ?? { destination, groups: [] };
    target.groups.push(group);
    targets.set(key, target);
  }
  return [...targets.values()].flatMap(
    (target) => planUnit(inventory, target.destination, target.groups, reusesContainers) ?? [],
  );
}
