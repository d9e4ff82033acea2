import type { Area, Unit, UnitFields } from '@/core/records';
import { createEmptyTotals } from '@/core/totals';

import type { RecordFactory } from './recordFactory';
import type { RunWrite } from './recordWriter';
import { assertValidLayout } from './validation';

export class UnitRepository {
  constructor(
    private readonly runWrite: RunWrite,
    private readonly factory: RecordFactory,
  ) {}

  createUnit(fields: UnitFields): Promise<Unit> {
    return this.runWrite((writer) => {
      const unit = this.factory.createUnit(fields);
      writer.assertUnitsWithinLimits([
        { unitId: unit.id, isNewUnit: true, totals: createEmptyTotals() },
      ]);
      writer.insertRecord(unit);
      return unit;
    });
  }

  /** Saves the unit together with the bounds that its areas take in the new size. */
  updateUnit(
    original: Unit,
    values: Partial<UnitFields>,
    resizedAreas: readonly Pick<Area, 'id' | 'bounds'>[] = [],
  ): Promise<void> {
    return this.runWrite((writer) => {
      writer.updateRecord<Unit>(original, values);

      const unit = { ...original, ...values };
      const isSmaller = unit.widthFt < original.widthFt || unit.lengthFt < original.lengthFt;
      if (!isSmaller && resizedAreas.length === 0) return;

      const boundsById = new Map(resizedAreas.map(({ id, bounds }) => [id, bounds]));
      const updatedAreas: Area[] = [];
      for (const area of writer.inventory.listChildren(unit.id, 'area')) {
        const bounds = boundsById.get(area.id) ?? area.bounds;
        writer.updateRecord(area, { bounds });
        updatedAreas.push({ ...area, bounds });
      }
      assertValidLayout(unit, updatedAreas, []);
    });
  }
}
