import isEqual from 'fast-deep-equal';

import { pickRecordFields } from '@/core/recordFields';
import {
  applyLocalDelete,
  applyLocalEdit,
  applyLocalUndelete,
  omitFields,
  omitIfEmpty,
  unblockEntry,
  type RecordEntry,
} from '@/db/recordEntry';
import type { RecordStore } from '@/db/recordStore';
import type { Transaction } from '@/db/transaction';

import type { DeviceBackups } from '../backups/deviceBackups';
import { getPendingParentId } from '../outbox';
import { listServerPath, writeEntry } from '../serverCopies';
import {
  listConflictCards,
  type ConflictCard,
  type DeletedLocallyCard,
  type DeletedRemotelyCard,
  type FieldCard,
} from './conflictCards';
import { discardCreate, discardFields } from './discards';

/** On a deleted card, `local` is this device's delete or its changes; `remote` is the other side. */
export type ConflictSide = 'local' | 'remote';

export interface ConflictChoice {
  /** The card as the user saw it. */
  card: ConflictCard;
  chosen: ConflictSide;
}

export class ConflictResolver {
  constructor(
    private readonly store: RecordStore,
    private readonly backups: DeviceBackups,
    private readonly getCurrentDate: () => Date,
  ) {}

  /**
   * Writes a device backup and then applies the choices, all or none. A card whose values changed
   * after the user saw it stays open and is counted in `staleCount`.
   */
  applyChoices(choices: readonly ConflictChoice[]): Promise<{ staleCount: number }> {
    return this.store.commit(async (transaction) => {
      const openCards = new Map(listConflictCards(this.store).map((card) => [card.key, card]));
      const openChoices = choices.filter(({ card }) => openCards.has(card.key));
      const currentChoices = openChoices.filter(({ card }) =>
        isEqual(getDecidedValues(card), getDecidedValues(openCards.get(card.key) ?? card)),
      );

      if (currentChoices.length > 0) {
        await this.backups.writeBackup(
          transaction,
          currentChoices.map(({ card }) => card),
        );
        for (const choice of currentChoices) this.applyChoice(transaction, choice);
      }
      return { staleCount: openChoices.length - currentChoices.length };
    });
  }

  private applyChoice(transaction: Transaction, { card, chosen }: ConflictChoice): void {
    if (card.kind === 'deleted_remotely') {
      if (chosen === 'local') undeleteAndRetry(transaction, card);
      else this.acceptRemoteDelete(transaction, card);
      return;
    }
    const field = card.kind === 'field' ? card.field : 'deleted';
    const entry = transaction.getEntry(card.record.id);
    // An earlier choice of the same call may have closed this conflict.
    if (!entry?.conflicts?.[field]) return;

    if (card.kind === 'field') resolveField(transaction, entry, card, chosen);
    else writeEntry(transaction, this.resolveLocalDelete(entry, card, chosen));
  }

  private resolveLocalDelete(
    entry: RecordEntry,
    card: DeletedLocallyCard,
    chosen: ConflictSide,
  ): RecordEntry {
    const resolved = closeConflict(entry, 'deleted');
    if (chosen === 'remote') return resolved;
    const deletedAt = this.getCurrentDate().toISOString();
    return applyLocalDelete(resolved, { baseVersion: card.unitVersion, deletedAt });
  }

  private acceptRemoteDelete(transaction: Transaction, card: DeletedRemotelyCard): void {
    for (const { id } of card.changedRecords) {
      const entry = transaction.getEntry(id);
      if (!entry?.deletedRecordIds) continue;
      if (entry.server) discardChangeUnderDelete(transaction, entry);
      else discardCreate(transaction, this.store.getInventory(), id);
    }
  }
}

/** Returns the values that a choice on `card` keeps or discards. */
function getDecidedValues(card: ConflictCard): unknown {
  switch (card.kind) {
    case 'field':
      return [card.localValue, card.remoteValue];
    case 'deleted_locally':
      // The server compares `unitVersion` and raises a new conflict if the contents changed.
      return undefined;
    case 'deleted_remotely':
      return Object.fromEntries(
        card.changedRecords.map((record) => [record.id, pickRecordFields(record)]),
      );
  }
}

function closeConflict(entry: RecordEntry, field: string): RecordEntry {
  return { ...entry, conflicts: omitIfEmpty(omitFields(entry.conflicts, [field])) };
}

function resolveField(
  transaction: Transaction,
  entry: RecordEntry,
  { field, localValue, remoteValue }: FieldCard,
  chosen: ConflictSide,
): void {
  const localValues = { [field]: localValue };
  const remoteValues = { [field]: remoteValue };
  if (chosen === 'local') {
    const edit = { values: localValues, baseValues: remoteValues, discardedValues: remoteValues };
    writeEntry(transaction, applyLocalEdit(closeConflict(entry, field), edit));
  } else {
    const edit = { values: {}, discardedValues: localValues };
    discardFields(transaction, applyLocalEdit(entry, edit), [field]);
  }
}

function undeleteAndRetry(transaction: Transaction, card: DeletedRemotelyCard): void {
  const entries = card.changedRecords.flatMap(({ id }) => transaction.getEntry(id) ?? []);
  for (const entry of entries) transaction.setEntry(unblockEntry(entry));

  for (const id of new Set(entries.flatMap((entry) => entry.deletedRecordIds ?? []))) {
    const entry = transaction.getEntry(id);
    if (entry?.server) {
      transaction.setEntry(applyLocalUndelete({ ...entry, pendingDelete: undefined }));
    }
  }
}

/** A record that was only moved into the deleted one moves back and keeps its other edits. */
function discardChangeUnderDelete(transaction: Transaction, entry: RecordEntry): void {
  const isDeletedOnServer = listServerPath(transaction, entry.id).some(({ id }) =>
    entry.deletedRecordIds?.includes(id),
  );
  if (getPendingParentId(entry) !== undefined && !isDeletedOnServer) {
    discardFields(transaction, entry, ['parentId']);
    return;
  }
  const values = entry.pending?.values ?? {};
  const edit = { values: {}, discardedValues: omitFields(values, ['deleted']) };
  discardFields(transaction, applyLocalEdit(entry, edit), Object.keys(values));
}
