import { countRecords } from '@/core/totals';
import { isLocalCreate } from '@/db/recordEntry';
import { useAccountServices } from '@/hooks/useAccountServices';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useServices } from '@/hooks/useServices';
import { unsyncedText } from '@/i18n/sync';
import type { UnsyncedChange } from '@/services/sync';
import { useAsyncAction, type AsyncAction } from '@/ui/hooks/useAsyncAction';

/** `discard` asks first, and counts the new records that it would delete along with `changes`. */
export function useUnsyncedActions(
  changes: readonly UnsyncedChange[],
): Record<'retry' | 'discard', AsyncAction<[]>> {
  const store = useRecordStore();
  const { unsynced } = useAccountServices().sync;
  const { dialogs } = useServices();
  const recordIds = changes.map(({ recordId }) => recordId);

  const retry = useAsyncAction(() => unsynced.retryChanges(recordIds));
  const discard = useAsyncAction(async () => {
    const newDependents = changes
      .flatMap(({ dependents }) => dependents)
      .filter(({ id }) => isLocalCreate(store.getEntry(id)));
    const isConfirmed = await dialogs.confirm({
      title: unsyncedText.discardTitle(changes.length),
      message: unsyncedText.describeDiscard(countRecords(newDependents)),
      confirmLabel: unsyncedText.discard,
      isDestructive: true,
    });
    if (isConfirmed) await unsynced.discardChanges(recordIds);
  });

  return { retry, discard };
}
