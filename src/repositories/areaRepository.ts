import isEqual from 'fast-deep-equal';

import type { AreaChange, AreaDeletion } from '@/core/layout/layoutDraft';
import type { Area } from '@/core/records';

import { applyDeletion, revertDeletion, type Deletion } from './deletions';
import type { RecordFactory } from './recordFactory';
import type { RecordWriter, RunWrite, Undo } from './recordWriter';
import { assertValidLayout } from './validation';

interface AreaUpdate {
  before: Area;
  after: Area;
}

interface LayoutWrite {
  newAreas: readonly Area[];
  updates: readonly AreaUpdate[];
  deletions: readonly AreaDeletion[];
}

export class AreaRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly factory: RecordFactory,
  ) {}

  /** Creates, updates and deletes areas in one commit. */
  async saveAreas(
    unitId: string,
    changes: readonly AreaChange[],
    deletions: readonly AreaDeletion[] = [],
  ): Promise<Undo> {
    const newAreas = changes
      .filter(({ original }) => !original)
      .map(({ values }) => this.factory.createArea(unitId, values));
    const updates = changes.flatMap(({ original, values: { name, bounds, color } }) =>
      original ? { before: original, after: { ...original, name, bounds, color } } : [],
    );
    const deletion = await this.runWrite((writer) =>
      writeLayout(writer, unitId, { newAreas, updates, deletions }),
    );

    const inverse: LayoutWrite = {
      newAreas: [],
      updates: updates.map(({ before, after }) => ({ before: after, after: before })),
      deletions: newAreas.map(({ id }) => ({ areaId: id, keepContents: true })),
    };
    // The first commit frees the floor that the deleted areas return to.
    return async () => {
      await this.runWrite((writer) => writeLayout(writer, unitId, inverse));
      await this.runWrite((writer) => revertDeletion(writer, deletion));
    };
  }
}

/** Skips the areas that another device has deleted meanwhile. */
function writeLayout(writer: RecordWriter, unitId: string, layout: LayoutWrite): Deletion {
  const { getRecord, listChildren } = writer.inventory;
  const updates = layout.updates.filter(({ before }) => getRecord(before.id));
  const deletions = layout.deletions
    .filter(({ areaId }) => getRecord(areaId))
    .map(({ areaId, keepContents }) => applyDeletion(writer, [areaId], keepContents));
  for (const { before, after } of updates) writer.updateRecord(before, after);
  writer.insertUnder(unitId, layout.newAreas);

  const deletedIds = deletions.flatMap(({ recordIds }) => recordIds);
  const movedAreas = updates
    .filter(({ before, after }) => !isEqual(before.bounds, after.bounds))
    .map(({ after }) => after);
  assertValidLayout(
    writer.requireRecordOfType('unit', unitId),
    [...movedAreas, ...layout.newAreas],
    listChildren(unitId, 'area').filter(({ id }) => !deletedIds.includes(id)),
  );
  return { recordIds: deletedIds, moves: deletions.flatMap(({ moves }) => moves) };
}
