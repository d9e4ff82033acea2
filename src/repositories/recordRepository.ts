import { applyDeletion, revertDeletion } from './deletions';
import { findMovedRecord, moveRecord } from './moves';
import type { RunWrite, Undo } from './recordWriter';

export interface DeleteOptions {
  /** Moves the containers and items of each deleted record up a level. */
  keepContents?: boolean;
}

/** Operations that apply to records of several types at once. */
export class RecordRepository {
  constructor(private readonly runWrite: RunWrite) {}

  /** Moves items and containers. An item whose container also moves stays in that container. */
  async moveRecords(recordIds: readonly string[], parentId: string): Promise<Undo> {
    const movedIds = new Set(recordIds);
    const moves = await this.runWrite((writer) => {
      writer.addRecentLocation(parentId);
      return recordIds
        .map((recordId) => writer.requireRecord(recordId))
        .filter((record) => record.type !== 'item' || !movedIds.has(record.parentId))
        .map((record) => moveRecord(writer, record.id, parentId));
    });

    return () =>
      this.runWrite((writer) => {
        for (const move of moves) {
          if (findMovedRecord(writer, move)) moveRecord(writer, move.recordId, move.sourceId);
        }
      });
  }

  async deleteRecords(
    recordIds: readonly string[],
    { keepContents = false }: DeleteOptions = {},
  ): Promise<Undo> {
    const deletion = await this.runWrite((writer) =>
      applyDeletion(writer, recordIds, keepContents),
    );
    return () => this.runWrite((writer) => revertDeletion(writer, deletion));
  }
}
