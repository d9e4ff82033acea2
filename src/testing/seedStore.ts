import type { Plan } from '@/core/plans';
import type { InventoryRecord } from '@/core/records';
import { planDocument, unitGrantsDocument, type UnitGrant } from '@/db/documents';
import { createLocalEntry } from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';

export interface StoreSeed {
  records?: readonly InventoryRecord[];
  plan?: Plan;
  grants?: readonly UnitGrant[];
}

/** Stores the records as unsent creates, without validation. */
export function seedStore(store: RecordStore, { records = [], plan, grants }: StoreSeed) {
  return store.commit((transaction) => {
    for (const record of records) transaction.setEntry(createLocalEntry(record));
    if (plan) transaction.setDocument(planDocument, plan);
    if (grants) {
      const grantsByUnitId = Object.fromEntries(grants.map((grant) => [grant.unitId, grant]));
      transaction.setDocument(unitGrantsDocument, grantsByUnitId);
    }
  });
}
