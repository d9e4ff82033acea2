import { useSyncExternalStore } from 'react';

import type { UnitAccess } from '@/db/documents';
import { useInventoryContext } from '@/providers/InventoryProvider';

export interface UnitPermissions {
  /** Undefined if the record is not visible. */
  access: UnitAccess | undefined;
  canEdit: boolean;
  isOwner: boolean;
}

/** This account's access to the unit that holds the record `recordId`, which may be of any type. */
export function useUnitAccess(recordId: string): UnitPermissions {
  const { store, repositories } = useInventoryContext();
  const access = useSyncExternalStore(store.subscribe, () => {
    const location = store.getInventory().getLocation(recordId);
    return location && repositories.access.getUnitAccess(location.unit.id);
  });
  return { access, canEdit: access === 'owner' || access === 'edit', isOwner: access === 'owner' };
}
