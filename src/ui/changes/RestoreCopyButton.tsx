import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Inventory } from '@/core/inventory';
import type { RecordType } from '@/core/records';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useRepositories } from '@/hooks/useRepositories';
import { restoreText } from '@/i18n/changes';
import { recordText } from '@/i18n/records';
import type { CopyResult } from '@/services/sync';
import { Button, showToast, type ButtonProps } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { routes } from '@/ui/navigation/routes';
import { LocationPicker } from '@/ui/records';

interface RestoreCopyButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant'>> {
  source: { type: RecordType; parentId?: string };
  /** `parentId` is undefined for a unit. */
  saveCopy: (parentId?: string) => Promise<CopyResult>;
}

/** Saves a copy in its old location, or asks for another if that is gone, and then opens it. */
export function RestoreCopyButton({
  source,
  saveCopy,
  label = restoreText.restoreCopy,
  variant,
}: RestoreCopyButtonProps): ReactElement {
  const store = useRecordStore();
  const { access, items, records } = useRepositories();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** A photo cannot stand alone, so one whose parent is gone gets a new unnamed item. */
  async function savePhotoInNewItem(parentId: string): Promise<CopyResult> {
    const itemIds = (await items.createItems(parentId, [{ name: '' }])).map(({ id }) => id);
    try {
      return await saveCopy(itemIds[0]);
    } catch (error) {
      await records.deleteRecords(itemIds);
      throw error;
    }
  }

  const restore = useAsyncAction(async (pickedId?: string) => {
    const result = await (pickedId && source.type === 'photo'
      ? savePhotoInNewItem(pickedId)
      : saveCopy(pickedId ?? source.parentId));
    showCopy(store.getInventory(), result);
  });

  function startRestore(): void {
    if (source.type === 'unit' || (source.parentId && access.canEdit(source.parentId))) {
      restore.run();
    } else if (access.listEditableUnits().length > 0) {
      setIsPickerOpen(true);
    } else {
      const action = {
        label: recordText.createUnit,
        onPress: () => router.navigate(routes.newUnit()),
      };
      showToast({ message: recordText.noUnitTitle, action });
    }
  }

  return (
    <>
      <Button
        label={label}
        variant={variant}
        isLoading={restore.isRunning}
        onPress={startRestore}
      />
      {source.type !== 'unit' && (
        <LocationPicker
          isVisible={isPickerOpen}
          title={restoreText.pickerTitle}
          recordType={source.type === 'photo' ? 'item' : source.type}
          onSelect={restore.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function getRecordRoute(inventory: Inventory, recordId: string): Href {
  const record = inventory.getRecord(recordId);
  switch (record?.type) {
    case 'photo':
      return getRecordRoute(inventory, record.parentId);
    case 'item':
      return routes.item(recordId);
    case 'container':
      return routes.container(recordId);
    case 'area':
      return routes.unit(record.parentId, recordId);
    default:
      return routes.unit(recordId);
  }
}

function showCopy(inventory: Inventory, { recordId, missingPhotoCount }: CopyResult): void {
  const hasContainers =
    inventory.getRecord(recordId)?.type === 'container' ||
    inventory.getTotals(recordId).containerCount > 0;
  const printLabels = (): void => router.navigate(routes.labels([recordId]));

  router.navigate(getRecordRoute(inventory, recordId));
  showToast({
    message: restoreText.restored(hasContainers, missingPhotoCount),
    action: hasContainers ? { label: restoreText.printLabels, onPress: printLabels } : undefined,
  });
}
