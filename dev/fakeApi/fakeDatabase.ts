import type { PlanUsage } from '@/core/plans';
import type { InventoryRecord } from '@/core/records';
import { countRecords } from '@/core/totals';
import type { UnitAccess } from '@/db/documents';
import type { ServerRecord } from '@/db/recordEntry';
import { ApiError } from '@/services/api/apiError';
import type { PushResponse, Share, User } from '@/services/api/apiTypes';

export interface RecordRow {
  record: ServerRecord;
  ownerId: string;
  /** By device id, the version of that device's last write. */
  writerVersions: Record<string, number>;
}

/** Plain JSON, so that a test can dump and restore it. */
export interface Tables {
  users: Record<string, User>;
  ownerVersions: Record<string, number>;
  records: Record<string, RecordRow>;
  removals: { unitId: string; recordId: string; version: number }[];
  purgedUnits: { unitId: string; ownerId: string }[];
  shares: Share[];
  /** By user id and batch id. */
  batches: Record<string, { deviceId: string; response?: PushResponse }>;
}

export class FakeDatabase {
  tables: Tables = {
    users: {},
    ownerVersions: {},
    records: {},
    removals: [],
    purgedUnits: [],
    shares: [],
    batches: {},
  };
  private lastTime = 0;
  epoch = this.createEpoch();

  /** Strictly increasing, although many writes fit in one millisecond here. */
  createTimestamp(): string {
    this.lastTime = Math.max(Date.now(), this.lastTime + 1);
    return new Date(this.lastTime).toISOString();
  }

  createEpoch(): { id: string; startedAt: string } {
    const startedAt = this.createTimestamp();
    return { id: `epoch-${startedAt}`, startedAt };
  }

  createVersion(ownerId: string): number {
    const { ownerVersions } = this.tables;
    return (ownerVersions[ownerId] = (ownerVersions[ownerId] ?? 0) + 1);
  }

  requireUser(userId: string): User {
    const user = this.tables.users[userId];
    if (!user) throw new ApiError('session_expired', `user ${userId} does not exist`);
    return user;
  }

  listRows(): RecordRow[] {
    return Object.values(this.tables.records);
  }

  findParent(record: InventoryRecord): RecordRow | undefined {
    return record.type === 'unit' ? undefined : this.tables.records[record.parentId];
  }

  /** Returns the ids of the deleted records among `row` and its ancestors, outermost first. */
  listDeletedIds(row: RecordRow | undefined): string[] {
    if (!row) return [];
    const ancestorIds = this.listDeletedIds(this.findParent(row.record));
    return row.record.deleted ? [...ancestorIds, row.record.id] : ancestorIds;
  }

  listSubtree(root: RecordRow): RecordRow[] {
    const children = this.listRows().filter((row) => this.findParent(row.record) === root);
    return [root, ...children.flatMap((child) => this.listSubtree(child))];
  }

  getUsage(ownerId: string): PlanUsage {
    const liveRecords = this.listRows()
      .filter(({ record }) => record.type === 'unit' || record.type === 'photo')
      .filter((row) => row.ownerId === ownerId && this.listDeletedIds(row).length === 0)
      .map(({ record }) => record);
    const { photoCount, photoBytes } = countRecords(liveRecords);
    return { unitCount: liveRecords.length - photoCount, photoCount, photoBytes };
  }

  getAccess(userId: string, row: RecordRow | undefined): UnitAccess | 'revoked' | undefined {
    if (!row) return undefined;
    if (row.ownerId === userId) return 'owner';
    const share = this.findShare(userId, row.record.unitId);
    if (share?.status !== 'active') return share && 'revoked';
    return this.requireUser(row.ownerId).plan === 'premium' ? share.access : 'view';
  }

  /** Returns the newest share that the user accepted. */
  findShare(userId: string, unitId: string): Share | undefined {
    return this.tables.shares.findLast(
      (share) => share.memberId === userId && share.unitId === unitId,
    );
  }

  findVisibleRecord(userId: string, recordId: string): ServerRecord | undefined {
    const row = this.tables.records[recordId];
    const access = this.getAccess(userId, row);
    return access && access !== 'revoked' ? row?.record : undefined;
  }

  /** Throws the error with which a route refuses a user whose access is not among `allowed`. */
  requireRow(userId: string, recordId: string, allowed: readonly UnitAccess[]): RecordRow {
    const row = this.tables.records[recordId];
    const access = this.getAccess(userId, row);
    const message = `user ${userId} has access ${access} to record ${recordId}`;
    if (!row || !access) throw new ApiError('not_found', message);
    if (access === 'revoked') throw new ApiError('share_revoked', message);
    if (!allowed.includes(access)) throw new ApiError('forbidden', message);
    return row;
  }

  addRemoval({ record, ownerId }: RecordRow): void {
    const version = this.createVersion(ownerId);
    this.tables.removals.push({ unitId: record.unitId, recordId: record.id, version });
  }

  /** Purges every deleted subtree, as the server does after 30 days. */
  purgeDeletedRecords(): void {
    for (const row of this.listRows().filter((each) => this.listDeletedIds(each).length > 0)) {
      const { record, ownerId } = row;
      if (record.type === 'unit') this.tables.purgedUnits.push({ unitId: record.id, ownerId });
      this.addRemoval(row);
      delete this.tables.records[record.id];
    }
  }
}
