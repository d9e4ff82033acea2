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

import type { RecordLocation } from '@/core/records';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { unitMapText } from '@/i18n/map';
import { recordText, selectionText, tagText } from '@/i18n/records';
import { unitEditorText } from '@/i18n/units';
import { ActionMenu } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { LocationPicker } from '@/ui/records';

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
  const { areaCount, containerCount, itemCount, valueCents } = useInventory().getTotals(unit.id);
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);

  function openScanToPlace(areaId: string): void {
    setIsAreaPickerOpen(false);
    router.push(routes.scanToPlace(areaId));
  }

  const entryActions = [
    ...listBulkEntryActions((area ?? unit).id, container?.id),
    areaCount > 0 && {
      label: unitMapText.scanToPlace,
      icon: ScanLine,
      onPress: () => (area ? openScanToPlace(area.id) : setIsAreaPickerOpen(true)),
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
      <LocationPicker
        isVisible={isAreaPickerOpen}
        title={unitMapText.chooseScanArea}
        recordType="area"
        units={[unit]}
        onSelect={openScanToPlace}
        onClose={() => setIsAreaPickerOpen(false)}
      />
    </>
  );
}
