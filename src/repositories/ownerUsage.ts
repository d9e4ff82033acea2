import type { Totals } from '@/core/inventory';
import type { PlanUsage } from '@/core/plans';
import { countRecords, sumTotals } from '@/core/totals';
import { unitGrantsDocument, type UnitGrant } from '@/db/documents';
import type { RecordStore } from '@/db/recordStore';

function isVisibleOnServer(store: RecordStore, id: string): boolean {
  const server = store.getEntry(id)?.server;
  if (!server || server.deleted) return false;
  return server.type === 'unit' || isVisibleOnServer(store, server.parentId);
}

/**
 * Estimates the usage of a shared unit's owner: what the last pull reported, corrected by the
 * photos that this device has added, deleted or restored in that owner's units and not yet sent.
 */
export function estimateOwnerUsage(
  store: RecordStore,
  { ownerId, ownerPhotoCount, ownerPhotoBytes }: UnitGrant,
): PlanUsage & Pick<Totals, 'itemCount'> {
  const { getTotals, listUnits } = store.getInventory();
  const grants = store.getDocument(unitGrantsDocument);
  const isOwnersUnit = (unitId: string): boolean => grants[unitId]?.ownerId === ownerId;

  const units = listUnits().filter(({ id }) => isOwnersUnit(id));
  const localTotals = sumTotals(units.map(({ id }) => getTotals(id)));
  const serverTotals = countRecords(
    store
      .listEntries()
      .flatMap(({ server }) => (server?.type === 'photo' ? server : []))
      .filter(({ id, unitId }) => isOwnersUnit(unitId) && isVisibleOnServer(store, id)),
  );
  return {
    unitCount: units.length,
    itemCount: localTotals.itemCount,
    photoCount: ownerPhotoCount + localTotals.photoCount - serverTotals.photoCount,
    photoBytes: ownerPhotoBytes + localTotals.photoBytes - serverTotals.photoBytes,
  };
}
