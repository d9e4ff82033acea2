import type { RecordStore } from '@/db/recordStore';
import { useInventoryContext } from '@/providers/InventoryProvider';

export function useRecordStore(): RecordStore {
  return useInventoryContext().store;
}
