import { router } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import type { Area, RecordLocation } from '@/core/records';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { mapText, unitMapText } from '@/i18n/map';
import { recordText, selectionText, tagText } from '@/i18n/records';
import { unitEditorText } from '@/i18n/units';
import { ActionMenu } from '@/ui/components';
import { AreaPicker } from '@/ui/map/AreaPicker';
import { routes } from '@/ui/navigation/routes';

import { createLinkAction, listBulkEntryActions } from './unitActions';

interface UnitMenuProps {
  /** The destination of the actions that add or place records. */
  location: RecordLocation;
  onSelect: () => void;
  onFilter: () => void;
}

export function UnitMenu({
  location: { unit, area, container },
  onSelect,
  onFilter,
}: UnitMenuProps): ReactElement {
  const { canEdit, isOwner } = useUnitAccess(unit.id);
  const { formatMoney } = useCurrency();
  const inventory = useInventory();
  const { areaCount, containerCount, itemCount, valueCents } = inventory.getTotals(unit.id);
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);

  const openScanToPlace = ({ id }: Area): void => router.push(routes.scanToPlace(id));

  const entryActions = [
    ...listBulkEntryActions((area ?? unit).id, container?.id),
    areaCount > 0 && {
      label: unitMapText.scanToPlace,
      icon: ScanLine,
      onPress: () => (area ? openScanToPlace(area) : setIsAreaPickerOpen(true)),
    },
    createLinkAction(unitMapText.printLabels, Printer, routes.labels([unit.id])),
    containerCount + itemCount > 0 && {
      label: selectionText.select,
      icon: ListChecks,
      onPress: onSelect,
    },
  ];
  const outputActions = [
    {
      ...createLinkAction(unitMapText.report, FileText, routes.unitReport(unit.id)),
      description: valueCents > 0 ? unitMapText.totalValue(formatMoney(valueCents)) : undefined,
    },
    createLinkAction(unitMapText.export, FileOutput, routes.export(unit.id)),
  ];

  return (
    <>
      <ActionMenu
        title={unit.name}
        actions={[
          ...(canEdit ? entryActions : []),
          itemCount > 0 && { label: tagText.filter, icon: Tag, onPress: onFilter },
          ...(canEdit ? outputActions : []),
          isOwner && createLinkAction(recordText.history, History, routes.history()),
          createLinkAction(unitMapText.sharing, Users, routes.unitSharing(unit.id)),
          canEdit && createLinkAction(unitEditorText.editTitle, Pencil, routes.editUnit(unit.id)),
        ]}
      />
      <AreaPicker
        isVisible={isAreaPickerOpen}
        title={unitMapText.chooseScanArea}
        areas={inventory.listChildren(unit.id, 'area')}
        describeArea={({ id }) => mapText.itemCount(inventory.getTotals(id).itemCount)}
        onSelect={openScanToPlace}
        onClose={() => setIsAreaPickerOpen(false)}
      />
    </>
  );
}
