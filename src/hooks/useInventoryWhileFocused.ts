import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Inventory } from '@/core/inventory';

import { useInventory } from './useInventory';

/** Keeps its identity while the screen is covered, so that saves elsewhere recompute no memo. */
export function useInventoryWhileFocused(): Inventory {
  const inventory = useInventory();
  const isFocused = useIsFocused();
  const [retainedInventory, setRetainedInventory] = useState(inventory);
  if (isFocused && retainedInventory !== inventory) setRetainedInventory(inventory);
  return retainedInventory;
}
