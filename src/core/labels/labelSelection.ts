import type { Inventory } from '../inventory';
import { sortNaturally } from '../naturalOrder';
import type { Container } from '../records';

/** Returns the containers among and inside `recordIds`, once each, in order of Label ID. */
export function listContainersWithin(
  inventory: Inventory,
  recordIds: readonly string[],
): Container[] {
  const containers = recordIds
    .flatMap((id) => [inventory.getRecord(id), ...inventory.listDescendants(id)])
    .filter((record) => record?.type === 'container');
  return sortNaturally([...new Set(containers)], (container) => container.labelId);
}
