import type { LimitProblem } from '@/core/errors';
import type { Inventory } from '@/core/inventory';
import { pickRecordFields } from '@/core/recordFields';
import type { InventoryRecord } from '@/core/records';
import { forEachInChunks } from '@/core/scheduling';

import type { AccessRepository } from './accessRepository';
import { createParentPredicate, groupCopiesByUnit } from './copyGroups';
import type { RecordGenerators } from './recordFactory';
import type { RunWrite } from './recordWriter';
import { assertValidLayout } from './validation';

export interface PreparedCopy {
  /** The copies, in the order of their source records. */
  records: InventoryRecord[];
  /** The image files that the caller must store before `commitCopy`. */
  photoCopies: { sourceId: string; copyId: string }[];
}

/** The one copy operation behind CSV import and every kind of restore. */
export class CopyRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly getInventory: () => Inventory,
    private readonly access: AccessRepository,
    private readonly generators: RecordGenerators,
  ) {}

  /**
   * Gives each record a new id and each container a new QR token. Parents must precede their
   * children. A `parentId` that is not among `sourceRecords` names an existing destination.
   */
  async prepareCopy(sourceRecords: readonly InventoryRecord[]): Promise<PreparedCopy> {
    const copy: PreparedCopy = { records: [], photoCopies: [] };
    const copyIds = new Map<string, string>();
    const canBeParent = createParentPredicate(sourceRecords);
    await forEachInChunks(sourceRecords, (source) => {
      const record = pickRecordFields(source);
      record.id = this.generators.createId();
      record.deleted = false;
      if (record.type !== 'unit') record.parentId = copyIds.get(record.parentId) ?? record.parentId;
      if (record.type === 'container') record.qrToken = this.generators.createQrToken();
      if (record.type === 'photo') {
        copy.photoCopies.push({ sourceId: source.id, copyId: record.id });
      }
      if (canBeParent(source)) copyIds.set(source.id, record.id);
      copy.records.push(record);
    });
    return copy;
  }

  /** Returns the limit that copying `sourceRecords` would exceed. */
  checkCopy(sourceRecords: readonly InventoryRecord[]): LimitProblem | undefined {
    return this.access.findUnitsLimitProblem(groupCopiesByUnit(this.getInventory(), sourceRecords));
  }

  /** Stores all copies in one commit, or none. */
  commitCopy({ records }: PreparedCopy): Promise<void> {
    return this.runWrite(async (writer) => {
      const groups = groupCopiesByUnit(writer.inventory, records);
      writer.assertUnitsWithinLimits(groups);
      // A whole unit is copied as it was, including an overlap that a merge left in it.
      for (const { unit, areas } of groups.filter((group) => !group.isNewUnit)) {
        writer.requireEditableUnit(unit.id);
        assertValidLayout(unit, areas, writer.inventory.listChildren(unit.id, 'area'));
      }
      await forEachInChunks(records, (record) => writer.insertRecord(record));
    });
  }
}
