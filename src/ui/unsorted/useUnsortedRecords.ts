import { useMemo } from 'react';

import type { Inventory } from '@/core/inventory';
import { compareKeys } from '@/core/naturalOrder';
import type { Container, Item, Unit } from '@/core/records';
import { useInventoryWhileFocused } from '@/hooks/useInventoryWhileFocused';
import { useEditableUnits } from '@/ui/records';

/** Returns the items of `units` that have no name, in the order in which they were captured. */
export function listUnnamedItems(inventory: Inventory, units: readonly Unit[]): Item[] {
  return units
    .flatMap(({ id }) =>
      inventory
        .listDescendants(id)
        .filter((record): record is Item => record.type === 'item' && record.name === ''),
    )
    .sort((first, second) => compareKeys(first.createdAt, second.createdAt));
}

interface UnsortedRecords {
  units: readonly Unit[];
  containers: readonly Container[];
  items: readonly Item[];
  unnamedItems: readonly Item[];
}

/** Finding unnamed items reads every record, so it runs only while the screen is focused. */
export function useUnsortedRecords(): UnsortedRecords {
  const inventory = useInventoryWhileFocused();
  const editableUnits = useEditableUnits();

  return useMemo(() => {
    const units = inventory.listUnits();
    return {
      units,
      containers: units.flatMap(({ id }) => inventory.listChildren(id, 'container')),
      items: units.flatMap(({ id }) => inventory.listChildren(id, 'item')),
      unnamedItems: listUnnamedItems(inventory, editableUnits),
    };
  }, [inventory, editableUnits]);
}
