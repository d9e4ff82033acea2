import isEqual from 'fast-deep-equal';

import { InventoryError } from '@/core/errors';
import type { Inventory } from '@/core/inventory';
import { pickRecordFields } from '@/core/recordFields';
import type { ChildRecord, InventoryRecord, RecordOfType, RecordType, Unit } from '@/core/records';
import { countRecords } from '@/core/totals';
import { recentLocationsDocument, unitGrantsDocument } from '@/db/documents';
import {
  applyLocalDelete,
  applyLocalEdit,
  applyLocalUndelete,
  createLocalEntry,
  type FieldValues,
  type RecordEntry,
} from '@/db/recordEntry';
import type { Transaction } from '@/db/transaction';

import type { AccessRepository, UnitAddition } from './accessRepository';
import { assertValidFields, assertValidParent, throwNotFound } from './validation';

const MAX_RECENT_LOCATIONS = 8;

/** Commits everything that `write` does, or nothing if it throws. */
export type RunWrite = <Result>(
  write: (writer: RecordWriter) => Result | Promise<Result>,
) => Promise<Result>;

/** Reverts one write with another commit. */
export type Undo = () => Promise<void>;

/** The checked write operations of one commit. `inventory` shows the state before the commit. */
export class RecordWriter {
  constructor(
    readonly inventory: Inventory,
    private readonly transaction: Transaction,
    private readonly access: AccessRepository,
    private readonly currentDate: Date,
  ) {}

  requireRecord(id: string): InventoryRecord {
    return this.inventory.getRecord(id) ?? throwNotFound(id);
  }

  requireRecordOfType<Type extends RecordType>(type: Type, id: string): RecordOfType<Type> {
    return this.inventory.getRecordOfType(type, id) ?? throwNotFound(id);
  }

  requireStoredRecord(id: string): InventoryRecord {
    return this.inventory.getStoredRecord(id) ?? throwNotFound(id);
  }

  /** Returns the unit that holds the record, provided that this account may edit it. */
  requireEditableUnit(recordId: string): Unit {
    const { unit } = this.inventory.getLocation(recordId) ?? throwNotFound(recordId);
    if (this.access.getUnitAccess(unit.id) === 'view') {
      throw new InventoryError({ code: 'view_only', unitId: unit.id });
    }
    return unit;
  }

  assertOwner(unitId: string): void {
    if (this.access.getUnitAccess(unitId) !== 'owner') {
      throw new InventoryError({ code: 'owner_only', unitId });
    }
  }

  assertUnitsWithinLimits(additions: readonly UnitAddition[]): void {
    const problem = this.access.findUnitsLimitProblem(additions);
    if (problem) throw new InventoryError(problem);
  }

  /** Checks the record's fields only. The caller checks its parent, access and limits. */
  insertRecord(record: InventoryRecord): void {
    assertValidFields(record);
    this.transaction.setEntry(createLocalEntry(record));
  }

  /** Inserts new children of `parentId`, and their own new children. */
  insertUnder(parentId: string, records: readonly ChildRecord[]): void {
    const parent = this.requireRecord(parentId);
    const unitId = this.requireEditableUnit(parentId).id;
    this.assertUnitsWithinLimits([{ unitId, isNewUnit: false, totals: countRecords(records) }]);
    for (const record of records) {
      if (record.parentId === parentId) assertValidParent(record, parent);
      this.insertRecord(record);
    }
  }

  /**
   * Writes the fields in which `newValues` differs from `original`, the record as the user saw it.
   * A value that another device changed meanwhile is thus kept, or raises a conflict.
   */
  updateRecord<Target extends InventoryRecord>(original: Target, newValues: Partial<Target>): void {
    this.requireEditableUnit(original.id);
    const updated = pickRecordFields({ ...original, ...newValues });
    assertValidFields(updated);

    const values: FieldValues = {};
    const baseValues: FieldValues = {};
    for (const [field, value] of Object.entries(updated)) {
      const baseValue = original[field as keyof Target];
      if (isEqual(value, baseValue)) continue;
      values[field] = value;
      baseValues[field] = baseValue;
    }
    if (Object.keys(values).length > 0) {
      this.updateEntry(original.id, (entry) => applyLocalEdit(entry, { values, baseValues }));
    }
  }

  deleteRecord(id: string): void {
    const unit = this.requireEditableUnit(id);
    if (unit.id === id) this.assertOwner(id);
    const baseVersion = this.transaction.getDocument(unitGrantsDocument)[unit.id]?.version ?? 0;
    const deletedAt = this.currentDate.toISOString();
    this.updateEntry(id, (entry) => applyLocalDelete(entry, { baseVersion, deletedAt }));
  }

  /** The caller checks access, limits and layout. */
  undeleteRecord(id: string): void {
    this.updateEntry(id, applyLocalUndelete);
  }

  addRecentLocation(id: string): void {
    const recentIds = new Set([id, ...this.transaction.getDocument(recentLocationsDocument)]);
    const newestIds = Array.from(recentIds).slice(0, MAX_RECENT_LOCATIONS);
    this.transaction.setDocument(recentLocationsDocument, newestIds);
  }

  private updateEntry(id: string, update: (entry: RecordEntry) => RecordEntry): void {
    this.transaction.setEntry(update(this.transaction.getEntry(id) ?? throwNotFound(id)));
  }
}
