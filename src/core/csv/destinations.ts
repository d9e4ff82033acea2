import type { Inventory } from '../inventory';
import type { Unit } from '../records';

/** Units of the file that share a destination are merged. */
export type Destination = { kind: 'new'; name: string } | { kind: 'existing'; unitId: string };

interface DestinationContext {
  ownedUnits: readonly Unit[];
  canAddUnits: (unitCount: number) => boolean;
  /** Names a new unit for rows without a unit name. */
  fallbackName: string;
}

/** Names of units and areas that differ only in letter case are the same name. */
export function getNameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function getDestinationKey(destination: Destination): string {
  return destination.kind === 'new' ? `new:${getNameKey(destination.name)}` : destination.unitId;
}

export function getDestinationName(inventory: Inventory, destination: Destination): string {
  if (destination.kind === 'new') return destination.name;
  return inventory.getRecordOfType('unit', destination.unitId)?.name ?? '';
}

/**
 * A named unit becomes a separate copy while the plan has room for all of them. Otherwise it goes
 * to the user's unit of that name. Rows without a unit, and a file's only unit when it cannot be
 * added, go to the user's first unit.
 */
export function suggestDestinations(
  unitNames: readonly string[],
  { ownedUnits, canAddUnits, fallbackName }: DestinationContext,
): Map<string, Destination> {
  const hasRoom = canAddUnits(unitNames.filter((name) => name !== '').length);

  function findExistingUnit(name: string): Unit | undefined {
    if (name === '') return ownedUnits[0];
    if (hasRoom) return undefined;
    const sameNameUnit = ownedUnits.find((unit) => getNameKey(unit.name) === getNameKey(name));
    return sameNameUnit ?? (unitNames.length === 1 ? ownedUnits[0] : undefined);
  }

  return new Map(
    unitNames.map((name) => {
      const unit = findExistingUnit(name);
      const destination: Destination = unit
        ? { kind: 'existing', unitId: unit.id }
        : { kind: 'new', name: name || fallbackName };
      return [name, destination];
    }),
  );
}
