import { useInventoryContext } from '@/providers/InventoryProvider';
import type { Repositories } from '@/repositories/repositories';

export function useRepositories(): Repositories {
  return useInventoryContext().repositories;
}
