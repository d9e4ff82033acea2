import isEqual from 'fast-deep-equal';

import {
  coalesceChanges,
  getConflictingValues,
  isUnsynced,
  omitChangedFields,
  omitIfEmpty,
  toFieldValues,
  unblockEntry,
  type FieldConflict,
  type RecordEntry,
  type ServerRecord,
} from '@/db/recordEntry';
import type { StoreReader, Transaction } from '@/db/transaction';

/** Stores `entry`, unblocked if nothing waits to be sent, or removes it if it holds nothing. */
export function writeEntry(transaction: Transaction, entry: RecordEntry): void {
  if (!entry.server && !isUnsynced(entry)) transaction.removeEntry(entry.id);
  else transaction.setEntry(entry.pending || entry.pendingDelete ? entry : unblockEntry(entry));
}

/**
 * Replaces the server copy. A local value that equals the server's is dropped. One that differs
 * stays pending if it has a base value for the server to merge against, and is otherwise a conflict.
 */
export function attachServerCopy(entry: RecordEntry, server: ServerRecord): RecordEntry {
  const remoteValues = toFieldValues(server);
  const unmergedValues = getConflictingValues(entry);
  const { values = {}, baseValues = {} } = entry.pending ?? {};

  const dequeuedFields = Object.keys(values).filter(
    (field) => !(field in baseValues) || isEqual(values[field], remoteValues[field]),
  );
  for (const field of dequeuedFields) unmergedValues[field] ??= values[field];

  const conflicts: Record<string, FieldConflict> = {};
  for (const [field, localValue] of Object.entries(unmergedValues)) {
    const remoteValue = remoteValues[field];
    // The `deleted: false` of a create is a default, not a request to undelete.
    const isDefault = field === 'deleted' && localValue === false;
    if (!isDefault && !isEqual(localValue, remoteValue)) {
      conflicts[field] = { localValue, remoteValue };
    }
  }

  return {
    ...(entry.server ? entry : unblockEntry(entry)),
    server,
    pending: omitChangedFields(entry.pending, dequeuedFields),
    conflicts: omitIfEmpty(conflicts),
    removedType: undefined,
  };
}

/** Stores a record that the server sent. */
export function receiveServerCopy(transaction: Transaction, server: ServerRecord): void {
  const entry = transaction.getEntry(server.id);
  if (entry && isUnsynced(entry)) {
    writeEntry(transaction, attachServerCopy(entry, server));
  } else if (!entry || !isEqual(entry.server, server)) {
    transaction.setEntry({ id: server.id, server });
  }
}

export type RemovalCause = 'removal' | 'revocation';

/**
 * Drops the server copy and keeps the values that the server never accepted. A revocation also
 * erases the base values, which are the unit's data.
 */
export function detachServerCopy(entry: RecordEntry, cause: RemovalCause): RecordEntry {
  const { values = {}, baseValues } = entry.pending ?? {};
  const unacceptedChange = coalesceChanges(
    { values: getConflictingValues(entry) },
    cause === 'removal' ? { values, baseValues } : { values },
  );
  return {
    id: entry.id,
    pending: omitChangedFields(unacceptedChange, ['deleted']),
    rejectionReason: cause === 'removal' ? 'not_found' : 'forbidden',
    removedType: entry.server?.type,
  };
}

/** Returns the server copy of `id` and of each ancestor that this device holds, innermost first. */
export function listServerPath(reader: StoreReader, id: string): ServerRecord[] {
  const server = reader.getEntry(id)?.server;
  if (!server) return [];
  return server.type === 'unit' ? [server] : [server, ...listServerPath(reader, server.parentId)];
}
