import type { PullQuery, PullResponse, UnitVersion } from '@/services/api/apiTypes';

import type { FakeDatabase } from './fakeDatabase';

const MAX_PAGE_ENTRY_COUNT = 2000;

/** By unit id, or by share id for a member, so that a new share reads its unit from version 0. */
type Cursor = Record<string, number>;

export function pullPage(database: FakeDatabase, userId: string, query: PullQuery): PullResponse {
  const { epoch, tables } = database;
  const { since, databaseEpoch = epoch.id, limit = MAX_PAGE_ENTRY_COUNT } = query;
  const previousCursor: Cursor = since && databaseEpoch === epoch.id ? JSON.parse(since) : {};
  const unitVersions = listUnitVersions(database, userId);
  const cursor: Cursor = {};

  const unreadWrites = unitVersions.flatMap(({ unitId }) => {
    const cursorKey = database.findShare(userId, unitId)?.id ?? unitId;
    const readVersion = (cursor[cursorKey] = previousCursor[cursorKey] ?? 0);
    const recordWrites = database
      .listRows()
      .map(({ record }) => ({ ...record, recordId: record.id }));
    return [...recordWrites, ...tables.removals]
      .filter((write) => write.unitId === unitId && write.version > readVersion)
      .sort((left, right) => left.version - right.version)
      .map(({ recordId, version }) => ({ cursorKey, recordId, version }));
  });

  const writes = unreadWrites.slice(0, limit);
  for (const { cursorKey, version } of writes) cursor[cursorKey] = version;
  const recordIds = [...new Set(writes.map(({ recordId }) => recordId))];

  return {
    databaseEpoch: epoch.id,
    databaseEpochStartedAt: epoch.startedAt,
    plan: database.requireUser(userId).plan,
    records: recordIds.flatMap((recordId) => database.findVisibleRecord(userId, recordId) ?? []),
    removals: recordIds
      .filter((recordId) => !database.findVisibleRecord(userId, recordId))
      .map((recordId) => ({ recordId })),
    unitVersions,
    purgedUnitIds: tables.purgedUnits
      .filter(({ ownerId }) => ownerId === userId)
      .map(({ unitId }) => unitId),
    cursor: JSON.stringify(cursor),
    hasMore: unreadWrites.length > limit,
  };
}

function listUnitVersions(database: FakeDatabase, userId: string): UnitVersion[] {
  return database.listRows().flatMap((row) => {
    const access = row.record.type === 'unit' && database.getAccess(userId, row);
    if (!access || access === 'revoked') return [];
    const owner = database.requireUser(row.ownerId);
    const { photoCount, photoBytes } = database.getUsage(owner.id);
    const activeShares = database.tables.shares.filter(
      ({ unitId, status }) => unitId === row.record.id && status === 'active',
    );
    return {
      unitId: row.record.id,
      version: database.tables.ownerVersions[owner.id] ?? 0,
      access,
      ownerId: owner.id,
      ownerEmail: owner.email,
      ownerPlan: owner.plan,
      ownerPhotoCount: photoCount,
      ownerPhotoBytes: photoBytes,
      memberCount: activeShares.length,
    };
  });
}
