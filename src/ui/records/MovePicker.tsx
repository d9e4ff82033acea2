import type { ReactElement } from 'react';

import type { Inventory } from '@/core/inventory';
import type { Container, Item, Unit } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useRepositories } from '@/hooks/useRepositories';
import { describeRecords, getDestinationName, locationText } from '@/i18n/records';
import type { AccessRepository } from '@/repositories/accessRepository';
import { AppText, Sheet } from '@/ui/components';
import { showUndoToast } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

import { LocationPicker } from './LocationPicker';

interface MovePickerProps {
  isVisible: boolean;
  records: readonly (Item | Container)[];
  /** Moves only this many pieces of the one item in `records`. */
  partialQuantity?: number;
  onClose: () => void;
  onMoved?: () => void;
}

/** Asks for a destination, moves `records` there and offers Undo. */
export function MovePicker({
  isVisible,
  records,
  partialQuantity,
  onClose,
  onMoved,
}: MovePickerProps): ReactElement | null {
  const inventory = useInventory();
  const repositories = useRepositories();
  const [firstRecord] = records;
  const subject = locationText.moveSubject(describeRecords(records), partialQuantity);

  const move = useAsyncAction(async (parentId: string) => {
    const undo =
      firstRecord && partialQuantity !== undefined
        ? await repositories.items.moveQuantity(firstRecord.id, partialQuantity, parentId)
        : await repositories.records.moveRecords(
            records.map(({ id }) => id),
            parentId,
          );
    const destination = inventory.getLocation(parentId);
    if (destination) {
      showUndoToast(locationText.moved(subject, getDestinationName(destination)), undo);
    }
    onMoved?.();
  });

  if (!isVisible || !firstRecord) return null;

  const sheetProps = { isVisible, title: locationText.moveTitle(subject), onClose };
  const units = listDestinationUnits(inventory, repositories.access, records);
  if (units.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <AppText>{locationText.noDestinationMessage}</AppText>
      </Sheet>
    );
  }

  const hasOneParent = records.every(({ parentId }) => parentId === firstRecord.parentId);
  const currentParentId = hasOneParent ? firstRecord.parentId : undefined;
  return (
    <LocationPicker
      {...sheetProps}
      recordType={records.some(({ type }) => type === 'container') ? 'container' : 'item'}
      units={units}
      selectedId={currentParentId}
      onSelect={(parentId) => {
        if (parentId !== currentParentId) move.run(parentId);
      }}
    />
  );
}

/** Only an owner moves records between units; an editor moves them within one unit. */
function listDestinationUnits(
  inventory: Inventory,
  access: AccessRepository,
  records: readonly (Item | Container)[],
): Unit[] {
  const sourceUnits = [
    ...new Set(records.flatMap(({ id }) => inventory.getLocation(id)?.unit ?? [])),
  ];
  if (sourceUnits.every(({ id }) => access.getUnitAccess(id) === 'owner')) {
    return access.listOwnedUnits();
  }
  return sourceUnits.length === 1 ? sourceUnits : [];
}
