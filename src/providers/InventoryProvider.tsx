import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import type { RecordStore } from '@/db/recordStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Repositories } from '@/repositories/repositories';

interface InventoryContextValue {
  store: RecordStore;
  repositories: Repositories;
}

const InventoryContext = createContext<InventoryContextValue | undefined>(undefined);
InventoryContext.displayName = 'InventoryContext';

export function InventoryProvider({
  store,
  repositories,
  children,
}: InventoryContextValue & { children: ReactNode }): ReactElement {
  const value = useMemo(() => ({ store, repositories }), [store, repositories]);
  return <InventoryContext value={value}>{children}</InventoryContext>;
}

export function useInventoryContext(): InventoryContextValue {
  return useRequiredContext(InventoryContext);
}
