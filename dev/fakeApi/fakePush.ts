import isEqual from 'fast-deep-equal';

import { checkRecord } from '@/core/fieldRules';
import { findExceededLimit } from '@/core/plans';
import { toFieldValues, type FieldValues, type ServerRecord } from '@/db/recordEntry';
import { ApiError, isApiError } from '@/services/api/apiError';
import type { Change, ChangeResult, PushRequest, PushResponse } from '@/services/api/apiTypes';

import type { FakeDatabase, RecordRow } from './fakeDatabase';

type Outcome = Omit<ChangeResult, 'recordId' | 'record'>;

export function pushBatch(
  database: FakeDatabase,
  userId: string,
  batch: PushRequest,
): PushResponse {
  const { batchId, deviceId, databaseEpoch, changes } = batch;
  if (databaseEpoch !== null && databaseEpoch !== database.epoch.id) {
    throw new ApiError('database_epoch_changed', `epoch ${databaseEpoch} has ended`);
  }
  const { batches } = database.tables;
  const batchKey = `${userId}:${batchId}`;
  const storedBatch = batches[batchKey];
  if (storedBatch?.response) return storedBatch.response;
  if (storedBatch) throw new ApiError('batch_superseded', `batch ${batchId} has a successor`);

  const merger = new ChangeMerger(database, userId, deviceId);
  const results = changes
    .map((change) => ({ recordId: change.recordId, ...merger.applyChange(change) }))
    .map((result) => ({ ...result, record: database.findVisibleRecord(userId, result.recordId) }));

  for (const earlierBatch of Object.values(batches)) {
    if (earlierBatch.deviceId === deviceId) earlierBatch.response = undefined;
  }
  const response = { databaseEpoch: database.epoch.id, results };
  batches[batchKey] = { deviceId, response };
  return response;
}

class ChangeMerger {
  constructor(
    private readonly database: FakeDatabase,
    private readonly userId: string,
    private readonly deviceId: string,
  ) {}

  applyChange(change: Change): Outcome {
    const isNew = change.baseUpdatedAt === null && !this.database.tables.records[change.recordId];
    try {
      return isNew ? this.createRecord(change) : this.updateRecord(change);
    } catch (error) {
      if (!isApiError(error)) throw error;
      return { status: 'rejected', reason: error.code === 'not_found' ? 'not_found' : 'forbidden' };
    }
  }

  private createRecord({ recordType: type, recordId: id, fields }: Change): Outcome {
    const values = Object.entries(fields).map(([field, { newValue }]) => [field, newValue]);
    const serverValues = type === 'photo' ? { uploaded: false } : {};
    return this.storeRecord({ ...Object.fromEntries(values), ...serverValues, type, id });
  }

  private updateRecord({ recordId, fields, baseVersion = 0 }: Change): Outcome {
    const row = this.requireEditableRow(recordId);
    const acceptedValues: FieldValues = {};
    const conflicts: Outcome['conflicts'] = [];

    for (const [field, { baseValue = null, newValue }] of Object.entries(fields)) {
      const remoteValue = toFieldValues(row.record)[field];
      if (isEqual(remoteValue, newValue)) continue;
      const isUnseen = field === 'deleted' && newValue && this.hasUnseenWrite(row, baseVersion);
      if (isEqual(remoteValue, baseValue) && !isUnseen) acceptedValues[field] = newValue;
      else conflicts.push({ recordId, field, localValue: newValue, remoteValue });
    }

    const record = { ...row.record, ...acceptedValues };
    const merged: Outcome =
      conflicts.length > 0 ? { status: 'conflict', conflicts } : { status: 'applied' };
    if (Object.keys(acceptedValues).length > 0) {
      const outcome = this.storeRecord(record, row);
      return outcome.status === 'applied' ? merged : outcome;
    }
    const isConflictingEdit = conflicts.length > 0 && fields.deleted?.newValue !== true;
    return (isConflictingEdit ? this.findDeletedTarget(record) : undefined) ?? merged;
  }

  private storeRecord(record: ServerRecord, previous?: RecordRow): Outcome {
    const parent = record.type === 'unit' ? undefined : this.requireEditableRow(record.parentId);
    const unitId = parent?.record.unitId ?? record.id;
    if (previous && unitId !== previous.record.unitId) {
      this.database.requireRow(this.userId, unitId, ['owner']);
      this.database.requireRow(this.userId, record.id, ['owner']);
    }
    if (previous && record.type === 'unit' && record.deleted !== previous.record.deleted) {
      this.database.requireRow(this.userId, unitId, ['owner']);
    }
    if (checkRecord(record)) return { status: 'rejected', reason: 'invalid' };

    const isDelete = record.deleted && !previous?.record.deleted;
    const deletedTarget = isDelete ? undefined : this.findDeletedTarget(record);
    if (deletedTarget) return deletedTarget;

    const ownerId = (parent ?? previous)?.ownerId ?? this.userId;
    const row = { record, ownerId, writerVersions: { ...previous?.writerVersions } };
    if (!this.replaceWithinPlan(row, previous)) return { status: 'rejected', reason: 'plan_limit' };
    this.assignVersions(row, unitId);
    return { status: 'applied' };
  }

  private replaceWithinPlan(row: RecordRow, previous: RecordRow | undefined): boolean {
    const { database } = this;
    const before = database.getUsage(row.ownerId);
    database.tables.records[row.record.id] = row;
    const after = database.getUsage(row.ownerId);
    const exceededLimit = findExceededLimit(database.requireUser(row.ownerId).plan, before, {
      unitCount: after.unitCount - before.unitCount,
      photoCount: after.photoCount - before.photoCount,
      photoBytes: after.photoBytes - before.photoBytes,
    });
    if (!exceededLimit) return true;
    if (previous) database.tables.records[row.record.id] = previous;
    else delete database.tables.records[row.record.id];
    return false;
  }

  private assignVersions(row: RecordRow, unitId: string): void {
    const { database, userId, deviceId } = this;
    const isUnitChanged = (row.record.unitId ?? unitId) !== unitId;
    for (const written of isUnitChanged ? database.listSubtree(row) : [row]) {
      if (isUnitChanged) database.addRemoval(written);
      written.record = { ...written.record, unitId, version: database.createVersion(row.ownerId) };
    }
    row.record = { ...row.record, updatedAt: database.createTimestamp(), updatedBy: userId };
    row.writerVersions[deviceId] = row.record.version;
  }

  private findDeletedTarget(record: ServerRecord): Outcome | undefined {
    const deletedRecordIds = this.database.listDeletedIds(this.database.findParent(record));
    if (record.deleted) deletedRecordIds.push(record.id);
    return deletedRecordIds.length > 0 ? { status: 'conflict', deletedRecordIds } : undefined;
  }

  private hasUnseenWrite(root: RecordRow, baseVersion: number): boolean {
    return this.database
      .listSubtree(root)
      .flatMap((row) => Object.entries(row.writerVersions))
      .some(([deviceId, version]) => deviceId !== this.deviceId && version > baseVersion);
  }

  private requireEditableRow(recordId: string): RecordRow {
    return this.database.requireRow(this.userId, recordId, ['owner', 'edit']);
  }
}
