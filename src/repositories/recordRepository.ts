import { forEachInChunks } from '@/core/scheduling';

import { applyDeletion, revertDeletion } from './deletions';
import { findMovedRecord, moveRecord, type Move } from './moves';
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
    const moves: Move[] = [];
    await this.runWrite((writer) => {
      writer.addRecentLocation(parentId);
      return forEachInChunks(recordIds, (recordId) => {
        const record = writer.requireRecord(recordId);
        if (record.type === 'item' && movedIds.has(record.parentId)) return;
        moves.push(moveRecord(writer, recordId, parentId));
      });
    });

    return () =>
      this.runWrite((writer) =>
        forEachInChunks(moves, (move) => {
          if (findMovedRecord(writer, move)) moveRecord(writer, move.recordId, move.sourceId);
        }),
      );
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
