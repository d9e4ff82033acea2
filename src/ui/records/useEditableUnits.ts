import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Unit } from '@/core/records';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useRepositories } from '@/hooks/useRepositories';
import type { AccessRepository } from '@/repositories/accessRepository';

/** Keeps its identity until a unit, or this account's access to one, changes. */
export function useEditableUnits(): readonly Unit[] {
  const store = useRecordStore();
  const { access } = useRepositories();
  const selectUnits = useShallow((repository: AccessRepository) => repository.listEditableUnits());
  return useSyncExternalStore(store.subscribe, () => selectUnits(access));
}
