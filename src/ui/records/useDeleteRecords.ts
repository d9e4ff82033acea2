import type { Inventory } from '@/core/inventory';
import type { InventoryRecord } from '@/core/records';
import { countRecords } from '@/core/totals';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useRepositories } from '@/hooks/useRepositories';
import { useServices } from '@/hooks/useServices';
import { deleteText, describeContents, describeRecords, getDestinationName } from '@/i18n/records';
import type { DeleteOptions } from '@/repositories/recordRepository';
import type { ChooseRequest } from '@/services/device/dialogs';
import { showUndoToast } from '@/ui/feedback';
import { useAsyncAction, type AsyncAction } from '@/ui/hooks/useAsyncAction';

type ContentsChoice = 'keep' | 'delete';

const KEEP_OPTION = { value: 'keep', label: deleteText.keepContents } as const;
const DELETE_OPTION = {
  value: 'delete',
  label: deleteText.deleteEverything,
  isDestructive: true,
} as const;

type DeleteConfirmation = (
  records: readonly InventoryRecord[],
) => Promise<DeleteOptions | undefined>;

/** Asks what to do with the contents of `records`, if any. Resolves to undefined on Cancel. */
export function useDeleteConfirmation(): DeleteConfirmation {
  const store = useRecordStore();
  const { dialogs } = useServices();

  return async (records) => {
    const question = buildContentsQuestion(store.getInventory(), records);
    const choice = question ? await dialogs.choose(question) : 'delete';
    return choice && { keepContents: choice === 'keep' };
  };
}

interface DeleteCallbacks {
  /** Runs before the write. A detail screen closes here, so that it never shows as missing. */
  onConfirmed?: () => void;
  onDeleted?: () => void;
}

/** Deletes records of any type after `useDeleteConfirmation`, and offers Undo. */
export function useDeleteRecords({ onConfirmed, onDeleted }: DeleteCallbacks = {}): AsyncAction<
  [records: readonly InventoryRecord[]]
> {
  const repositories = useRepositories();
  const confirmDelete = useDeleteConfirmation();

  return useAsyncAction(async (records) => {
    const options = await confirmDelete(records);
    if (!options) return;
    onConfirmed?.();

    const recordIds = records.map(({ id }) => id);
    const undo = await repositories.records.deleteRecords(recordIds, options);
    showUndoToast(deleteText.deleted(describeRecords(records)), undo);
    onDeleted?.();
  });
}

/** Returns undefined if the deletion removes nothing but `records` and their photos. */
function buildContentsQuestion(
  inventory: Inventory,
  records: readonly InventoryRecord[],
): ChooseRequest<ContentsChoice> | undefined {
  const deletedIds = new Set(records.map(({ id }) => id));
  const contents = records
    .flatMap(({ id }) => inventory.listDescendants(id))
    .filter(({ id, type }) => type !== 'photo' && !deletedIds.has(id));
  const [firstRecord] = records;
  if (!firstRecord || contents.length === 0) return undefined;

  const title = deleteText.title(describeRecords(records));
  const counts = deleteText.contents(describeContents(countRecords(contents)));
  if (firstRecord.type === 'unit') return { title, message: counts, options: [DELETE_OPTION] };

  const destination = records.length === 1 && inventory.getLocation(firstRecord.parentId);
  const outcome = destination
    ? deleteText.keptIn(getDestinationName(destination))
    : deleteText.keptOneLevelUp;
  return { title, message: `${counts} ${outcome}`, options: [KEEP_OPTION, DELETE_OPTION] };
}
