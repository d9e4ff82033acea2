import isEqual from 'fast-deep-equal';

import type { Area, AreaFields } from '@/core/records';

import type { RecordFactory } from './recordFactory';
import type { RunWrite } from './recordWriter';
import { assertValidLayout } from './validation';

export interface AreaChange {
  /** The area as the user saw it before editing. Omitted for a new area. */
  original?: Area;
  values: AreaFields;
}

export class AreaRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly factory: RecordFactory,
  ) {}

  /** Creates and updates areas in one commit. Returns them in the order of `changes`. */
  saveAreas(unitId: string, changes: readonly AreaChange[]): Promise<Area[]> {
    return this.runWrite((writer) => {
      const savedAreas: Area[] = [];
      const newAreas: Area[] = [];
      const movedAreas: Area[] = [];

      for (const { original, values } of changes) {
        const { name, bounds, color } = values;
        const area = original
          ? { ...original, name, bounds, color }
          : this.factory.createArea(unitId, values);
        savedAreas.push(area);
        if (!original) {
          newAreas.push(area);
        } else if (!isEqual(area, original)) {
          writer.updateRecord(original, area);
          if (!isEqual(bounds, original.bounds)) movedAreas.push(area);
        }
      }

      writer.insertUnder(unitId, newAreas);
      assertValidLayout(
        writer.requireRecordOfType('unit', unitId),
        [...movedAreas, ...newAreas],
        writer.inventory.listChildren(unitId, 'area'),
      );
      return savedAreas;
    });
  }
}
